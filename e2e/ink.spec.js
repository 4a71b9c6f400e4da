import { getCenter, getDistance } from '../src/ink/geometry';
import { buildLinePoints, buildLoopPoints } from '../test/builders/inkBuilder';
import { addStrokes, HOME_PAGE_REF } from '../test/builders/recordBuilder';
import { launchStores } from '../test/support/launchStores';
import { openApp, restartApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  countVisibleStrokes,
  drawStroke,
  getCanvas,
  mapPagePoints,
  measureSavedInk,
  pinchPage,
  sendPointer,
  sendTouch,
} from './support/ink';
import { openSampleDocument } from './support/sampleDocument';
import { seedStoredData } from './support/storedData';

const SAVE_TIME_MS = 1000;
const PEN = { pointerType: 'pen' };
const PALM = { x: 300, y: 600 };

function buildLine(y) {
  return buildLinePoints({ x: 50, y }, { x: 90, y });
}

function measurePdfPage(page) {
  return page.getByTestId('pdf-page-1').first().boundingBox();
}

test.describe('on the Tablet', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await page.getByRole('tab', { name: 'Write' }).click();
  });

  test('three strokes, two undos and one redo leave two strokes', async ({
    page,
  }) => {
    for (const y of [200, 250, 300]) {
      await drawStroke(page, buildLine(y));
    }

    await tapButton(page, 'Undo');
    await tapButton(page, 'Undo');
    await tapButton(page, 'Redo');

    await expect.poll(() => countVisibleStrokes(page)).toBe(2);
  });

  test('dots by finger, mouse and stylus are there after a restart', async ({
    page,
  }) => {
    for (const [index, pointerType] of ['touch', 'mouse', 'pen'].entries()) {
      await drawStroke(page, [{ x: 100 + 20 * index, y: 200 }], {
        pointerType,
      });
    }
    await page.waitForTimeout(SAVE_TIME_MS);

    await restartApp(page);

    await expect.poll(() => countVisibleStrokes(page)).toBe(3);
  });

  test('a harder press of the stylus draws a wider line', async ({ page }) => {
    const heights = [];
    for (const pressure of [0.1, 1]) {
      await drawStroke(
        page,
        buildLine(200).map(point => ({ ...point, pressure })),
        PEN,
      );
      heights.push((await measureSavedInk(page)).height);
      await tapButton(page, 'Undo');
    }

    expect(heights[1]).toBeGreaterThan(2.5 * heights[0]);
  });

  test('the live ink of a long stroke reaches from its start to the pen', async ({
    page,
  }) => {
    const points = buildLoopPoints({ x: 60, y: 300 }, 60);

    for (const [index, point] of points.entries()) {
      await sendPointer(page, index === 0 ? 'down' : 'move', point);
    }

    const paths = getCanvas(page).getByTestId('live-stroke').locator('path');
    const findBarePoints = () =>
      paths.evaluateAll(
        (elements, samples) =>
          samples.filter(
            ({ x, y }) =>
              !elements.some(path => path.isPointInFill(new DOMPoint(x, y))),
          ),
        points,
      );
    await expect.poll(findBarePoints).toEqual([]);
  });

  test('a page of 2,000 strokes opens whole and takes more ink', async ({
    page,
  }) => {
    const session = await launchStores();
    addStrokes(session, HOME_PAGE_REF, 2000);
    await seedStoredData(page, session);

    await drawStroke(page, buildLine(200));

    await expect.poll(() => countVisibleStrokes(page)).toBe(2001);
  });
});

test.describe('on a PDF zoomed 3×', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openSampleDocument(page);
    await pinchPage(page, {
      from: { x: 200, y: 350 },
      to: { x: 170, y: 300 },
      scaleRatio: 3,
    });
    await expect
      .poll(async () => (await measurePdfPage(page)).width)
      .toBeGreaterThan(1000);
  });

  test('a palm that lands before the stylus leaves one stroke and no pan', async ({
    page,
  }) => {
    await sendTouch(page, 'touchStart', [PALM]);
    const origin = await mapPagePoints(page, [{ x: 0, y: 0 }], 'pdf');

    await drawStroke(page, buildLine(150), PEN);
    await sendTouch(page, 'touchMove', [{ x: PALM.x - 40, y: PALM.y - 60 }]);
    await sendTouch(page, 'touchEnd', []);

    const inkCenter = getCenter(await measureSavedInk(page, 'pdf'));
    expect(getDistance(inkCenter, { x: 70, y: 150 })).toBeLessThan(1);
    expect(await countVisibleStrokes(page, 'pdf')).toBe(1);
    expect(await mapPagePoints(page, [{ x: 0, y: 0 }], 'pdf')).toEqual(origin);
  });

  test('an underline stays on its word after zooming out and rotating', async ({
    page,
  }) => {
    /** Returns the middle of the ink as percentages of the rendered PDF page. */
    async function locateInk() {
      const { x, y } = getCenter(await measureSavedInk(page, 'pdf'));
      const pdfBox = await measurePdfPage(page);
      return {
        x: (100 * (x - pdfBox.x)) / pdfBox.width,
        y: (100 * (y - pdfBox.y)) / pdfBox.height,
      };
    }
    await drawStroke(page, buildLine(300));
    const expected = await locateInk();

    await pinchPage(page, { from: { x: 200, y: 350 }, scaleRatio: 0.3 });
    await page.setViewportSize({ width: 844, height: 390 });
    await page.waitForTimeout(500);

    expect(getDistance(await locateInk(), expected)).toBeLessThan(0.15);
  });

  test('ink is drawn at full resolution in an Svg no larger than the screen', async ({
    page,
  }) => {
    await drawStroke(page, buildLine(300));

    const svg = page.locator('svg', { has: page.getByTestId('saved-strokes') });
    await expect
      .poll(async () => (await svg.boundingBox()).width)
      .toBeCloseTo(390, 0);
    await expect(svg).toHaveAttribute('width', '390');
  });
});
