// A history is { undoEntries, redoEntries }, with the most recent entry last.
// An entry is { op: 'add' | 'erase', pageRef, strokes, answers }. A change that spans
// pages has one entry for each, and they share a `changeId`.

/** Older entries are discarded. */
const MAX_ENTRY_COUNT = 100;

export const EMPTY_HISTORY = { undoEntries: [], redoEntries: [] };

export function pushEntry({ undoEntries }, entry) {
  return {
    undoEntries: [...undoEntries, entry].slice(-MAX_ENTRY_COUNT),
    redoEntries: [],
  };
}

/** Returns the entries of the last change in `entries`, last first. */
export function getLastChange(entries) {
  const changeId = entries.at(-1)?.changeId;
  const startIndex = changeId
    ? entries.findLastIndex(entry => entry.changeId !== changeId) + 1
    : -1;
  return entries.slice(startIndex).reverse();
}

export function undoEntry({ undoEntries, redoEntries }) {
  return {
    undoEntries: undoEntries.slice(0, -1),
    redoEntries: [...redoEntries, undoEntries.at(-1)],
  };
}

export function redoEntry({ undoEntries, redoEntries }) {
  return {
    undoEntries: [...undoEntries, redoEntries.at(-1)],
    redoEntries: redoEntries.slice(0, -1),
  };
}

/** Removes each stroke or answer for which `isRemoved(item)` is true, and entries left empty. */
export function removeHistoryItems({ undoEntries, redoEntries }, isRemoved) {
  function filterEntries(entries) {
    return entries
      .map(entry => ({
        ...entry,
        strokes: entry.strokes.filter(stroke => !isRemoved(stroke)),
        answers: entry.answers.filter(answer => !isRemoved(answer)),
      }))
      .filter(({ strokes, answers }) => strokes.length + answers.length > 0);
  }
  return {
    undoEntries: filterEntries(undoEntries),
    redoEntries: filterEntries(redoEntries),
  };
}
