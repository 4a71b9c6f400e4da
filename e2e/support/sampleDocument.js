import { tapButton } from './app';
import { getDocumentRow } from './library';

/** The first words of the sample's first paragraph, in PDF points. */
export const SAMPLE_PASSAGE_BOX = { x: 44, y: 113, width: 190, height: 24 };

/** Goes from the Tablet to the first page of the bundled sample. */
export async function openSampleDocument(page) {
  await tapButton(page, 'Library');
  await tapButton(page, 'Try a sample');
  await getDocumentRow(page, 'How leaves catch light').click();
  await page.getByTestId('pdf-page-1').waitFor();
}
