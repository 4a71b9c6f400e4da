import { getDistance } from '../src/ink/geometry';
import { buildLinePoints } from '../test/builders/inkBuilder';
import { buildLoopPoints } from '../test/builders/markBuilder';
import { getButton, restartApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  countVisibleStrokes,
  drawStroke,
  getCanvas,
  mapPagePoints,
  pinchPage,
} from './support/ink';
import { getDocumentRow } from './support/library';
import { getAnswerInk } from './support/questions';
import { openDocument, TITLE } from './support/textDocument';
import { VIEWPORTS } from './support/viewports';

const SAVE_TIME_MS = 1000;
const FIRST_LINE_BOX = { x: 64, y: 87, width: 200, height: 19 };

async function forceQuitAndReopen(page) {
  await page.waitForTimeout(SAVE_TIME_MS);
  await restartApp(page);
  await tapButton(page, 'Library');
  await getDocumentRow(page, TITLE).click();
}

async function drawOnPdf(page, points) {
  await drawStroke(page, await mapPagePoints(page, points, 'pdf'));
}

async function drawThreeStrokes(page) {
  for (const y of [240, 280, 320]) {
    await drawOnPdf(page, buildLinePoints({ x: 100, y }, { x: 300, y }));
  }
}

/** Returns the pt on screen per PDF point. */
async function measureScale(page) {
  const points = await mapPagePoints(
    page,
    [
      { x: 0, y: 0 },
      { x: 100, y: 0 },
    ],
    'pdf',
  );
  return getDistance(...points) / 100;
}

async function enterPageNumber(page, text) {
  await page.getByRole('textbox', { name: 'Page number' }).fill(text);
  await tapButton(page, 'Go');
}

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(deviceName, () => {
    test.use({ viewport });

    test('a circled sentence is explained next to the mark, and saved as a note', async ({
      page,
    }) => {
      await openDocument(page);

      await drawOnPdf(page, buildLoopPoints(FIRST_LINE_BOX));
      await tapButton(page, 'Explain');

      await expect(
        getAnswerInk(getCanvas(page, 'pdf'), /osmosis/i),
      ).toBeInViewport({ ratio: 0.99 });
      await tapButton(page, 'Notes');
      await expect(
        page.getByRole('button', {
          name: /Passage.*Page 1.*Water enters the root by osmosis/i,
        }),
      ).toBeVisible();
    });

    test('a summary is written on the tablet page, and saved as a note', async ({
      page,
    }) => {
      await openDocument(page);

      await tapButton(page, 'Summarize');

      await expect(
        getAnswerInk(getCanvas(page, 'tablet'), 'Water enters the root'),
      ).toBeInViewport();
      await tapButton(page, 'Notes');
      await expect(
        page.getByRole('button', { name: /Page 1.*Summary of page 1/ }),
      ).toBeVisible();
    });

    test('three strokes, two undos and one redo leave two strokes', async ({
      page,
    }) => {
      await openDocument(page);
      await drawThreeStrokes(page);

      await tapButton(page, 'Undo');
      await tapButton(page, 'Undo');
      await tapButton(page, 'Redo');

      await expect.poll(() => countVisibleStrokes(page, 'pdf')).toBe(2);
    });

    test('strokes are restored after a force quit', async ({ page }) => {
      await openDocument(page);
      await drawThreeStrokes(page);

      await forceQuitAndReopen(page);

      await expect.poll(() => countVisibleStrokes(page, 'pdf')).toBe(3);
    });

    test('of 412, 0, 601 and "abc", only page 412 opens and is restored', async ({
      page,
    }) => {
      await openDocument(page, Array(600).fill({}));
      await tapButton(page, 'Go to page');
      await enterPageNumber(page, '412');
      await page.getByTestId('pdf-page-412').waitFor();

      await tapButton(page, 'Go to page');
      for (const text of ['0', '601', 'abc']) {
        await enterPageNumber(page, text);
        await expect(
          page.getByText('Enter a page from 1 to 600.'),
        ).toBeVisible();
      }
      await forceQuitAndReopen(page);

      await expect(
        page.getByTestId('pdf-page-412').locator('canvas'),
      ).toBeVisible();
    });
  });
}

test('a pinch renders the page at a higher resolution', async ({ page }) => {
  await openDocument(page);

  await pinchPage(page, { from: { x: 190, y: 300 }, scaleRatio: 3 });

  const topCanvas = page.getByTestId('pdf-page-1').locator('canvas').last();
  await expect
    .poll(() => topCanvas.evaluate(canvas => canvas.width))
    .toBeGreaterThan(1000);
});

test('rotating there and back keeps the zoom', async ({ page }) => {
  await openDocument(page);
  await pinchPage(page, { from: { x: 190, y: 300 }, scaleRatio: 3 });
  // The sharper raster appears once the zoom has settled.
  await page.getByTestId('pdf-page-1').nth(1).waitFor();
  const zoomedScale = await measureScale(page);

  await page.setViewportSize({ width: 844, height: 390 });
  await getButton(page, 'Type a question').waitFor();
  await page.setViewportSize(VIEWPORTS.phone);

  await expect.poll(() => measureScale(page)).toBeCloseTo(zoomedScale);
});

test('a double tap fits the column of text', async ({ page }) => {
  await openDocument(page);
  await tapButton(page, 'Read');
  const [{ x, y }] = await mapPagePoints(page, [{ x: 150, y: 120 }], 'pdf');

  await page.mouse.dblclick(x, y);

  await expect.poll(() => measureScale(page)).toBeGreaterThan(1.5);
});
