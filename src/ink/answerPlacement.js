// Finds free lines on a tablet page. A `column` is a box of whole lines, and
// `isOccupied(box)` tells whether a box of the page holds ink.
import { clamp, getBottom, getRight } from './geometry';
import { getAnswerBox, LINE_HEIGHT } from './handwriting';

/** Longer lines are hard to read. */
const MAX_COLUMN_WIDTH = 640;

/** A gap between ink must have this many lines, since a streamed answer grows. */
const MIN_GAP_LINE_COUNT = 4;

/** An answer that continues on the next page starts with at least this many lines. */
const MIN_SPLIT_LINE_COUNT = 3;

function getLineBox(column, y) {
  return { x: column.x, y, width: column.width, height: LINE_HEIGHT };
}

/** Returns the box of `answerInk` together with the line of its caption. */
export function getCaptionedBox(answerInk) {
  const box = getAnswerBox(answerInk);
  return answerInk.caption
    ? { ...box, y: box.y - LINE_HEIGHT, height: box.height + LINE_HEIGHT }
    : box;
}

/** Returns the column of `answerArea` that starts nearest to `x`. */
export function getColumn(answerArea, x = answerArea.x) {
  const width = Math.min(answerArea.width, MAX_COLUMN_WIDTH);
  return {
    ...answerArea,
    x: clamp(x, answerArea.x, getRight(answerArea) - width),
    width,
  };
}

/** Counts the consecutive free lines of `column` from `y` down. */
export function countFreeLines(column, y, isOccupied) {
  let lineY = y;
  while (lineY < getBottom(column) && !isOccupied(getLineBox(column, lineY))) {
    lineY += LINE_HEIGHT;
  }
  return (lineY - y) / LINE_HEIGHT;
}

/** Returns the top of the cursor's line: one blank line below all ink, or the first line. */
export function findCursorY(column, isOccupied) {
  for (let y = getBottom(column); y > column.y; y -= LINE_HEIGHT) {
    if (isOccupied(getLineBox(column, y - LINE_HEIGHT))) {
      return y + LINE_HEIGHT;
    }
  }
  return column.y;
}

/**
 * Returns the top of the first free lines from `startY` down in which a text of
 * `lineCount` lines can start, or null when it must start on another page.
 */
export function findFreeLines(column, { startY, lineCount }, isOccupied) {
  const firstY = Math.round(startY / LINE_HEIGHT) * LINE_HEIGHT;
  for (
    let y = Math.max(column.y, firstY);
    y < getBottom(column);
    y += LINE_HEIGHT
  ) {
    const freeLineCount = countFreeLines(column, y, isOccupied);
    const reachesBottom = y + freeLineCount * LINE_HEIGHT === getBottom(column);
    const minLineCount = reachesBottom
      ? Math.min(lineCount, MIN_SPLIT_LINE_COUNT)
      : Math.max(lineCount, MIN_GAP_LINE_COUNT);
    if (freeLineCount >= minLineCount) {
      return y;
    }
  }
  return null;
}
