import { findColumnBox } from './columns';
import {
  containsPoint,
  expandBox,
  getBoundingBox,
  getCenter,
  getRight,
} from './geometry';
import { fitHorizontalLine, isLoop, sampleShape } from './markShapes';
import {
  getPassageText,
  selectHighlightedWords,
  selectUnderlinedWords,
  selectWordsInBox,
} from './passages';

/** An empty loop up to this width in points is a written letter, not a mark. */
const MAX_LETTER_WIDTH = 40;

/** A lasso smaller than this in points was a tap. */
const MIN_LASSO_SIZE = 4;

// Each detector returns { kind, words }, or null if the stroke is not its kind.

function createSelection(kind, words) {
  return words.length > 0 ? { kind, words } : null;
}

function detectLasso({ box }, words) {
  return Math.max(box.width, box.height) >= MIN_LASSO_SIZE
    ? { kind: 'lasso', words: selectWordsInBox(words, box) }
    : null;
}

function detectCircle({ box, hasLoop }, words) {
  return hasLoop
    ? createSelection('circle', selectWordsInBox(words, box))
    : null;
}

function detectHighlight({ tool, width, box, samples, line }, words) {
  if (tool !== 'highlighter') {
    return null;
  }
  if (line) {
    return createSelection(
      'highlight',
      selectHighlightedWords(words, line, width),
    );
  }
  // A zigzag over several lines, or a stroke along rotated text.
  const touchedWords = selectWordsInBox(
    words,
    expandBox(box, width / 2),
  ).filter(word => {
    const touchBox = expandBox(word.box, width / 2);
    return samples.some(sample => containsPoint(touchBox, sample));
  });
  return createSelection('highlight', touchedWords);
}

function detectUnderline({ line }, words) {
  return (
    line && createSelection('underline', selectUnderlinedWords(words, line))
  );
}

function detectEmptyCircle({ box, hasLoop, line }) {
  return hasLoop && !line && box.width > MAX_LETTER_WIDTH
    ? { kind: 'circle', words: [] }
    : null;
}

function selectMarkedWords(shape, words) {
  if (shape.tool === 'lasso') {
    return detectLasso(shape, words);
  }
  return (
    detectCircle(shape, words) ??
    detectHighlight(shape, words) ??
    detectUnderline(shape, words) ??
    detectEmptyCircle(shape)
  );
}

/**
 * Returns the { kind, box, columnRight, passageText } that a stroke marks in a PDF
 * page's `content`, or null for ordinary ink. `tool` may also be 'lasso'. Only
 * a lasso or a circle can have an empty passageText.
 */
export function detectMark({ tool, width, points }, content) {
  if (points.length < 2) {
    return null;
  }
  const box = getBoundingBox(points);
  const columnBox = findColumnBox(content, getCenter(box));
  const samples = sampleShape(points);
  const hasLoop = isLoop(samples);
  const line = fitHorizontalLine(samples);
  const selection = selectMarkedWords(
    { tool, width, box, samples, hasLoop, line },
    content.words,
  );
  return (
    selection && {
      kind: selection.kind,
      box,
      columnRight: getRight(columnBox ?? box),
      passageText: getPassageText(content, selection.words),
    }
  );
}
