// Selects words from a PDF page's content. Selections keep the reading order.
import {
  containsPoint,
  expandBox,
  getBottom,
  getCenter,
  getRight,
  intersectsBox,
  mergeBoxes,
} from './geometry';
import { findMaxBy, getMedian, groupOverlapping, splitWhen } from './sequences';

// Offsets of a drawn line below the bottom of the text's descenders, in ems.
// An underline may touch the letters, or lie up to a line below them.
const UNDERLINE_OFFSETS = { min: -0.4, ideal: 0, max: 1.1 };
// A highlight's centre line runs anywhere through the letters.
const HIGHLIGHT_OFFSETS = { min: -1.2, ideal: -0.45, max: 0 };

/** Text farther than this from the ideal offset does not compete for a line. */
const MAX_OFFSET_ERROR_EM = 1.5;

/** A wider gap in a text line separates labels or table cells. */
const MAX_WORD_GAP_EM = 3;

export function selectWordsInBox(words, box) {
  return words.filter(word => containsPoint(box, getCenter(word.box)));
}

function isRunBoundary(a, b) {
  return (
    a.lineIndex !== b.lineIndex ||
    !intersectsBox(expandBox(a.box, MAX_WORD_GAP_EM * a.fontSize), b.box)
  );
}

/** Returns the part of each text line that `line` spans, with the line's offset from it. */
function getSpannedRuns(words, line) {
  const spannedWords = words.filter(({ box }) => {
    const { x } = getCenter(box);
    return x >= line.left && x <= line.right;
  });
  return splitWhen(spannedWords, isRunBoundary).map(runWords => {
    const box = mergeBoxes(runWords.map(word => word.box));
    // The median ignores subscripts and drop capitals.
    const bottom =
      runWords[0].angle === 0
        ? getMedian(runWords.map(word => getBottom(word.box)))
        : getBottom(box);
    const fontSize = getMedian(runWords.map(word => word.fontSize));
    const offset = (line.getY(getCenter(box).x) - bottom) / fontSize;
    return { words: runWords, box, fontSize, offset };
  });
}

/** Returns the run nearest the ideal offset in each column, if it is in range. */
function findNearestRuns(runs, { min, ideal, max }) {
  const nearbyRuns = runs.filter(
    ({ offset }) => Math.abs(offset - ideal) <= MAX_OFFSET_ERROR_EM,
  );
  return groupOverlapping(nearbyRuns, ({ box }) => [box.x, getRight(box)])
    .map(column => findMaxBy(column, ({ offset }) => -Math.abs(offset - ideal)))
    .filter(({ offset }) => offset >= min && offset <= max);
}

/** Returns the words directly above `line`, a result of fitHorizontalLine. */
export function selectUnderlinedWords(words, line) {
  const runs = getSpannedRuns(words, line);
  const nearestRuns = findNearestRuns(runs, UNDERLINE_OFFSETS);
  return runs
    .filter(run => nearestRuns.includes(run))
    .flatMap(run => run.words);
}

/** Returns the text line under `line`, and any other whose middle `width` covers. */
export function selectHighlightedWords(words, line, width) {
  const runs = getSpannedRuns(words, line);
  const nearestRuns = findNearestRuns(runs, HIGHLIGHT_OFFSETS);
  // Covering the x-height takes a quarter of an em on each side of the middle.
  const isCovered = ({ offset, fontSize }) =>
    (Math.abs(offset - HIGHLIGHT_OFFSETS.ideal) + 0.25) * fontSize <= width / 2;
  return runs
    .filter(run => nearestRuns.includes(run) || isCovered(run))
    .flatMap(run => run.words);
}

/** Joins `selectedWords` as the page text does, which closes up hyphenated words. */
export function getPassageText(content, selectedWords) {
  const skipsText = (a, b) =>
    content.text.slice(a.endIndex, b.startIndex).trim() !== '';
  return splitWhen(selectedWords, skipsText)
    .map(run => {
      const last = run.at(-1);
      return content.text.slice(run[0].startIndex, last.startIndex) + last.text;
    })
    .join(' ')
    .replace(/\s+/g, ' ');
}
