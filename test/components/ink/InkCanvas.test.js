import { act, screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { buildLinePoints } from '../../builders/inkBuilder';
import { installFakeTimers } from '../../support/fakeTimers';
import {
  countVisibleStrokes,
  drawStroke,
  sendTouches,
} from '../../support/ink';
import { renderCanvas } from './renderCanvas';

installFakeTimers();

const LINE = buildLinePoints({ x: 50, y: 50 }, { x: 120, y: 50 });
const STYLUS = { kind: 'stylus', id: 1, pressure: 0.8 };

function updateSettings({ stores }, patch) {
  return act(async () => stores.settings.getState().updateSettings(patch));
}

test('a finger stroke is saved with its points', async () => {
  const canvas = await renderCanvas();

  await drawStroke(LINE);

  expect(canvas.getStrokes()).toMatchObject([{ tool: 'pen', points: LINE }]);
});

test('a stylus stroke is saved with its pressure', async () => {
  const canvas = await renderCanvas();

  await drawStroke(LINE, STYLUS);

  expect(canvas.getStrokes()[0].points[3].pressure).toBe(0.8);
});

test('a tap draws a dot', async () => {
  await renderCanvas();

  await drawStroke([{ x: 50, y: 50 }]);

  expect(countVisibleStrokes()).toBe(1);
});

test('a stroke that leaves the page stays at its edge', async () => {
  const canvas = await renderCanvas();

  await drawStroke(buildLinePoints({ x: 380, y: 50 }, { x: 450, y: 90 }));

  expect(canvas.getStrokes()[0].points.at(-1)).toMatchObject({ x: 400, y: 90 });
});

test('a cancelled gesture leaves nothing', async () => {
  const canvas = await renderCanvas();

  await sendTouches([
    ['down', LINE[0]],
    ['move', LINE[1]],
    ['cancel', LINE[1]],
  ]);

  expect(canvas.getStrokes()).toEqual([]);
});

test('a disabled canvas takes no ink', async () => {
  const canvas = await renderCanvas({ isDisabled: true });

  await drawStroke(LINE);

  expect(canvas.getStrokes()).toEqual([]);
});

test('onPenUp follows onStrokeAdded', async () => {
  const calls = [];
  await renderCanvas({
    onPenDown: () => calls.push('down'),
    onStrokeAdded: () => calls.push('added'),
    onPenUp: () => calls.push('up'),
  });

  await drawStroke(LINE);

  expect(calls).toEqual(['down', 'added', 'up']);
});

test('unmounting during a stroke calls onPenUp', async () => {
  const onPenUp = jest.fn();
  await renderCanvas({ onPenUp });
  await sendTouches([['down', LINE[0]]]);

  await screen.unmountAsync();

  expect(onPenUp).toHaveBeenCalledTimes(1);
});

test('the lasso reports its points and leaves no ink', async () => {
  const onLasso = jest.fn();
  const canvas = await renderCanvas({ tool: 'lasso', onLasso });

  await drawStroke(LINE);

  expect(onLasso.mock.calls).toMatchObject([[LINE]]);
  expect(canvas.getStrokes()).toEqual([]);
});

test('the live stroke is gone in the render that shows the saved stroke', async () => {
  await renderCanvas({ tool: 'highlighter', color: '#FFFF00' });

  await drawStroke(buildLinePoints(LINE[0], { x: 300, y: 50 }, 60));

  const livePaths = within(
    screen.getByTestId('live-stroke'),
  ).UNSAFE_getAllByType(Path);
  expect(livePaths.map(path => path.props.d)).toEqual(['M0 0']);
  expect(countVisibleStrokes()).toBe(1);
});

describe('input mode', () => {
  test('the first stylus contact switches to Stylus, with a toast', async () => {
    const { stores } = await renderCanvas();

    await drawStroke(LINE, STYLUS);

    expect(stores.settings.getState().inputMode).toBe('stylus');
    expect(screen.getByText('Stylus detected')).toBeOnTheScreen();
  });

  test('a later stylus contact keeps the mode that the user chose', async () => {
    const canvas = await renderCanvas();
    await drawStroke(LINE, STYLUS);
    await updateSettings(canvas, { inputMode: 'finger' });

    await drawStroke(LINE, STYLUS);

    expect(canvas.stores.settings.getState().inputMode).toBe('finger');
  });

  test('a finger does not draw in Stylus', async () => {
    const canvas = await renderCanvas();
    await updateSettings(canvas, { inputMode: 'stylus' });

    await drawStroke(LINE);

    expect(canvas.getStrokes()).toEqual([]);
  });
});

test.each([
  { kind: 'stylus', haptics: true, expectedCount: 1 },
  { kind: 'stylus', haptics: false, expectedCount: 0 },
  { kind: 'finger', haptics: true, expectedCount: 0 },
])(
  'a $kind stroke with haptics $haptics plays $expectedCount taps',
  async ({ kind, haptics, expectedCount }) => {
    const canvas = await renderCanvas();
    await updateSettings(canvas, { haptics });

    await drawStroke(LINE, { kind });

    expect(canvas.services.haptics.playStylusTap).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);
