// Draws in the preview. Points are in window coordinates unless a function says otherwise.
import {
  buildLinePoints,
  buildTextPolylines,
} from '../../test/builders/inkBuilder';

/** Fingers that rest this long before they lift give the page no momentum. */
const PINCH_REST_MS = 200;

const sessionByPage = new WeakMap();

/** Chromium tracks touches per DevTools session, so a page keeps one. */
export async function sendCommand(page, method, parameters) {
  if (!sessionByPage.has(page)) {
    sessionByPage.set(page, page.context().newCDPSession(page));
  }
  const session = await sessionByPage.get(page);
  return session.send(method, parameters);
}

/** `type` is 'touchStart', 'touchMove' or 'touchEnd'. `points` are all fingers that are down. */
export function sendTouch(page, type, points) {
  const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
  return sendCommand(page, 'Input.dispatchTouchEvent', { type, touchPoints });
}

const TOUCH_TYPES = { down: 'touchStart', move: 'touchMove', up: 'touchEnd' };
const MOUSE_TYPES = {
  down: 'mousePressed',
  move: 'mouseMoved',
  up: 'mouseReleased',
};

/** Sends the `phase` 'down', 'move' or 'up' of one pointer. A pen uses `point.pressure`. */
export function sendPointer(
  page,
  phase,
  point,
  { pointerType = 'mouse' } = {},
) {
  if (pointerType === 'touch') {
    return sendTouch(page, TOUCH_TYPES[phase], phase === 'up' ? [] : [point]);
  }
  return sendCommand(page, 'Input.dispatchMouseEvent', {
    type: MOUSE_TYPES[phase],
    x: point.x,
    y: point.y,
    button: 'left',
    buttons: phase === 'up' ? 0 : 1,
    clickCount: 1,
    pointerType,
    force: point.pressure ?? 0.5,
  });
}

/** `options` are { pointerType: 'mouse' | 'pen' | 'touch' }. */
export async function drawStroke(page, points, options) {
  await sendPointer(page, 'down', points[0], options);
  for (const point of points.slice(1)) {
    await sendPointer(page, 'move', point, options);
  }
  await sendPointer(page, 'up', points.at(-1), options);
}

/** `options` are those of drawStroke and of buildTextPolylines. */
export async function writeText(page, text, options) {
  for (const points of buildTextPolylines(text, options)) {
    await drawStroke(page, points, options);
  }
}

/** Moves two fingers from around `from` to around `to`, and spreads them by `scaleRatio`. */
export async function pinchPage(page, { from, to = from, scaleRatio = 1 }) {
  const [leftPoints, rightPoints] = [-40, 40].map(offset =>
    buildLinePoints(
      { x: from.x + offset, y: from.y },
      { x: to.x + offset * scaleRatio, y: to.y },
    ),
  );
  for (const [index, leftPoint] of leftPoints.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await sendTouch(page, type, [leftPoint, rightPoints[index]]);
  }
  await page.waitForTimeout(PINCH_REST_MS);
  await sendTouch(page, 'touchEnd', []);
}

/** Returns the canvas of the `surface` 'tablet' or 'pdf' on the screen that is shown. */
export function getCanvas(page, surface = 'tablet') {
  return page
    .getByTestId(`ink-canvas-${surface}`)
    .filter({ visible: true })
    .last();
}

/** Returns where `points`, in the page units of `surface`, are in the window now. */
export function mapPagePoints(page, points, surface) {
  return getCanvas(page, surface)
    .getByTestId('ink-page')
    .evaluate((pageElement, pagePoints) => {
      const probe = pageElement.appendChild(document.createElement('div'));
      const windowPoints = pagePoints.map(point => {
        probe.style.cssText = `position: absolute; left: ${point.x}px; top: ${point.y}px`;
        const { x, y } = probe.getBoundingClientRect();
        return { ...point, x, y };
      });
      probe.remove();
      return windowPoints;
    }, points);
}

export function countVisibleStrokes(page, surface) {
  return getCanvas(page, surface)
    .getByTestId('saved-strokes')
    .evaluateAll(
      paths =>
        paths.flatMap(path => path.getAttribute('d').match(/M/g) ?? []).length,
    );
}

/** Returns the box in the window of the saved strokes, which must have one colour. */
export function measureSavedInk(page, surface) {
  return getCanvas(page, surface).getByTestId('saved-strokes').boundingBox();
}
