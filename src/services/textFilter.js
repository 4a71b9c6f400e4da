import { memoizeByIdentity } from '../ink/memoizeByIdentity';
import { foldText } from './pdf/textSearch';

function normalizeForSearch(text) {
  // File names from iOS hold decomposed accents, which foldText does not remove.
  return foldText(text.normalize('NFC')).toLowerCase();
}

/**
 * Returns `filterItems(items, query)`, which keeps the immutable items whose
 * `getText(item)` contains every word of `query`, ignoring case and accents.
 */
export function createTextFilter(getText) {
  const getSearchText = memoizeByIdentity(item =>
    normalizeForSearch(getText(item)),
  );

  return function filterItems(items, query) {
    const words = normalizeForSearch(query).match(/\S+/g);
    if (!words) {
      return items;
    }
    return items.filter(item =>
      words.every(word => getSearchText(item).includes(word)),
    );
  };
}
