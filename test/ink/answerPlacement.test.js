import {
  findCursorY,
  findFreeLines,
  getColumn,
} from '../../src/ink/answerPlacement';
import { LINE_HEIGHT } from '../../src/ink/handwriting';

/** Each character of `pattern` is one line: '#' holds ink, and '.' is free. */
function buildPage(pattern) {
  return {
    column: { x: 0, y: 0, width: 300, height: pattern.length * LINE_HEIGHT },
    isOccupied: box => pattern[box.y / LINE_HEIGHT] === '#',
  };
}

function findFreeLineIndex(pattern, lineCount) {
  const { column, isOccupied } = buildPage(pattern);
  const y = findFreeLines(column, { startY: 0, lineCount }, isOccupied);
  return y === null ? null : y / LINE_HEIGHT;
}

test('the cursor of a blank page is its first line', () => {
  const { column, isOccupied } = buildPage('......');

  expect(findCursorY(column, isOccupied)).toBe(0);
});

test('the cursor leaves one blank line below the last ink', () => {
  const { column, isOccupied } = buildPage('#.#...');

  expect(findCursorY(column, isOccupied)).toBe(4 * LINE_HEIGHT);
});

test('a text goes in a gap that holds all of it', () => {
  expect(findFreeLineIndex('#.....#.......', 5)).toBe(1);
});

test('a text skips a gap that is too small', () => {
  expect(findFreeLineIndex('#.....#.......', 6)).toBe(7);
});

test('a long text starts on the last three lines', () => {
  expect(findFreeLineIndex('###...', 20)).toBe(3);
});

test('a long text does not start on the last two lines', () => {
  expect(findFreeLineIndex('####..', 20)).toBeNull();
});

test('on a wide page the column starts under the question', () => {
  const answerArea = { x: 28, y: 96, width: 1138, height: 640 };

  expect(getColumn(answerArea, 300)).toMatchObject({ x: 300, width: 640 });
});
