import { tapButton } from './app';
import { getDocumentRow } from './library';

/** Goes from the Tablet to the first page of the bundled sample. */
export async function openSampleDocument(page) {
  await tapButton(page, 'Library');
  await tapButton(page, 'Try a sample');
  await getDocumentRow(page, 'How leaves catch light').click();
  await page.getByTestId('pdf-page-1').waitFor();
}
