import { expandBox, getDistanceToBox } from './geometry';
import { findMaxBy } from './sequences';

/** Keeps the first and last letters of a line off the edge of the screen. */
const COLUMN_PADDING = 6;

/** A narrower block, as a part of the page width, is a label or a stamp. */
const MIN_COLUMN_WIDTH_RATIO = 0.12;

/** Returns the box of the text column nearest to `point`, or null if there is none. */
export function findColumnBox({ blockBoxes, size }, point) {
  const columnBox = findMaxBy(
    blockBoxes.filter(box => box.width >= MIN_COLUMN_WIDTH_RATIO * size.width),
    box => -getDistanceToBox(point, box),
  );
  return columnBox ? expandBox(columnBox, COLUMN_PADDING) : null;
}
