// Operations on a whole answer, given any one of its segments.
import { v4 as createId } from 'uuid';
import {
  createPdfPageRef,
  createTabletPageRef,
  getPageRef,
} from '../../services/storage/pageRefs';
import { selectInkPage } from '../inkStore';
import { selectNotebook } from '../notebooksStore';

/** Returns the { pageRef, answerIds } of each page that holds a part of the answer. */
function listAnswerPages(answerInk) {
  const segmentRefs = answerInk.segmentRefs ?? [answerInk];
  const pageIndexes = new Set(segmentRefs.map(ref => ref.tabletPageIndex));
  return [...pageIndexes].map(tabletPageIndex => ({
    pageRef: { ...getPageRef(answerInk), tabletPageIndex },
    answerIds: segmentRefs
      .filter(ref => ref.tabletPageIndex === tabletPageIndex)
      .map(({ id }) => id),
  }));
}

/** Removes the answer's ink permanently. */
export function removeAnswer(stores, answerInk) {
  for (const { pageRef, answerIds } of listAnswerPages(answerInk)) {
    stores.ink.getState().removeAnswers(pageRef, answerIds);
  }
}

export function loadAnswerPages(stores, answerInk) {
  const { loadPage } = stores.ink.getState();
  return Promise.all(
    listAnswerPages(answerInk).map(({ pageRef }) => loadPage(pageRef)),
  );
}

/** Returns the { pageRef, answerIds } of the numbered marker that points to the answer, in a list. */
async function listMarkerPages(stores, { documentId, page, noteId, caption }) {
  if (!caption?.question.markerNumber) {
    return [];
  }
  const pageRef = createPdfPageRef(documentId, page);
  await stores.ink.getState().loadPage(pageRef);
  const answerIds = selectInkPage(stores.ink.getState(), pageRef)
    .answers.filter(marker => marker.noteId === noteId)
    .map(({ id }) => id);
  return [{ pageRef, answerIds }];
}

/** Returns the index of the tablet page on which the answer of `marker` starts, or null once that is deleted. */
export async function findAnswerPageIndex(stores, marker) {
  await stores.notebooks.getState().loadNotebook(marker);
  const { pages } = selectNotebook(stores.notebooks.getState(), marker);
  for (const { index } of pages) {
    const pageRef = createTabletPageRef(marker, index);
    await stores.ink.getState().loadPage(pageRef);
    const { answers } = selectInkPage(stores.ink.getState(), pageRef);
    if (answers.some(({ noteId }) => noteId === marker.noteId)) {
      return index;
    }
  }
  return null;
}

/** Erases strokes and `answers` of a page at once, then the rest of those answers, as one undoable change. */
export async function eraseInk(stores, pageRef, { strokeIds, answers }) {
  const { eraseItems } = stores.ink.getState();
  const changeId = createId();
  eraseItems(pageRef, {
    strokeIds,
    answerIds: answers.map(({ id }) => id),
    changeId,
  });
  for (const answerInk of answers) {
    await loadAnswerPages(stores, answerInk);
    const markerPages = await listMarkerPages(stores, answerInk);
    for (const part of [...listAnswerPages(answerInk), ...markerPages]) {
      eraseItems(part.pageRef, { answerIds: part.answerIds, changeId });
    }
  }
}

export async function readAnswerText(stores, answerInk) {
  const segments = [];
  await loadAnswerPages(stores, answerInk);
  for (const { pageRef, answerIds } of listAnswerPages(answerInk)) {
    const { answers } = selectInkPage(stores.ink.getState(), pageRef);
    segments.push(...answers.filter(({ id }) => answerIds.includes(id)));
  }
  return segments
    .sort((a, b) => a.textOffset - b.textOffset)
    .map(({ text }) => text)
    .join('');
}

/** Returns the question that asks for the answer again, and writes in its place. */
export function createRepeatedQuestion(answerInk) {
  const { documentId, page, caption } = answerInk;
  return {
    ...caption.question,
    notebookRef: { documentId, page },
    pageRef: getPageRef(answerInk),
    replacedInk: answerInk,
  };
}
