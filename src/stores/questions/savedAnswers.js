// Operations on a whole answer, given any one of its segments.
import { getPageRef } from '../../services/storage/pageRefs';
import { selectInkPage } from '../inkStore';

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

/** Removes the answer's ink for good. */
export function removeAnswer(stores, answerInk) {
  for (const { pageRef, answerIds } of listAnswerPages(answerInk)) {
    stores.ink.getState().removeAnswers(pageRef, answerIds);
  }
}

/** Removes the answer's ink as the eraser would, so that undo restores it. */
export async function eraseAnswer(stores, answerInk) {
  const { loadPage, eraseItems } = stores.ink.getState();
  for (const { pageRef, answerIds } of listAnswerPages(answerInk)) {
    await loadPage(pageRef);
    eraseItems(pageRef, { answerIds });
  }
}

export async function readAnswerText(stores, answerInk) {
  const segments = [];
  for (const { pageRef, answerIds } of listAnswerPages(answerInk)) {
    await stores.ink.getState().loadPage(pageRef);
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
