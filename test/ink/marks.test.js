import { detectMark } from '../../src/ink/marks';
import { buildLinePoints, buildTextPolylines } from '../builders/inkBuilder';
import { addTremor, buildLoopPoints } from '../builders/markBuilder';
import { buildLines } from '../builders/pdfBuilder';
import { generatePageContent } from '../support/pdfFiles';

// The baselines are at y = 100, 116 and 132.
const LEFT_TEXTS = [
  'Every green leaf runs',
  'a small chemical plant',
  'with the help of chloro-',
];
const RIGHT_TEXTS = [
  'phyll, which absorbs',
  'red and blue light and',
  'reflects the green light.',
];

const SECOND_LINE_BOX = { x: 66, y: 103, width: 132, height: 19 };
const MARGIN_BOX = { x: 450, y: 300, width: 80, height: 40 };

let content;

beforeAll(async () => {
  content = await generatePageContent({
    lines: [...buildLines(LEFT_TEXTS), ...buildLines(RIGHT_TEXTS, { x: 220 })],
  });
});

function markPage(points, tool = 'pen', width = 2) {
  return detectMark({ tool, width, points }, content);
}

/** Returns a stroke across the left column. */
function buildColumnLine(startY, endY = startY) {
  return buildLinePoints({ x: 70, y: startY }, { x: 196, y: endY }, 40);
}

describe('a circle', () => {
  test.each([
    ['closes', buildLoopPoints(SECOND_LINE_BOX)],
    ['stops just short', buildLoopPoints(SECOND_LINE_BOX, 0.98)],
    ['overshoots', buildLoopPoints(SECOND_LINE_BOX, 1.3)],
    ['goes round twice', buildLoopPoints(SECOND_LINE_BOX, 2)],
    ['runs clockwise', buildLoopPoints(SECOND_LINE_BOX).reverse()],
    ['is shaky', addTremor(buildLoopPoints(SECOND_LINE_BOX), 3)],
  ])('that %s takes the words inside', (description, points) => {
    expect(markPage(points)).toMatchObject({
      kind: 'circle',
      passageText: LEFT_TEXTS[1],
    });
  });

  test('leaves out a word whose centre is outside', () => {
    const points = buildLoopPoints({ ...SECOND_LINE_BOX, width: 62 });

    expect(markPage(points).passageText).toBe('a small');
  });

  test('round two columns reads them in order and joins the hyphenated word', () => {
    const points = buildLoopPoints({ x: 60, y: 85, width: 300, height: 55 });

    expect(markPage(points).passageText).toBe(
      'Every green leaf runs a small chemical plant with the help of chlorophyll, which absorbs red and blue light and reflects the green light.',
    );
  });

  test('round parts of two lines skips the words between them', () => {
    const points = buildLoopPoints({ x: 66, y: 88, width: 46, height: 32 });

    expect(markPage(points).passageText).toBe('Every a small');
  });

  test('round no text has an empty passage', () => {
    expect(markPage(buildLoopPoints(MARGIN_BOX)).passageText).toBe('');
  });
});

describe('an underline', () => {
  test.each([
    ['lies on the baseline', buildColumnLine(116)],
    ['touches the next line', buildColumnLine(124)],
    ['slopes', buildColumnLine(115, 126)],
    ['runs right to left', buildColumnLine(119).reverse()],
    [
      'goes back and forth',
      [...buildColumnLine(119), ...buildColumnLine(121).reverse()],
    ],
    ['is shaky', addTremor(buildColumnLine(120), 3)],
  ])('that %s takes the line above', (description, points) => {
    expect(markPage(points)).toMatchObject({
      kind: 'underline',
      passageText: LEFT_TEXTS[1],
    });
  });

  test('takes only the words that it spans', () => {
    const points = buildLinePoints({ x: 112, y: 119 }, { x: 162, y: 119 });

    expect(markPage(points).passageText).toBe('chemical');
  });
});

describe('a highlight', () => {
  test('takes the line under it', () => {
    expect(markPage(buildColumnLine(110), 'highlighter', 14)).toMatchObject({
      kind: 'highlight',
      passageText: LEFT_TEXTS[1],
    });
  });

  test('that zigzags takes every line it covers', () => {
    const points = [...buildColumnLine(96), ...buildColumnLine(112)];

    expect(markPage(points, 'highlighter', 14).passageText).toBe(
      `${LEFT_TEXTS[0]} ${LEFT_TEXTS[1]}`,
    );
  });
});

describe('a lasso', () => {
  test('need not close', () => {
    expect(
      markPage(buildLoopPoints(SECOND_LINE_BOX, 0.8), 'lasso'),
    ).toMatchObject({
      kind: 'lasso',
      passageText: LEFT_TEXTS[1],
    });
  });

  test('round no text has an empty passage, however small', () => {
    const points = buildLoopPoints({ ...MARGIN_BOX, width: 10, height: 10 });

    expect(markPage(points, 'lasso').passageText).toBe('');
  });
});

test.each([
  [
    'a letter "o" in the margin',
    buildLoopPoints({ ...MARGIN_BOX, width: 12, height: 12 }),
  ],
  ['an open arc', buildLoopPoints(SECOND_LINE_BOX, 0.8)],
  ['a steep line', buildColumnLine(105, 135)],
  ['a line through the words', buildColumnLine(112)],
  ['a line far below the text', buildColumnLine(170)],
  ['a dot', [{ x: 100, y: 112 }]],
  [
    'a repeated point',
    [
      { x: 100, y: 112 },
      { x: 100, y: 112 },
    ],
  ],
  ['a stroke without points', []],
])('%s is no mark', (description, points) => {
  expect(markPage(points)).toBeNull();
});

test('a note written in the margin makes no mark', () => {
  const strokes = buildTextPolylines('Good to know', { x: 380, y: 80 });

  expect(strokes.filter(points => markPage(points))).toEqual([]);
});
