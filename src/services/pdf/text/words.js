import { mergeBoxes } from '../../../ink/geometry';
import { getMedian, splitWhen, sumBy } from '../../../ink/sequences';
import { getGapEm, isMostlyRightToLeft } from './rows';

/** Wider than kerning and italic corrections, narrower than a tight word space. */
const MIN_WORD_GAP_EM = 0.12;

/** Letter spacing stays under the width of a word space. */
const MAX_LETTER_SPACING_EM = 0.24;
const MIN_SPACED_LETTER_COUNT = 4;

/** Simulated bold and shadows draw the same text again within this offset. */
const MAX_OVERPRINT_OFFSET_EM = 0.15;

/** Chinese and Japanese characters and their full-width punctuation. */
const CJK_RANGES = '\u2e80-\u9fff\uf900-\ufaff\uff00-\uff60';
export const CJK_PATTERN = new RegExp(`[${CJK_RANGES}]`);
const CJK_TOKEN_PATTERN = new RegExp(`[${CJK_RANGES}]|[^${CJK_RANGES}]+`, 'g');

/** TeX draws an accented letter as a spacing accent and a letter under it. */
const COMBINING_ACCENTS = new Map([
  ['´', '\u0301'],
  ['ˆ', '\u0302'],
  ['˜', '\u0303'],
  ['¨', '\u0308'],
  ['ˇ', '\u030c'],
]);
const ACCENT_PATTERN = /([´ˆ˜¨ˇ])([a-zı])/gi;

function composeAccents(text) {
  return text
    .replace(
      ACCENT_PATTERN,
      (_, accent, letter) =>
        letter.replace('ı', 'i') + COMBINING_ACCENTS.get(accent),
    )
    .normalize('NFC');
}

function isOverprint(previous, fragment) {
  return (
    previous?.text === fragment.text &&
    fragment.box.x - previous.box.x <
      MAX_OVERPRINT_OFFSET_EM * fragment.box.height
  );
}

/** Returns the letter spacing of a row that arrives letter by letter, else 0. */
function getLetterSpacingEm(row) {
  const letterCount = row.filter(({ text }) => text.length === 1).length;
  if (letterCount < Math.max(MIN_SPACED_LETTER_COUNT, 0.8 * row.length)) {
    return 0;
  }
  const spacing = getMedian(
    row.slice(1).map((fragment, index) => getGapEm(row[index], fragment)),
  );
  return spacing > 0 && spacing <= MAX_LETTER_SPACING_EM ? spacing : 0;
}

function mergeFragments(fragments) {
  if (fragments.length === 1) {
    return fragments[0];
  }
  const isRightToLeft = isMostlyRightToLeft(fragments);
  const texts = fragments.map(({ text }) => text);
  return {
    text: composeAccents((isRightToLeft ? texts.reverse() : texts).join('')),
    box: mergeBoxes(fragments.map(({ box }) => box)),
    isRightToLeft,
  };
}

function joinTouchingFragments(row) {
  const letterSpacing = getLetterSpacingEm(row);
  const isWordBoundary = (left, right) =>
    getGapEm(left, right) >= MIN_WORD_GAP_EM + letterSpacing ||
    (right.followsSpace && letterSpacing === 0);
  return splitWhen(row, isWordBoundary).map(mergeFragments);
}

/** Reorders the words of a row from visual to logical order. */
function sortLogically(words) {
  const runs = splitWhen(
    words,
    (a, b) => a.isRightToLeft !== b.isRightToLeft,
  ).map(run => (run[0].isRightToLeft ? run.reverse() : run));
  return (isMostlyRightToLeft(words) ? runs.reverse() : runs).flat();
}

/** A CJK character is one em wide, and other characters about half of that. */
function estimateWidthEm(token) {
  return CJK_PATTERN.test(token) ? 1 : token.length / 2;
}

/** CJK text has no spaces, so each character is a word that a mark can select. */
function splitCjkCharacters({ text, box }) {
  if (!CJK_PATTERN.test(text)) {
    return [{ text, box, separator: ' ' }];
  }
  const tokens = text.match(CJK_TOKEN_PATTERN);
  const emWidth = box.width / sumBy(tokens, estimateWidthEm);
  let x = box.x;
  return tokens.map((token, index) => {
    const tokenBox = { ...box, x, width: estimateWidthEm(token) * emWidth };
    x += tokenBox.width;
    return { text: token, box: tokenBox, separator: index === 0 ? ' ' : '' };
  });
}

/**
 * Converts a row of fragments to words { text, box, separator } in reading
 * order. `separator` is the text between the previous word and this one.
 */
export function buildWords(row) {
  const fragments = row.filter(
    (fragment, index) => !isOverprint(row[index - 1], fragment),
  );
  return sortLogically(joinTouchingFragments(fragments)).flatMap(
    splitCjkCharacters,
  );
}
