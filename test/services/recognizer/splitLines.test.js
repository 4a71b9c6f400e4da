import { createStrokes } from '../../../scripts/evaluation/recognizer/handwritingFile';
import { splitLines } from '../../../src/services/recognizer/layout/splitLines';
import { createTimeSlicer } from '../../../src/services/timeSlicing';
import {
  buildLinePoints,
  buildLoopPoints,
  buildTextPolylines,
} from '../../builders/inkBuilder';

/** Its baseline is at y = 144. */
const FIRST_LINE = buildTextPolylines('what is the', { x: 0, y: 100 });
const SECOND_LINE = buildTextPolylines('largest planet', { x: 0, y: 150 });

async function splitPaths(paths) {
  const lines = await splitLines(createStrokes(paths), createTimeSlicer());
  return lines.map(strokes => strokes.map(({ points }) => points));
}

test('lines are ordered by height, not by when they were written', async () => {
  expect(await splitPaths([...SECOND_LINE, ...FIRST_LINE])).toEqual([
    FIRST_LINE,
    SECOND_LINE,
  ]);
});

test('a late dot joins the line under it', async () => {
  const dot = [{ x: 80, y: 120 }];

  const [firstLine] = await splitPaths([...FIRST_LINE, ...SECOND_LINE, dot]);

  expect(firstLine).toContain(dot);
});

test('a tall apostrophe does not start a line', async () => {
  const apostrophe = buildLinePoints({ x: 60, y: 108 }, { x: 59, y: 119 });

  expect(await splitPaths([...FIRST_LINE, apostrophe])).toHaveLength(1);
});

test('one joined word with more dots than strokes is one line', async () => {
  const word = buildLoopPoints({ x: 0, y: 100 }, 300);
  const dots = [20, 40, 60].map(x =>
    buildLinePoints({ x, y: 80 + x / 20 }, { x, y: 81 + x / 20 }),
  );

  expect(await splitPaths([word, ...dots])).toEqual([[word, ...dots]]);
});

test.each([
  ['an underline', buildLinePoints({ x: 0, y: 150 }, { x: 150, y: 152 })],
  ['a stray touch', [{ x: 100, y: 600 }]],
])('%s is left out', async (_, path) => {
  expect(await splitPaths([...FIRST_LINE, path])).toEqual([FIRST_LINE]);
});

test('the shaft of an arrow stays with its head', async () => {
  const shaft = buildLinePoints({ x: 0, y: 22 }, { x: 180, y: 22 });
  const head = [
    { x: 145, y: 0 },
    { x: 180, y: 20 },
    { x: 145, y: 40 },
  ];

  expect(await splitPaths([shaft, head])).toEqual([[shaft, head]]);
});
