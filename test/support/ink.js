// Draws on a rendered InkCanvas. Points are in the coordinates of its pane.
import { act, screen, within } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';

import { buildTextPolylines } from '../builders/inkBuilder';

/** Gesture Handler's TouchEventType, which it does not export. */
const EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

const POINTER_TYPES = {
  finger: PointerType.TOUCH,
  stylus: PointerType.STYLUS,
};

// The native module installs this for GestureStateManager; its Jest mock does not.
globalThis._setGestureStateSync = function ignoreGestureState() {};

function getCanvas(surface) {
  return within(screen.getByTestId(`ink-canvas-${surface}`));
}

function findDetector(element) {
  return element.props.handlerTags ? element : findDetector(element.parent);
}

/** Sends `steps`, each [phase, point], as the touch events of one pointer. */
export function sendTouches(
  steps,
  { surface = 'tablet', kind = 'finger', id = 0, pressure = 0 } = {},
) {
  const { handlerTags, onGestureHandlerTouchEvent } = findDetector(
    getCanvas(surface).getByTestId('ink-touch-surface'),
  ).props;
  const pointerType = POINTER_TYPES[kind];
  return act(async () => {
    for (const [phase, { x, y }] of steps) {
      const touch = {
        id,
        x,
        y,
        absoluteX: x,
        absoluteY: y,
        pointerType,
        pressure,
      };
      onGestureHandlerTouchEvent({
        nativeEvent: {
          handlerTag: handlerTags[0],
          eventType: EVENT_TYPES[phase],
          changedTouches: [touch],
          allTouches: [touch],
        },
      });
    }
    // scheduleOnRN uses queueMicrotask, which fake timers replace.
    if ('clock' in setTimeout) {
      jest.runAllTicks();
    }
  });
}

/** `options` are { surface: 'tablet' | 'pdf', kind: 'finger' | 'stylus', id, pressure }. */
export function drawStroke(points, options) {
  return sendTouches(
    [
      ['down', points[0]],
      ...points.slice(1).map(point => ['move', point]),
      ['up', points.at(-1)],
    ],
    options,
  );
}

/** `options` are those of drawStroke and of buildTextPolylines. */
export async function writeText(text, options) {
  for (const points of buildTextPolylines(text, options)) {
    await drawStroke(points, options);
  }
}

export function countVisibleStrokes(surface = 'tablet') {
  return getCanvas(surface)
    .queryAllByTestId('saved-strokes')
    .flatMap(path => path.props.d.match(/M/g) ?? []).length;
}
