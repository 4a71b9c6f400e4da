// A notebook is { pages: [{ index, size }], currentIndex, nextIndex }.
import { getNotebookKey, parsePageRefs } from './pageRefs';
import { assertFieldTypes } from './recordFields';
import { UNREADABLE } from './valueReader';

export const NEW_NOTEBOOK = {
  pages: [{ index: 0, size: null }],
  currentIndex: 0,
  nextIndex: 1,
};

function getValueKey(notebookRef) {
  return `${getNotebookKey(notebookRef)}/notebook`;
}

function decodeNotebook(notebook) {
  const { pages, currentIndex } = notebook;
  assertFieldTypes(notebook, { nextIndex: 'number' });
  pages.forEach(page =>
    assertFieldTypes(page, { index: 'number', size: 'object' }),
  );
  if (!pages.some(({ index }) => index === currentIndex)) {
    throw new RangeError(`currentIndex ${currentIndex} names no page`);
  }
  return notebook;
}

/** Lists the pages that hold ink, in order of creation. Their sizes are unknown. */
async function rebuildNotebook(database, notebookRef) {
  const keys = await database.listKeys(getNotebookKey(notebookRef));
  const indexes = parsePageRefs(keys)
    .filter(({ surface }) => surface === 'tablet')
    .map(({ tabletPageIndex }) => tabletPageIndex)
    .sort((a, b) => a - b);
  if (indexes.length === 0) {
    return NEW_NOTEBOOK;
  }
  return {
    pages: indexes.map(index => ({ index, size: null })),
    currentIndex: indexes.at(-1),
    nextIndex: indexes.at(-1) + 1,
  };
}

export async function readNotebook(database, notebookRef) {
  const notebook = await database.readValue(
    getValueKey(notebookRef),
    decodeNotebook,
  );
  return notebook === UNREADABLE
    ? rebuildNotebook(database, notebookRef)
    : (notebook ?? NEW_NOTEBOOK);
}

export function writeNotebook(database, notebookRef, notebook) {
  const { pages, currentIndex, nextIndex } = notebook;
  database.writeValue(getValueKey(notebookRef), {
    pages,
    currentIndex,
    nextIndex,
  });
}
