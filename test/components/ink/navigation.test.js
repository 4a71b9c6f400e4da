import { act } from '@testing-library/react-native';

import { advanceTime, installFakeTimers } from '../../support/fakeTimers';
import { drawStroke, sendTouches } from '../../support/ink';
import { renderCanvas } from './renderCanvas';

installFakeTimers();

/** Longer than any momentum or animation. */
const SETTLE_TIME_MS = 4000;
const LEFT_SWIPE = [
  { x: 300, y: 200 },
  { x: 200, y: 200 },
];

/** Zooms to 3× about 200,300, which gives the transform { scale: 3, x: -400, y: -600 }. */
async function pinchOut() {
  await sendTouches([['down', { x: 150, y: 300 }]], { id: 0 });
  await sendTouches(
    [
      ['down', { x: 250, y: 300 }],
      ['move', { x: 350, y: 300 }],
    ],
    { id: 1 },
  );
  await sendTouches(
    [
      ['move', { x: 50, y: 300 }],
      ['up', { x: 50, y: 300 }],
    ],
    { id: 0 },
  );
  await sendTouches([['up', { x: 350, y: 300 }]], { id: 1 });
  await advanceTime(SETTLE_TIME_MS);
}

async function renderSettledCanvas(props) {
  const canvas = await renderCanvas(props);
  await advanceTime(100);
  return canvas;
}

test('two fingers zoom with the pen tool, and leave no ink', async () => {
  const canvas = await renderSettledCanvas();

  await pinchOut();

  expect(canvas.viewport.settledTransform.scale).toBe(3);
  expect(canvas.getStrokes()).toEqual([]);
});

test('ink on a zoomed page is saved in page coordinates', async () => {
  const canvas = await renderSettledCanvas();
  await pinchOut();

  await drawStroke([{ x: 50, y: 60 }]);

  expect(canvas.getStrokes()[0].points).toMatchObject([{ x: 150, y: 220 }]);
});

test('a flick keeps the page moving after the finger lifts', async () => {
  const canvas = await renderSettledCanvas({ tool: 'read' });
  await sendTouches([['down', { x: 200, y: 500 }]]);
  await advanceTime(50);

  await sendTouches([
    ['move', { x: 200, y: 450 }],
    ['up', { x: 200, y: 450 }],
  ]);
  await advanceTime(SETTLE_TIME_MS);

  expect(canvas.viewport.settledTransform.y).toBeLessThan(-100);
});

test('a swipe to the left asks for the next page', async () => {
  const onSwipe = jest.fn();
  await renderSettledCanvas({ tool: 'read', onSwipe });

  await drawStroke(LEFT_SWIPE);

  expect(onSwipe.mock.calls).toEqual([[1]]);
});

test('a swipe in the middle of a zoomed page only pans', async () => {
  const onSwipe = jest.fn();
  await renderSettledCanvas({ tool: 'read', onSwipe });
  await pinchOut();

  await drawStroke(LEFT_SWIPE);

  expect(onSwipe).not.toHaveBeenCalled();
});

test('a double tap reports its page point', async () => {
  const onDoubleTap = jest.fn();
  await renderSettledCanvas({ tool: 'read', onDoubleTap });
  await pinchOut();

  await drawStroke([{ x: 50, y: 60 }]);
  await drawStroke([{ x: 50, y: 60 }]);

  expect(onDoubleTap.mock.calls).toEqual([[{ x: 150, y: 220 }]]);
});

test('showBox scrolls to a box below the pane', async () => {
  const canvas = await renderSettledCanvas();

  canvas.viewport.showBox({ x: 20, y: 1000, width: 200, height: 88 });
  await advanceTime(SETTLE_TIME_MS);

  expect(canvas.viewport.settledTransform.y).toBeCloseTo(-400);
});

test('showBox does not move the page under the pen', async () => {
  const canvas = await renderSettledCanvas();
  await sendTouches([['down', { x: 50, y: 60 }]]);

  canvas.viewport.showBox({ x: 20, y: 1000, width: 200, height: 88 });
  await advanceTime(SETTLE_TIME_MS);

  expect(canvas.viewport.settledTransform.y).toBe(0);
});

test('resetView returns to the top of the fitted page', async () => {
  const canvas = await renderSettledCanvas();
  await pinchOut();

  await act(async () => canvas.viewport.resetView());

  expect(canvas.viewport.settledTransform).toEqual({ scale: 1, x: 0, y: 0 });
});
