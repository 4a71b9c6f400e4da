import { createStore } from 'zustand/vanilla';
import { readDocumentInk } from '../services/storage/documentInk';
import {
  getDocumentKey,
  getPageKey,
  getPageRef,
  isKeyInTree,
} from '../services/storage/pageRefs';
import { createStroke, getPageStrokes } from '../services/storage/strokeChunks';
import { createInkPageCache, LOADING_PAGE } from './inkPageCache';
import {
  applyEntry,
  removeItems,
  revertEntry,
  upsertAnswer,
} from './inkPageEdits';
import { searchStrokes } from './strokeIndex';
import {
  EMPTY_HISTORY,
  pushEntry,
  redoEntry,
  removeHistoryItems,
  undoEntry,
} from './undoHistory';

export { getPageStrokes };

/** Returns { status, strokeChunks: [{ index, strokes }], answers }. */
export function selectInkPage(state, pageRef) {
  return state.pages[getPageKey(pageRef)] ?? LOADING_PAGE;
}

function selectHistory(state, documentId) {
  return state.histories[getDocumentKey(documentId)] ?? EMPTY_HISTORY;
}

export function selectCanUndo(state, documentId) {
  return selectHistory(state, documentId).undoEntries.length > 0;
}

export function selectCanRedo(state, documentId) {
  return selectHistory(state, documentId).redoEntries.length > 0;
}

/** Strokes and answers by page, with one undo history for each document. */
export function createInkStore(database, stores) {
  const cache = createInkPageCache(database, {
    onPagesChange: pages => store.setState({ pages }),
    onSaveResult: stores.storageStatus.getState().reportSaveResult,
  });

  function getPage(pageRef) {
    return selectInkPage(store.getState(), pageRef);
  }

  /** Edits a page and its document's history, unless the page was deleted. */
  function applyChange(pageRef, editPage, editHistory = history => history) {
    if (database.isDeleted(getPageKey(pageRef))) {
      return;
    }
    const { documentId } = pageRef;
    store.setState(state => ({
      histories: {
        ...state.histories,
        [getDocumentKey(documentId)]: editHistory(
          selectHistory(state, documentId),
        ),
      },
    }));
    cache.editPage(pageRef, editPage);
  }

  /** Removes items from the page and the history, so that undo cannot restore them. */
  function discardItems(pageRef, itemIds) {
    const ids = new Set(Object.values(itemIds).flat());
    applyChange(
      pageRef,
      page => removeItems(page, itemIds),
      history => removeHistoryItems(history, ({ id }) => ids.has(id)),
    );
  }

  /** Applies the undoable change `op` to `items`, { strokes, answers }. */
  function commitEntry(op, pageRef, items) {
    const entry = { op, pageRef: getPageRef(pageRef), ...items };
    applyChange(
      pageRef,
      page => applyEntry(page, entry),
      history => pushEntry(history, entry),
    );
  }

  function replayEntry(entry, editPage, editHistory) {
    if (!entry) {
      return null;
    }
    applyChange(entry.pageRef, page => editPage(page, entry), editHistory);
    return { pageRef: entry.pageRef, op: entry.op };
  }

  const store = createStore((set, get) => ({
    pages: {},
    histories: {},
    loadPage: cache.loadPage,
    retainPage: cache.retainPage,
    loadChangedPages: cache.loadChangedPages,

    /** Returns the Stroke, or null when `drawing` has no valid point. */
    addStroke(pageRef, drawing) {
      const stroke = createStroke(pageRef, drawing);
      if (stroke) {
        commitEntry('add', pageRef, { strokes: [stroke], answers: [] });
      }
      return stroke;
    },

    /** Adds dictated text as one undoable change. */
    addAnswers(pageRef, answers) {
      commitEntry('add', pageRef, { strokes: [], answers });
    },

    eraseItems(pageRef, { strokeIds = [], answerIds = [] }) {
      const ids = new Set([...strokeIds, ...answerIds]);
      const page = getPage(pageRef);
      const strokes = getPageStrokes(page).filter(({ id }) => ids.has(id));
      const answers = page.answers.filter(({ id }) => ids.has(id));
      if (strokes.length + answers.length > 0) {
        commitEntry('erase', pageRef, { strokes, answers });
      }
    },

    consumeStrokes(pageRef, strokeIds) {
      discardItems(pageRef, { strokeIds });
    },

    /** Inserts or replaces `answer`. It is not undoable. */
    saveAnswer(answer) {
      applyChange(getPageRef(answer), page => upsertAnswer(page, answer));
    },

    removeAnswers(pageRef, answerIds) {
      discardItems(pageRef, { answerIds });
    },

    /** Returns { pageRef, op } of the undone change, or null when there is none. */
    undoChange(documentId) {
      const entry = selectHistory(get(), documentId).undoEntries.at(-1);
      return replayEntry(entry, revertEntry, undoEntry);
    },

    redoChange(documentId) {
      const entry = selectHistory(get(), documentId).redoEntries.at(-1);
      return replayEntry(entry, applyEntry, redoEntry);
    },

    findStrokesInBox(pageRef, box) {
      return searchStrokes(getPage(pageRef).strokeChunks, box);
    },

    async readDocumentInk(documentId) {
      await cache.loadChangedPages();
      return readDocumentInk(database, documentId);
    },

    /** Drops the deleted pages at or under `parentKey`, with their undo entries. */
    unloadPages(parentKey) {
      const histories = Object.entries(get().histories).map(
        ([key, history]) => [
          key,
          removeHistoryItems(history, item =>
            isKeyInTree(getPageKey(item), parentKey),
          ),
        ],
      );
      set({ histories: Object.fromEntries(histories) });
      cache.unloadPages(parentKey);
    },
  }));

  return store;
}
