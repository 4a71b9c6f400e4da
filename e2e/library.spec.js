import { buildLinePoints } from '../test/builders/inkBuilder';
import { buildTextPdf } from '../test/builders/pdfBuilder';
import { importFile, launchStores } from '../test/support/launchStores';
import { openApp, restartApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { drawStroke, mapPagePoints } from './support/ink';
import { getDocumentRow, pickPdf } from './support/library';
import { openSampleDocument } from './support/sampleDocument';
import {
  readStoredFilePaths,
  readStoredKeys,
  seedStoredData,
} from './support/storedData';
import { swipeRow } from './support/swipeRow';
import { VIEWPORTS } from './support/viewports';

const EMPTY_TITLE = 'No documents yet — import a PDF.';
const SAMPLE_TITLE = 'How leaves catch light';

async function readDocumentKeys(page) {
  return (await readStoredKeys(page)).filter(key =>
    key.startsWith('document/'),
  );
}

/** Stores a stroke and a summary note for the sample, and returns to the Library. */
async function annotateSample(page) {
  await openSampleDocument(page);
  await tapButton(page, 'Highlighter');
  const points = buildLinePoints({ x: 100, y: 200 }, { x: 200, y: 300 });
  await drawStroke(page, await mapPagePoints(page, points, 'pdf'));
  await tapButton(page, 'Summarize');
  await tapButton(page, 'Finish');
  await tapButton(page, 'Back');
  await expect
    .poll(() => readDocumentKeys(page))
    .toEqual(
      expect.arrayContaining([
        expect.stringMatching(/strokes\/0$/),
        expect.stringMatching(/notes\/0$/),
      ]),
    );
}

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(`on a ${sizeName}`, () => {
    test.use({ viewport });

    test('a fresh install has an empty Library and no notes', async ({
      page,
    }) => {
      await openApp(page);

      await tapButton(page, 'Library');
      await expect(page.getByText(EMPTY_TITLE)).toBeVisible();

      await tapButton(page, 'Back');
      await tapButton(page, 'Notes');
      await expect(page.getByText('No notes yet')).toBeInViewport();
    });

    test('swiping to delete a document removes its file, strokes and notes', async ({
      page,
    }) => {
      await openApp(page);
      await annotateSample(page);

      await swipeRow(getDocumentRow(page, SAMPLE_TITLE));
      await tapButton(page, 'Delete');
      await expect(page.getByRole('alertdialog')).toContainText(
        'annotations and 1 note',
      );
      await tapButton(page.getByRole('alertdialog'), 'Delete');

      await expect(page.getByText(EMPTY_TITLE)).toBeVisible();
      await expect.poll(() => readStoredFilePaths(page)).toEqual([]);
      await expect.poll(() => readDocumentKeys(page)).toEqual([]);
    });
  });
}

test('a swipe with the mouse does not open the document', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Library');
  await tapButton(page, 'Try a sample');

  await swipeRow(getDocumentRow(page, SAMPLE_TITLE), 'mouse');

  await tapButton(page, 'Delete');
  await expect(page.getByRole('alertdialog')).toBeVisible();
});

test('a file with reserved characters in its name imports twice, and both copies export', async ({
  page,
}) => {
  const title = 'Ch 3: 50% café #2 你好';
  const file = { name: `${title}.PDF`, bytes: await buildTextPdf(['One']) };
  await openApp(page);
  await tapButton(page, 'Library');
  for (const rowCount of [1, 2]) {
    await pickPdf(page, file);
    await getDocumentRow(page, title)
      .nth(rowCount - 1)
      .waitFor();
  }

  for (const rowIndex of [0, 1]) {
    await restartApp(page);
    await tapButton(page, 'Library');
    // An opened document moves to the top, so the last row is the one not yet exported.
    await getDocumentRow(page, title).nth(1).click();
    await tapButton(page, 'Export');
    const download = page.waitForEvent('download');
    await tapButton(page, 'Export and share');

    expect((await download).suggestedFilename(), `export ${rowIndex}`).toMatch(
      /^Ch 3[^:%#]+café[^:%#]+你好 \(annotated\)\.pdf$/,
    );
  }
});

test('of 200 documents, only the rows in view render a thumbnail', async ({
  page,
}) => {
  const session = await launchStores();
  const bytes = await buildTextPdf(['One']);
  for (let index = 0; index < 200; index++) {
    await importFile(session, { fileName: `Paper ${index}.pdf`, bytes });
  }
  await openApp(page);
  await seedStoredData(page, session);

  await tapButton(page, 'Library');

  const rows = page.getByRole('button', { name: /^Paper/ });
  await expect(rows.first().locator('canvas')).toBeVisible();
  await expect(rows.nth(9)).toBeAttached();
  await expect(rows.nth(9).locator('canvas')).toHaveCount(0);
});
