// Decides what a line break means. A line is { words, box, fontSize, block },
// and its block is { box, angle, lineGap, isRunningHead }, all in text space.
import { getBottom, getRight } from '../../../ink/geometry';
import { CJK_PATTERN } from './words';

const PARAGRAPH_SEPARATOR = '\n\n';

/** Headings, captions and footnotes differ from the body by more than this. */
const MAX_FONT_SIZE_RATIO = 1.09;

/** Space between paragraphs, beyond the block's usual gap between lines. */
const MIN_PARAGRAPH_SPACING_EM = 0.35;

/** Double spacing leaves at most this gap between the lines of a paragraph. */
const MAX_LINE_GAP_EM = 1.6;

const MIN_INDENT_EM = 0.8;

/** Unused width, beyond the next word's, that shows a line was ended on purpose. */
const MIN_UNUSED_WIDTH_EM = 2;

/** The same within a sentence, as a part of the block's width: a heading or list item. */
const MIN_UNUSED_WIDTH_RATIO = 0.25;

const SENTENCE_END_PATTERN = /[.!?:。！？]["'”’)\]]*$/;
const BULLET_PATTERN = /^[•◦▪■●○‣]/;
const LOWERCASE_START_PATTERN = /^\p{Ll}/u;
const HYPHEN_END_PATTERN = /[^-\u2010][-\u2010]$/;
const SYLLABLE_END_PATTERN = /^[^-\u2010]*\p{Ll}[-\u2010]$/u;

function hasParagraphSpacing(previous, line) {
  const gap = line.box.y - getBottom(previous.box);
  const usualGap = Math.min(
    previous.block.lineGap ?? line.block.lineGap ?? 0,
    MAX_LINE_GAP_EM * line.fontSize,
  );
  return gap > usualGap + MIN_PARAGRAPH_SPACING_EM * line.fontSize;
}

function hasFontSizeChange(previous, line) {
  const ratio = previous.fontSize / line.fontSize;
  return Math.max(ratio, 1 / ratio) > MAX_FONT_SIZE_RATIO;
}

/** Returns the width that `previous` would have left after the next word. */
function getUnusedWidth(previous, line) {
  const nextWordRight = getRight(previous.box) + line.words[0].box.width;
  return getRight(previous.block.box) - nextWordRight;
}

function getIndent(line) {
  return line.box.x - line.block.box.x;
}

function isParagraphBreak(previous, line) {
  const firstText = line.words[0].text;
  if (
    previous.block.isRunningHead ||
    line.block.isRunningHead ||
    previous.block.angle !== line.block.angle ||
    BULLET_PATTERN.test(firstText) ||
    hasParagraphSpacing(previous, line)
  ) {
    return true;
  }
  const endsSentence = SENTENCE_END_PATTERN.test(previous.words.at(-1).text);
  if (!endsSentence && LOWERCASE_START_PATTERN.test(firstText)) {
    // A sentence continues in the next column, but not from a footnote.
    return previous.block !== line.block && hasFontSizeChange(previous, line);
  }
  const minUnusedWidth = endsSentence
    ? MIN_UNUSED_WIDTH_EM * line.fontSize
    : MIN_UNUSED_WIDTH_RATIO * previous.block.box.width;
  const isIndented =
    getIndent(line) - getIndent(previous) > MIN_INDENT_EM * line.fontSize;
  return (
    hasFontSizeChange(previous, line) ||
    getUnusedWidth(previous, line) > minUnusedWidth ||
    (endsSentence && isIndented)
  );
}

/** Returns the text that replaces the break between two consecutive lines. */
export function getLineSeparator(previous, line) {
  if (isParagraphBreak(previous, line)) {
    return PARAGRAPH_SEPARATOR;
  }
  const lastText = previous.words.at(-1).text;
  const isCjk =
    CJK_PATTERN.test(lastText) && CJK_PATTERN.test(line.words[0].text);
  return isCjk || HYPHEN_END_PATTERN.test(lastText) ? '' : ' ';
}

/**
 * Returns true when the hyphen that ends `previous` only splits a word. It
 * belongs to a compound if the page also has that compound within one line.
 */
export function hasDiscretionaryHyphen(previous, line, compounds) {
  const lastText = previous.words.at(-1).text;
  const firstText = line.words[0].text;
  return (
    SYLLABLE_END_PATTERN.test(lastText) &&
    LOWERCASE_START_PATTERN.test(firstText) &&
    !compounds.has(normalizeCompound(lastText + firstText))
  );
}

/** Returns the set of hyphenated words for hasDiscretionaryHyphen. */
export function collectCompounds(lines) {
  return new Set(
    lines
      .flatMap(line => line.words.filter(({ text }) => text.includes('-')))
      .map(({ text }) => normalizeCompound(text)),
  );
}

function normalizeCompound(text) {
  return text.toLowerCase().replace(/[.,;:!?()"“”]/g, '');
}
