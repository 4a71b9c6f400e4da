import fc from 'fast-check';
import { sections } from '../../src/assets/sampleDocument.json';
import {
  getBottom,
  getCenter,
  getDistanceToBox,
  getRight,
  intersectsBox,
} from '../../src/ink/geometry';
import { wrapText } from '../../src/ink/handwriting';
import {
  findMarginBox,
  findMarkerBox,
  getOccupiedBoxes,
} from '../../src/ink/marginPlacement';
import { LOOKS } from '../../src/theme/looks';
import { buildDrawing } from '../builders/inkBuilder';
import { buildAnswerInk } from '../builders/recordBuilder';

const PAGE_SIZE = { width: 612, height: 792 };
const RIGHT_MARK_BOX = { x: 400, y: 300, width: 100, height: 16 };
const RIGHT_MARGIN_BOX = { x: 545, y: 0, width: 60, height: 792 };

/** Returns the arguments for a Letter page that is full of text between its margins. */
function buildRequest({ margin = 72, extraWords = [], ...fields } = {}) {
  const words = Array.from({ length: 46 }, (_, index) => ({
    box: {
      x: margin,
      y: 72 + 14 * index,
      width: PAGE_SIZE.width - 2 * margin,
      height: 12,
    },
  }));
  return {
    content: { size: PAGE_SIZE, words: [...words, ...extraWords] },
    markBox: RIGHT_MARK_BOX,
    occupiedBoxes: [],
    ...fields,
  };
}

describe('findMarginBox', () => {
  test('uses a one-inch margin, level with the mark', () => {
    const box = findMarginBox(buildRequest());

    expect(box.x).toBeGreaterThan(540);
    expect(box).toMatchObject({ y: RIGHT_MARK_BOX.y, lineHeight: 9 });
  });

  test('takes the margin nearest the mark', () => {
    const markBox = { ...RIGHT_MARK_BOX, x: 80 };

    expect(getRight(findMarginBox(buildRequest({ markBox })))).toBeLessThan(72);
  });

  test('takes the other margin when the nearest is full', () => {
    const request = buildRequest({ occupiedBoxes: [RIGHT_MARGIN_BOX] });

    expect(getRight(findMarginBox(request))).toBeLessThan(72);
  });

  test('writes larger in a wide margin', () => {
    expect(findMarginBox(buildRequest({ margin: 160 })).lineHeight).toBe(15);
  });

  test('starts above a mark at the foot of the page', () => {
    const markBox = { ...RIGHT_MARK_BOX, y: 700 };

    const box = findMarginBox(buildRequest({ markBox }));

    expect(box.y).toBeLessThan(markBox.y);
    expect(getBottom(box)).toBeLessThan(PAGE_SIZE.height);
  });

  test('goes round a word in the margin', () => {
    const word = { box: { x: 570, y: 295, width: 20, height: 12 } };

    const box = findMarginBox(buildRequest({ extraWords: [word] }));

    expect(box.y).toBeGreaterThan(getBottom(word.box));
  });

  test('returns null for half-inch margins', () => {
    expect(findMarginBox(buildRequest({ margin: 36 }))).toBeNull();
  });

  test('never covers ink', () => {
    const inkBox = fc.record({
      x: fc.nat(600),
      y: fc.nat(780),
      width: fc.integer({ min: 1, max: 80 }),
      height: fc.integer({ min: 1, max: 80 }),
    });
    const property = fc.property(fc.array(inkBox), occupiedBoxes => {
      const box = findMarginBox(buildRequest({ occupiedBoxes }));

      expect(
        occupiedBoxes.filter(other => box && intersectsBox(box, other)),
      ).toEqual([]);
    });

    fc.assert(property, { seed: 1 });
  });

  test.each(LOOKS)('holds prose of maxLength in the $label look', ({ id }) => {
    const box = findMarginBox(buildRequest());
    const text = sections[0].paragraphs.join(' ').slice(0, box.maxLength);

    const lines = wrapText(text, { ...box, lookId: id });

    expect(lines.length * box.lineHeight).toBeLessThanOrEqual(box.height);
  });
});

describe('findMarkerBox', () => {
  test('stands next to a mark with blank space around it', () => {
    const content = { size: PAGE_SIZE, words: [{ box: RIGHT_MARK_BOX }] };

    const box = findMarkerBox(buildRequest({ content }));

    expect(getDistanceToBox(getCenter(box), RIGHT_MARK_BOX)).toBeLessThan(16);
  });

  test('moves out of dense text to the end of the line', () => {
    expect(findMarkerBox(buildRequest({ margin: 36 })).x).toBeGreaterThan(576);
  });

  test('stays on a page that has no blank space', () => {
    const occupiedBoxes = [{ x: 0, y: 0, ...PAGE_SIZE }];
    const markBox = { x: 560, y: 785, width: 80, height: 20 };

    const box = findMarkerBox(buildRequest({ occupiedBoxes, markBox }));

    expect(getRight(box)).toBeLessThanOrEqual(PAGE_SIZE.width);
    expect(getBottom(box)).toBeLessThanOrEqual(PAGE_SIZE.height);
  });
});

test('getOccupiedBoxes covers the width of a dot and the box of an answer', () => {
  const strokes = [buildDrawing([{ x: 10, y: 10 }], { width: 4 })];
  const answers = [
    buildAnswerInk({ originX: 5, originY: 6, width: 70, height: 18 }),
  ];

  expect(getOccupiedBoxes({ strokes, answers })).toEqual([
    { x: 8, y: 8, width: 4, height: 4 },
    { x: 5, y: 6, width: 70, height: 18 },
  ]);
});
