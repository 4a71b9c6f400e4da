/** Returns the set of the whitespace-separated words in `wordList`. */
export function createWordSet(wordList) {
  return new Set(wordList.trim().split(/\s+/));
}

/** Returns the lowercase alphanumeric runs of `text`, without diacritics. */
export function splitWords(text) {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins `items` as in "a, b and c". */
export function formatList(items, conjunction = 'and') {
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`
    : items.join('');
}

/** Applies each [pattern, replacement] of `replacements` to `text`, in order. */
export function applyReplacements(text, replacements) {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Returns a Map from each distinct item of `items` to its number of occurrences. */
export function countOccurrences(items) {
  const counts = new Map();
  for (const item of items) {
    counts.set(item, (counts.get(item) ?? 0) + 1);
  }
  return counts;
}
