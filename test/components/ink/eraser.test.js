import { buildDrawing } from '../../builders/inkBuilder';
import { buildAnswerInk, HOME_PAGE_REF } from '../../builders/recordBuilder';
import { installFakeTimers } from '../../support/fakeTimers';
import {
  countVisibleStrokes,
  drawStroke,
  sendTouches,
} from '../../support/ink';
import { renderCanvas } from './renderCanvas';

installFakeTimers();

/** Two samples, far to the left and to the right of the strokes at x = 100 and x = 200. */
const [SWEEP_START, SWEEP_END] = [
  { x: 10, y: 185 },
  { x: 300, y: 185 },
];
const ANSWER = buildAnswerInk({ originX: 24, originY: 160, text: 'Paris.' });

function buildVerticalLine(x) {
  return [
    { x, y: 100 },
    { x, y: 300 },
  ];
}

async function renderEraser(polylines, props) {
  const canvas = await renderCanvas({ tool: 'eraser', ...props });
  await canvas.editInk(ink =>
    polylines.forEach(points =>
      ink.addStroke(HOME_PAGE_REF, buildDrawing(points)),
    ),
  );
  return canvas;
}

test('a fast sweep erases the whole strokes between its samples, and no others', async () => {
  const canvas = await renderEraser([100, 200, 350].map(buildVerticalLine));

  await drawStroke([SWEEP_START, SWEEP_END]);

  expect(canvas.getStrokes()).toMatchObject([
    { points: buildVerticalLine(350) },
  ]);
});

test('a tap inside the box of a stroke, away from its ink, erases nothing', async () => {
  const canvas = await renderEraser([
    [
      { x: 0, y: 0 },
      { x: 200, y: 200 },
    ],
  ]);

  await drawStroke([{ x: 150, y: 50 }]);

  expect(canvas.getStrokes()).toHaveLength(1);
});

test('a tap erases a dot', async () => {
  const canvas = await renderEraser([[{ x: 50, y: 50 }]]);

  await drawStroke([{ x: 54, y: 52 }]);

  expect(canvas.getStrokes()).toEqual([]);
});

test('one undo restores everything that one gesture erased', async () => {
  const canvas = await renderEraser([100, 200].map(buildVerticalLine));
  await drawStroke([SWEEP_START, { x: 150, y: 185 }, SWEEP_END]);

  await canvas.editInk(ink => ink.undoChange(null));

  expect(countVisibleStrokes()).toBe(2);
});

test('a stroke disappears as soon as it is hit', async () => {
  await renderEraser([buildVerticalLine(100)]);

  await sendTouches([
    ['down', SWEEP_START],
    ['move', SWEEP_END],
  ]);

  expect(countVisibleStrokes()).toBe(0);
});

test('a cancelled gesture erases nothing', async () => {
  await renderEraser([buildVerticalLine(100)]);

  await sendTouches([
    ['down', SWEEP_START],
    ['move', SWEEP_END],
    ['cancel', SWEEP_END],
  ]);

  expect(countVisibleStrokes()).toBe(1);
});

describe('an answer', () => {
  async function eraseOverAnswer(points, props) {
    const canvas = await renderEraser([], props);
    await canvas.editInk(ink => ink.saveAnswer(ANSWER));
    await drawStroke(points);
    return canvas.getAnswers();
  }

  test('is erased as one item', async () => {
    expect(await eraseOverAnswer([{ x: 28, y: 185 }])).toEqual([]);
  });

  test('stays when the eraser only crosses the blank end of its line', async () => {
    expect(await eraseOverAnswer([SWEEP_END])).toHaveLength(1);
  });

  test('stays while it is being written', async () => {
    const reveals = {
      [ANSWER.id]: {
        characterCount: 0,
        timestamp: Date.now(),
        charsPerSecond: 25,
      },
    };

    expect(
      await eraseOverAnswer([SWEEP_START, SWEEP_END], { reveals }),
    ).toHaveLength(1);
  });
});
