import { buildTextPdf } from '../../test/builders/pdfBuilder';
import { tapButton } from '../support/app';
import { getDocumentRow, pickPdf } from '../support/library';
import { scene } from './scene';

const LONG_TITLE =
  'Molecular Biology of the Cell, seventh edition, with problems, solutions and my own corrections';

scene('empty', async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await tapButton(page, 'Library');
  await captureScreen('library-empty');
  await pickPdf(page, { name: 'Notes.pdf', bytes: 'plain text' });
  await page.getByRole('alertdialog').waitFor();
  await captureScreen('library-import-failed');
});

scene('documents', async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await tapButton(page, 'Library');
  await tapButton(page, 'Try a sample');
  await page.getByRole('alert').waitFor();
  for (const title of ['Lease agreement', LONG_TITLE]) {
    await pickPdf(page, {
      name: `${title}.pdf`,
      bytes: await buildTextPdf([title]),
    });
    await getDocumentRow(page, title).waitFor();
  }
  await captureScreen('library-documents');
  await tapButton(page, `Options for ${LONG_TITLE}`);
  await captureScreen('library-options');
  await page.getByRole('button', { name: /^Rename/ }).click();
  await captureScreen('library-rename');
  await tapButton(page, 'Close');
  await tapButton(page, `Options for ${LONG_TITLE}`);
  await page.getByRole('button', { name: /^Delete/ }).click();
  await captureScreen('library-delete');
  await tapButton(page, 'Cancel');
  await page.getByRole('searchbox').fill('chemistry');
  await captureScreen('library-no-match');
});
