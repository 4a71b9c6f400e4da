/** A cut at a sentence or clause must keep this fraction of the allowed length. */
const MIN_KEPT_FRACTION = 0.3;

/** Matches through the last sentence end. An initial or "e.g." is not one. */
const SENTENCES_PATTERN = /^[^]*[^\s.]{2}[.!?]["”)]?(?=\s)/;

/** Cut positions from best to worst, and the text that closes each. */
const CUTS = [
  { pattern: SENTENCES_PATTERN, suffix: '' },
  { pattern: /^[^]*\S(?=; )/, suffix: '.' },
  {
    pattern: /^[^]*[^\s,:](?=[,:] | [(–—]| (?:which|because|but|until) )/,
    suffix: '…',
  },
  { pattern: /^[^]*[^\s,:](?=[,:]?\s)/, suffix: '…' },
];

/** Returns the leading complete sentences of `text`, or '' when it has none. */
export function getCompleteSentences(text) {
  return `${text} `.match(SENTENCES_PATTERN)?.[0] ?? '';
}

/** Shortens `text` to `maxLength`, at the end of a sentence, clause or word. */
export function fitText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  const head = text.slice(0, maxLength);
  for (const { pattern, suffix } of CUTS) {
    const keptText = head.match(pattern)?.[0];
    if (keptText?.length >= MIN_KEPT_FRACTION * maxLength) {
      return keptText + suffix;
    }
  }
  // The text has no spaces. Do not leave half of a surrogate pair.
  return `${head.slice(0, -1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Appends to `text` each of `additions` that fits whole. A `text` that is too long is cut. */
export function appendFittingTexts(text, additions, maxLength) {
  const fullText = additions.reduce(
    (result, addition) =>
      result.length + addition.length <= maxLength ? result + addition : result,
    text,
  );
  return fitText(fullText, maxLength);
}
