import { tapButton } from './app';

/** Returns the Library rows whose title is `title`. */
export function getDocumentRow(page, title) {
  return page.getByRole('button', { name: `${title}, ` });
}

/** Taps Import PDF in the Library, and picks a file with `name` and `bytes`. */
export async function pickPdf(page, { name, bytes }) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Import PDF');
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(bytes) });
}

/** Goes from the Tablet to the Library, imports `bytes` as `title`, and opens the document. */
export async function importAndOpenPdf(page, { title, bytes }) {
  await tapButton(page, 'Library');
  await pickPdf(page, { name: `${title}.pdf`, bytes });
  await getDocumentRow(page, title).click();
}
