import { applyReplacements, collapseWhitespace } from './words';

const REPLACEMENTS = [
  [/[‘’`]/g, "'"],
  [/[“”"]/g, ''],
  // An exclamation mark after a number is a factorial, not punctuation.
  [/(?:[\s?.,:=]|(?<![\d)]\s?)!){1,20}$/, ''],
  [/\b(what|who|where|when|how)'?s\b/g, '$1 is'],
  [/^(?:(?:hi|hello|hey|ok|okay|so),? )(?=wh|how|can|could|please)/, ''],
  [/\bww ?(1|2|ii?)\b/, 'world war $1'],
  [/^please,? |,? please$/g, ''],
  [/^(?:can|could|would|will) you (?:please )?/, ''],
  [
    /^(?:tell me|do you know|i (?:need|want|would like) to know) (?!about|an? )/,
    '',
  ],
];

/** Lowercases a question and removes its politeness and final punctuation. */
export function normalizeQuestion(questionText) {
  return applyReplacements(
    collapseWhitespace(questionText).toLowerCase(),
    REPLACEMENTS,
  );
}
