import { screen } from '@testing-library/react-native';

import { LiveStroke } from '../../../src/components/ink/LiveStroke';
import { DISSOLVE_DURATION_MS } from '../../../src/constants/timing';
import * as strokePaths from '../../../src/ink/strokePaths';
import { buildDrawing, buildLoopPoints } from '../../builders/inkBuilder';
import {
  addStrokes,
  buildAnswerInk,
  HOME_PAGE_REF,
} from '../../builders/recordBuilder';
import { advanceTime, installFakeTimers } from '../../support/fakeTimers';
import {
  countVisibleStrokes,
  drawStroke,
  sendTouches,
} from '../../support/ink';
import { renderCanvas } from './renderCanvas';

installFakeTimers();
afterEach(() => jest.restoreAllMocks());

const SHORT_STROKE = buildLoopPoints({ x: 30, y: 100 }, 30);

/** Returns a spy that is called once for each render of a chunk of 2,000 saved strokes. */
async function renderFullPage() {
  const canvas = await renderCanvas();
  await canvas.editInk(() => addStrokes(canvas, HOME_PAGE_REF, 2000));
  return jest.spyOn(strokePaths, 'mergeStrokePaths');
}

/** Draws for 10 s at 120 Hz, and keeps the pen down. */
function beginLongStroke() {
  const points = buildLoopPoints({ x: 30, y: 300 }, 1210);
  return sendTouches(
    points.map((point, index) => [index === 0 ? 'down' : 'move', point]),
  );
}

test('saved strokes do not render while the pen is down', async () => {
  const renderChunk = await renderFullPage();

  await beginLongStroke();

  expect(renderChunk).not.toHaveBeenCalled();
});

test('finishing a stroke renders one chunk of a full page', async () => {
  const renderChunk = await renderFullPage();

  await drawStroke(SHORT_STROKE);

  expect(renderChunk).toHaveBeenCalledTimes(1);
});

test('the UI thread keeps only the tip of a long stroke', async () => {
  await renderCanvas();

  await beginLongStroke();

  const { liveTip } = screen.UNSAFE_getByType(LiveStroke).props;
  expect(liveTip.get().samples).toHaveLength(10);
});

test('a stroke of zero length with NaN pressure hides no other stroke', async () => {
  const canvas = await renderCanvas();
  const badPoints = Array(2).fill({ x: 80, y: 80, pressure: NaN });

  await canvas.editInk(ink =>
    [SHORT_STROKE, badPoints, SHORT_STROKE].forEach(points =>
      ink.addStroke(HOME_PAGE_REF, buildDrawing(points)),
    ),
  );

  expect(countVisibleStrokes()).toBe(3);
  expect(screen.getByTestId('saved-strokes').props.d).not.toContain('NaN');
});

test('a screen reader can read an answer', async () => {
  const canvas = await renderCanvas();

  await canvas.editInk(ink =>
    ink.saveAnswer(buildAnswerInk({ text: 'It is Paris.' })),
  );

  expect(screen.getByRole('note', { name: 'It is Paris.' })).toBeOnTheScreen();
});

test('dissolving ink fades away over the dissolve duration', async () => {
  await renderCanvas({
    dissolvingStrokes: [buildDrawing(SHORT_STROKE, { id: 'stroke' })],
  });
  const stain = screen.getByTestId('dissolving-ink-stain');

  await advanceTime(DISSOLVE_DURATION_MS - 100);
  expect(stain).not.toHaveAnimatedStyle({ opacity: 0 });

  await advanceTime(150);
  expect(stain).toHaveAnimatedStyle({ opacity: 0 });
});
