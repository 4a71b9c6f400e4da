import { readFile } from 'node:fs/promises';
import { getBoundingBox, getCenter, getDistance } from '../src/ink/geometry';
import { buildLoopPoints } from '../test/builders/markBuilder';
import { buildTextPdf } from '../test/builders/pdfBuilder';
import { openApp, restartApp, tapButton } from './support/app';
import { setFreeSpace } from './support/export';
import { expect, test } from './support/fixtures';
import { drawStroke, mapPagePoints } from './support/ink';
import { importAndOpenPdf } from './support/library';
import { VIEWPORTS } from './support/viewports';

const PAGE_TEXT = 'Light energy is stored as ATP and NADPH.';
const CIRCLE_BOX = { x: 66, y: 82, width: 90, height: 30 };
const PAGE_WIDTH = 612;

/** About one pixel of the page on a phone, in points. */
const MAX_INK_ERROR = 2;

async function openDocument(page) {
  const bytes = await buildTextPdf([PAGE_TEXT]);
  await openApp(page);
  await importAndOpenPdf(page, { title: 'Cell Biology', bytes });
  await page.getByTestId('ink-canvas-pdf').waitFor();
  return bytes;
}

/** Taps `buttonName` in the Export sheet. The preview's share sheet is a download. */
async function shareCopy(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await tapButton(page, buttonName);
  const download = await downloadEvent;
  return {
    fileName: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}

/** Reads the only imported file from the preview's file system. */
function readStoredOriginal(page) {
  return page.evaluate(async () => {
    const getResult = request =>
      new Promise(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await getResult(indexedDB.open('quillback-files'));
    const files = database.transaction('files').objectStore('files');
    const parts = await getResult(
      files.get(IDBKeyRange.lowerBound('/documents/')),
    );
    return [...new Uint8Array(await new Blob(parts).arrayBuffer())];
  });
}

/** Opens `bytes` as a new document, and returns the page points of its red pixels. */
async function findRedPoints(page, bytes) {
  await restartApp(page);
  await importAndOpenPdf(page, { title: 'Copy', bytes });
  const canvas = page.getByTestId('pdf-page-1').locator('canvas').last();
  return canvas.evaluate((element, pageWidth) => {
    const { width, height } = element;
    const { data } = element.getContext('2d').getImageData(0, 0, width, height);
    const scale = pageWidth / width;
    const points = [];
    for (let index = 0; index < width * height; index++) {
      const [red, green] = data.subarray(4 * index);
      if (red > 1.3 * green) {
        points.push({
          x: ((index % width) + 0.5) * scale,
          y: (Math.floor(index / width) + 0.5) * scale,
        });
      }
    }
    return points;
  }, PAGE_WIDTH);
}

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(deviceName, () => {
    test.use({ viewport });

    test('export shares a new file with the ink, and leaves the original unchanged', async ({
      page,
    }) => {
      const originalBytes = await openDocument(page);
      await drawStroke(
        page,
        await mapPagePoints(page, buildLoopPoints(CIRCLE_BOX), 'pdf'),
      );
      await tapButton(page, 'Export');

      const copy = await shareCopy(page, 'Export and share');

      expect(copy.fileName).toBe('Cell Biology (annotated).pdf');
      expect(await readStoredOriginal(page)).toEqual([...originalBytes]);
      const inkBox = getBoundingBox(await findRedPoints(page, copy.bytes));
      expect(
        getDistance(getCenter(inkBox), getCenter(CIRCLE_BOX)),
      ).toBeLessThan(MAX_INK_ERROR);
    });
  });
}

test('an export that fails on a full disk succeeds with Try again', async ({
  page,
}) => {
  await openDocument(page);
  await setFreeSpace(page, 0);
  await tapButton(page, 'Export');
  await tapButton(page, 'Export and share');
  await expect(page.getByText(/enough space for the copy/)).toBeVisible();
  await setFreeSpace(page, 1e9);

  const copy = await shareCopy(page, 'Try again');

  expect(copy.fileName).toBe('Cell Biology (annotated).pdf');
});

test('launch loads neither PDF library', async ({ page }) => {
  const scriptResponses = [];
  page.on('response', response => {
    if (response.request().resourceType() === 'script') {
      scriptResponses.push(response);
    }
  });

  await openApp(page);

  // One class name from pdf.js's API, one from its worker, and one from pdf-lib.
  const libraryPattern =
    /PDFDocumentLoadingTask|PartialEvaluator|PDFObjectParser/;
  const sources = await Promise.all(
    scriptResponses.map(response => response.text()),
  );
  expect(sources.length).toBeGreaterThan(0);
  expect(sources.flatMap(source => source.match(libraryPattern) ?? [])).toEqual(
    [],
  );
});
