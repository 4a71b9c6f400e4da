import { buildLines, buildPdf } from '../../test/builders/pdfBuilder';
import { openApp } from './app';
import { importAndOpenPdf } from './library';

export const TITLE = 'Cell Biology';

const TEXT_PAGE = {
  lines: buildLines([
    'Water enters the root by osmosis.',
    'The xylem carries water up the stem.',
    'Stomata release vapour into the air.',
    'Guard cells close the stomata at night.',
  ]),
};

/** Goes from the Tablet to a new document with `pages`. */
export async function importDocument(page, pages) {
  await importAndOpenPdf(page, {
    title: TITLE,
    bytes: await buildPdf({ pages }),
  });
  await page.getByTestId('pdf-page-1').locator('canvas').waitFor();
}

export async function openDocument(page, pages = [TEXT_PAGE]) {
  await openApp(page);
  await importDocument(page, pages);
}
