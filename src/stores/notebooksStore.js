import { createStore } from 'zustand/vanilla';
import {
  NEW_NOTEBOOK,
  readNotebook,
  writeNotebook,
} from '../services/storage/notebookStorage';
import {
  createTabletPageRef,
  getNotebookKey,
  getPageKey,
} from '../services/storage/pageRefs';
import { createLoadDeduplicator } from './loadDeduplicator';

const LOADING_NOTEBOOK = { ...NEW_NOTEBOOK, status: 'loading' };
const FAILED_NOTEBOOK = { ...NEW_NOTEBOOK, status: 'failed' };

/** Returns { status, pages: [{ index, size }], currentIndex }, with at least one page. */
export function selectNotebook(state, notebookRef) {
  return state.notebooks[getNotebookKey(notebookRef)] ?? LOADING_NOTEBOOK;
}

/** Returns the zero-based position of the page `pageIndex`, or -1 once it is deleted. */
export function findPagePosition({ pages }, pageIndex) {
  return pages.findIndex(({ index }) => index === pageIndex);
}

/** Inserts after the page `afterIndex`, or at the end when there is no such page. */
function insertPage(notebook, size, afterIndex) {
  const position = findPagePosition(notebook, afterIndex);
  const pages = [...notebook.pages];
  pages.splice(position === -1 ? pages.length : position + 1, 0, {
    index: notebook.nextIndex,
    size,
  });
  return { ...notebook, pages, nextIndex: notebook.nextIndex + 1 };
}

/** The only page is replaced by a blank one; the current page, by its successor. */
function removePage(notebook, pageIndex) {
  if (notebook.pages.length === 1) {
    return removePage(insertPage(notebook, null, pageIndex), pageIndex);
  }
  const pages = notebook.pages.filter(({ index }) => index !== pageIndex);
  const successor =
    pages[findPagePosition(notebook, pageIndex)] ?? pages.at(-1);
  const currentIndex =
    notebook.currentIndex === pageIndex
      ? successor.index
      : notebook.currentIndex;
  return { ...notebook, pages, currentIndex };
}

/** A notebook can be changed only once its status is 'ready'. */
export function createNotebooksStore(database, stores) {
  const deduplicateLoad = createLoadDeduplicator();
  const store = createStore(() => ({
    notebooks: {},
    loadNotebook,
    addPage,
    setPageSize,
    showPage,
    deletePage,
  }));

  function getNotebook(notebookRef) {
    return selectNotebook(store.getState(), notebookRef);
  }

  function hasPage(notebookRef, pageIndex) {
    const notebook = getNotebook(notebookRef);
    return (
      notebook.status === 'ready' &&
      findPagePosition(notebook, pageIndex) !== -1
    );
  }

  function setNotebook(notebookRef, notebook) {
    store.setState(({ notebooks }) => ({
      notebooks: { ...notebooks, [getNotebookKey(notebookRef)]: notebook },
    }));
  }

  function saveNotebook(notebookRef, notebook) {
    writeNotebook(database, notebookRef, notebook);
    setNotebook(notebookRef, notebook);
  }

  /** Never rejects: the notebook's status becomes 'ready' or 'failed'. */
  async function loadNotebook(notebookRef) {
    if (getNotebook(notebookRef).status === 'ready') {
      return;
    }
    await deduplicateLoad(getNotebookKey(notebookRef), async () => {
      try {
        const notebook = await readNotebook(database, notebookRef);
        setNotebook(notebookRef, { ...notebook, status: 'ready' });
      } catch {
        setNotebook(notebookRef, FAILED_NOTEBOOK);
      }
    });
  }

  /** Returns the new page's index, or null before 'ready'. The current page stays. */
  function addPage(notebookRef, size, afterIndex) {
    const notebook = getNotebook(notebookRef);
    if (notebook.status !== 'ready') {
      return null;
    }
    saveNotebook(notebookRef, insertPage(notebook, size ?? null, afterIndex));
    return notebook.nextIndex;
  }

  function setPageSize(notebookRef, pageIndex, size) {
    if (hasPage(notebookRef, pageIndex)) {
      const notebook = getNotebook(notebookRef);
      const pages = notebook.pages.map(page =>
        page.index === pageIndex ? { ...page, size } : page,
      );
      saveNotebook(notebookRef, { ...notebook, pages });
    }
  }

  /** A deleted `pageIndex` is ignored. */
  function showPage(notebookRef, pageIndex) {
    const notebook = getNotebook(notebookRef);
    if (
      hasPage(notebookRef, pageIndex) &&
      notebook.currentIndex !== pageIndex
    ) {
      saveNotebook(notebookRef, { ...notebook, currentIndex: pageIndex });
    }
  }

  /** Removes the page with its ink and undo entries. Its notes remain. */
  async function deletePage(notebookRef, pageIndex) {
    if (hasPage(notebookRef, pageIndex)) {
      const pageKey = getPageKey(createTabletPageRef(notebookRef, pageIndex));
      saveNotebook(
        notebookRef,
        removePage(getNotebook(notebookRef), pageIndex),
      );
      const deletion = database.deleteKeyTree(pageKey);
      stores.ink.getState().unloadPages(pageKey);
      await deletion;
    }
  }

  return store;
}
