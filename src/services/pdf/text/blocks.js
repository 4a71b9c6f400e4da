// Finds the reading order from geometry alone, since a content stream may draw
// its text in any order. A segment is a part of a row without a wide gap. A
// band is a group of segments with blank space above and below it.
import { getBottom, getRight, mergeBoxes } from '../../../ink/geometry';
import {
  findMaxBy,
  getMedian,
  groupOverlapping,
  splitWhen,
  sumBy,
} from '../../../ink/sequences';
import { getGapEm, groupIntoRows, isMostlyRightToLeft } from './rows';

/** LaTeX's default gutter is 10 pt, which is 0.83 em in 12 pt text. */
const MIN_GUTTER_EM = 0.7;

/** Narrower segments are list markers or table cells, which read row by row. */
const MIN_COLUMN_WIDTH_EM = 6;

/** Word spaces can line up by chance in two rows, but rarely in three. */
const MIN_COLUMN_ROW_COUNT = 3;

/** Part of the page height, at the top and at the bottom, that holds running heads. */
const RUNNING_HEAD_ZONE_RATIO = 0.15;
const MIN_RUNNING_HEAD_GAP_EM = 1;
const MAX_RUNNING_HEAD_HEIGHT_EM = 2.5;

function getBounds(items) {
  return mergeBoxes(items.map(item => item.box));
}

function getFragments(segments) {
  return segments.flatMap(segment => segment.fragments);
}

function createSegments(fragments) {
  return groupIntoRows(fragments)
    .flatMap(row => splitWhen(row, (a, b) => getGapEm(a, b) > MIN_GUTTER_EM))
    .map(run => ({ fragments: run, box: getBounds(run) }));
}

function groupIntoBands(segments, minGap = 0) {
  return groupOverlapping(segments, ({ box }) => [
    box.y,
    getBottom(box) + minGap,
  ]);
}

function isColumnWide({ box }) {
  return box.width >= MIN_COLUMN_WIDTH_EM * box.height;
}

/** Counts the rows of `band` that have column-wide text on both sides of `x`. */
function countSideBySideRows(band, x) {
  const wideSegments = band.filter(isColumnWide);
  const leftCount = wideSegments.filter(({ box }) => box.x < x).length;
  return Math.min(leftCount, wideSegments.length - leftCount);
}

/** Returns each run of bands in which a gutter that ends at `x` is blank. */
function findGuttersAt(bands, x, gutterWidth) {
  const crossingBands = new Set(
    bands.filter(band =>
      band.some(({ box }) => box.x < x && getRight(box) > x - gutterWidth),
    ),
  );
  return splitWhen(
    bands,
    (a, b) => crossingBands.has(a) !== crossingBands.has(b),
  )
    .filter(run => !crossingBands.has(run[0]))
    .map(run => ({
      x,
      bands: run,
      rowCount: sumBy(run, band => countSideBySideRows(band, x)),
    }));
}

/** Returns the gutter that separates the most rows, or null. */
function findGutter(bands, fontSize) {
  const columnStarts = bands.flatMap(band =>
    band
      .filter(isColumnWide)
      .map(({ box }) => Math.floor(box.x))
      .filter(x => band.some(({ box }) => getRight(box) < x)),
  );
  const gutters = [...new Set(columnStarts)].flatMap(x =>
    findGuttersAt(bands, x, MIN_GUTTER_EM * fontSize),
  );
  const gutter = findMaxBy(gutters, ({ rowCount }) => rowCount);
  return gutter?.rowCount >= MIN_COLUMN_ROW_COUNT ? gutter : null;
}

/** Splits recursively: the text above a gutter, on each side of it, and below it. */
function splitColumns(segments, fontSize) {
  const bands = groupIntoBands(segments);
  const gutter = findGutter(bands, fontSize);
  if (!gutter) {
    return [segments];
  }
  const startIndex = bands.indexOf(gutter.bands[0]);
  const besideGutter = gutter.bands.flat();
  const left = besideGutter.filter(({ box }) => box.x < gutter.x);
  const right = besideGutter.filter(({ box }) => box.x >= gutter.x);
  const isRightToLeft = isMostlyRightToLeft(getFragments(besideGutter));
  return [
    bands.slice(0, startIndex).flat(),
    ...(isRightToLeft ? [right, left] : [left, right]),
    bands.slice(startIndex + gutter.bands.length).flat(),
  ].flatMap(part => splitColumns(part, fontSize));
}

/** Separates short, isolated text at the top and at the bottom from the body. */
function splitRunningHeads(segments, pageBox, fontSize) {
  const bands = groupIntoBands(segments, MIN_RUNNING_HEAD_GAP_EM * fontSize);
  const zoneHeight = RUNNING_HEAD_ZONE_RATIO * pageBox.height;
  const bandBoxes = bands.map(getBounds);
  const isShort = box => box.height <= MAX_RUNNING_HEAD_HEIGHT_EM * fontSize;
  // In double-spaced text every line is short and isolated.
  if (bandBoxes.every(isShort)) {
    return { header: [], body: segments, footer: [] };
  }
  const [firstBox, lastBox] = [bandBoxes[0], bandBoxes.at(-1)];
  const hasHeader =
    isShort(firstBox) && getBottom(firstBox) <= pageBox.y + zoneHeight;
  const hasFooter =
    isShort(lastBox) && lastBox.y >= getBottom(pageBox) - zoneHeight;
  const header = hasHeader ? bands.shift() : [];
  const footer = hasFooter ? bands.pop() : [];
  return { header, body: bands.flat(), footer };
}

/**
 * Groups fragments of one angle into blocks { fragments, isRunningHead } in
 * reading order. Each block reads row by row. `pageBox` is in text space.
 */
export function splitIntoBlocks(fragments, pageBox) {
  const fontSize = getMedian(fragments.map(({ box }) => box.height));
  const { header, body, footer } = splitRunningHeads(
    createSegments(fragments),
    pageBox,
    fontSize,
  );
  return [header, ...splitColumns(body, fontSize), footer]
    .filter(segments => segments.length > 0)
    .map(segments => ({
      fragments: getFragments(segments),
      isRunningHead: segments === header || segments === footer,
    }));
}
