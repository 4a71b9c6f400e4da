import { applyReplacements } from '../text/words';

const LINK_PATTERN = /!?\[([^\]\n]{0,80})\]\([^)\s]*\)/g;

/**
 * Each marker is removed on its own, without its partner, so that a word reads
 * the same before and after the rest of the answer arrives.
 */
const REPLACEMENTS = [
  // Reasoning, finished or not.
  [/<(think|thinking|thought)>[^]*?(?:<\/\1>|$)/g, ''],
  [/<\/think>|<\|[^<>\s]*\|>|<(?:end|start)_of_turn>/g, ''],
  [LINK_PATTERN, '$1'],
  // Code fences, horizontal rules, headings and block quotations.
  [/^ *(?:```.*|[-*_=|: ]{3,})$/gm, ''],
  [/^ *(?:#{1,6}|>)(?: +|$)/gm, ''],
  [/^ *[*+•](?= |$)/gm, '-'],
  // Emphasis, but not "2*3", "a * b" or "snake_case".
  [/(^|[\s("“])(?:\*{1,3}|_{1,2})(?=[^\s*_])/g, '$1'],
  [/([^\s*_])(?:\*{1,3}|_{1,2})(?=$|[\s.,;:!?)"”'’-])/g, '$1'],
  // Inline code and LaTeX delimiters.
  [/`|\$\$|\\[()[\]]/g, ''],
  // Emoji, which have no handwritten form.
  [/[\u{1f000}-\u{1faff}]|\ufe0f/gu, ''],
  [/[^\S\n]+/g, ' '],
  [/ ?\n\s*/g, '\n'],
];

/** The last word, which may still grow, and a link whose address has not arrived. */
const UNSETTLED_TAIL_PATTERN = /(?:\S*\[[^\]\n]{0,80}(?:\]\S*)?|\S*)$/;

/** Last words that are only markers: what follows decides whether they are Markdown. */
const TRAILING_MARKERS_PATTERN = /(?:^|\s)[-*_=|:#>\s]*$/;

/** Converts a model's whole output to plain text. */
export function convertToPlainText(output) {
  return applyReplacements(output, REPLACEMENTS).trim();
}

/** Converts the part of a growing output that later tokens cannot change. */
export function convertSettledText(partialOutput) {
  // Chinese and Japanese have no spaces, so their punctuation also settles the text.
  const [, settledText = '', tail] = partialOutput.match(
    /^([^]*[。！？，、])?([^]*)$/,
  );
  const settledOutput =
    settledText +
    tail.replace(LINK_PATTERN, '$1').replace(UNSETTLED_TAIL_PATTERN, '');
  return convertToPlainText(settledOutput).replace(
    TRAILING_MARKERS_PATTERN,
    '',
  );
}
