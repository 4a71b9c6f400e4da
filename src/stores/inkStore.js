import { createStore } from 'zustand/vanilla';
import { intersectsBox } from '../ink/geometry';
import { getAnswerBox } from '../ink/handwriting';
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
  getLastChange,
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

function isCoveredAnswer(item, answer) {
  return (
    'text' in item &&
    item.id !== answer.id &&
    getPageKey(item) === getPageKey(answer) &&
    intersectsBox(getAnswerBox(item), getAnswerBox(answer))
  );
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

  /** Applies the undoable change `op` with `fields`: { strokes, answers, changeId }. */
  function commitEntry(op, pageRef, fields) {
    const entry = { op, pageRef: getPageRef(pageRef), ...fields };
    applyChange(
      pageRef,
      page => applyEntry(page, entry),
      history => pushEntry(history, entry),
    );
  }

  /** Replays the last change of `entries`, and returns the { pageRef, op } of each of its entries. */
  function replayChange(entries, editPage, editHistory) {
    return getLastChange(entries).map(entry => {
      applyChange(entry.pageRef, page => editPage(page, entry), editHistory);
      return { pageRef: entry.pageRef, op: entry.op };
    });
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

    /** Consecutive calls with the same `changeId` are undone together. */
    eraseItems(pageRef, { strokeIds = [], answerIds = [], changeId }) {
      const ids = new Set([...strokeIds, ...answerIds]);
      const page = getPage(pageRef);
      const strokes = getPageStrokes(page).filter(({ id }) => ids.has(id));
      const answers = page.answers.filter(({ id }) => ids.has(id));
      if (strokes.length + answers.length > 0) {
        commitEntry('erase', pageRef, { strokes, answers, changeId });
      }
    },

    /** Inserts or replaces `answer`. It is not undoable, and undo no longer restores an answer under it. */
    saveAnswer(answer) {
      applyChange(
        getPageRef(answer),
        page => upsertAnswer(page, answer),
        history =>
          removeHistoryItems(history, item => isCoveredAnswer(item, answer)),
      );
    },

    /** Removes answers from the page and the history, so that undo cannot restore them. */
    removeAnswers(pageRef, answerIds) {
      applyChange(
        pageRef,
        page => removeItems(page, { answerIds }),
        history =>
          removeHistoryItems(history, ({ id }) => answerIds.includes(id)),
      );
    },

    /** Returns { pageRef, op } of the undone change, or null when there is none. */
    undoChange(documentId) {
      const { undoEntries } = selectHistory(get(), documentId);
      return replayChange(undoEntries, revertEntry, undoEntry).at(-1) ?? null;
    },

    redoChange(documentId) {
      const { redoEntries } = selectHistory(get(), documentId);
      return replayChange(redoEntries, applyEntry, redoEntry)[0] ?? null;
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
