// Each command makes the same change in `run.session`, the real stores, and in `run.model`.
import { createPageSize } from '../../../src/ink/tabletPageSize';
import {
  createPdfPageRef,
  HOME_NOTEBOOK_REF,
} from '../../../src/services/storage/pageRefs';
import { addStrokes, HOME_PAGE_REF } from '../../builders/recordBuilder';
import {
  launchStores,
  loadInkPage,
  loadStrokes,
} from '../../support/launchStores';
import {
  commitChange,
  discardItems,
  getCurrentInk,
  moveLastEntry,
  removePages,
} from './storageModel';

/** Tall enough that no answer continues on an added page. */
const PAGE_SIZE = createPageSize(
  { width: 390, height: 10000 },
  { top: 0, right: 0, bottom: 0, left: 0 },
);

/** Covers the dissolve and the writing of the answer. */
const ANSWER_DURATION_MS = 1500;

/** More than the ink store keeps in memory. */
const EVICTING_PAGE_COUNT = 30;

async function showPage({ session, model }, pageRef) {
  model.currentPageRef = pageRef;
  await session.actions.loadNotebook(pageRef);
  await session.actions.loadPage(pageRef);
}

export const COMMANDS = {
  drawStroke({ session, model }) {
    const pageRef = model.currentPageRef;
    const [{ id }] = addStrokes(session, pageRef, 1);
    commitChange(model, { id, type: 'stroke', pageRef });
  },

  eraseItem({ session, model }, choice) {
    const ink = getCurrentInk(model);
    const item = ink[choice % ink.length];
    if (item) {
      session.actions.eraseItems(item.pageRef, {
        [`${item.type}Ids`]: [item.id],
      });
      commitChange(model, item);
    }
  },

  undoChange({ session, model }) {
    session.actions.undoChange(model.currentPageRef.documentId);
    moveLastEntry(model, model.undoEntries, model.redoEntries);
  },

  redoChange({ session, model }) {
    session.actions.redoChange(model.currentPageRef.documentId);
    moveLastEntry(model, model.redoEntries, model.undoEntries);
  },

  /** Asks with the last two strokes of a tablet page. */
  async askQuestion({ session, model, recordState }) {
    const pageRef = model.currentPageRef;
    const strokes = (await loadStrokes(session, pageRef)).slice(-2);
    if (pageRef.surface === 'pdf' || strokes.length === 0) {
      return;
    }
    session.actions.setBlankPageSize(pageRef.documentId, PAGE_SIZE);
    session.actions.askQuestion({
      notebookRef: pageRef,
      pageRef,
      strokes,
      kind: 'question',
      questionText: 'capital of France',
    });
    await jest.advanceTimersByTimeAsync(0);

    const answer = (await loadInkPage(session, pageRef)).answers.at(-1);
    commitChange(
      model,
      ...model.items.filter(item => strokes.some(({ id }) => id === item.id)),
    );
    model.items.push(
      { id: answer.id, type: 'answer', pageRef },
      { id: answer.noteId, type: 'note', pageRef },
    );
    recordState();
    await jest.advanceTimersByTimeAsync(ANSWER_DURATION_MS);
  },

  turnPage(run, choice) {
    const { pageRefs } = run.model;
    return showPage(run, pageRefs[choice % pageRefs.length]);
  },

  async evictPages(run) {
    for (let page = 1; page <= EVICTING_PAGE_COUNT; page++) {
      await run.session.actions.loadPage(createPdfPageRef('unmarked', page));
    }
    await showPage(run, run.model.currentPageRef);
  },

  /** Deletes the current document or, on the Tablet, the current page unless it is the first. */
  async deletePageOrDocument(run) {
    const { session, model } = run;
    const { currentPageRef } = model;
    const { documentId, tabletPageIndex } = currentPageRef;
    if (documentId !== null) {
      await session.actions.deleteDocument(documentId);
      discardItems(model, ({ pageRef }) => pageRef.documentId === documentId);
      removePages(model, pageRef => pageRef.documentId === documentId);
    } else if (currentPageRef !== HOME_PAGE_REF) {
      await session.actions.deletePage(HOME_NOTEBOOK_REF, tabletPageIndex);
      discardItems(
        model,
        ({ type, pageRef }) => type !== 'note' && pageRef === currentPageRef,
      );
      removePages(model, pageRef => pageRef === currentPageRef);
    }
    await showPage(run, HOME_PAGE_REF);
  },

  async restartApp(run) {
    await run.session.stores.flushWrites();
    run.session = await launchStores(run.session.services);
    Object.assign(run.model, { undoEntries: [], redoEntries: [] });
    await showPage(run, run.model.currentPageRef);
  },
};
