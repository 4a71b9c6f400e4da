// Drives the questions store on fake timers, without rendering.
import { createPageSize } from '../../src/ink/tabletPageSize';
import {
  createTabletPageRef,
  HOME_NOTEBOOK_REF,
} from '../../src/services/storage/pageRefs';
import { selectNotebook } from '../../src/stores/notebooksStore';
import { createManualResponder } from '../fakes/createManualResponder';
import { getInkPage, importFile, launchStores } from './launchStores';

/** A phone's page. Its answer area has 16 lines, from y = 128 to y = 640. */
export const PAGE_SIZE = createPageSize(
  { width: 390, height: 844 },
  { top: 101, right: 0, bottom: 150, left: 0 },
);

/** About 21 lines of the page. */
export const LONG_ANSWER = 'Mitochondria make energy. '.repeat(21).trim();

/** Longer than it takes to write any answer. */
export const WRITING_DURATION_MS = 60000;

export function advanceClock(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export async function launchQuestionSession() {
  const responder = createManualResponder();
  const session = await launchStores({ responder });
  session.actions.setBlankPageSize(null, PAGE_SIZE);
  await session.actions.loadNotebook(HOME_NOTEBOOK_REF);
  await session.actions.loadPage(createTabletPageRef(HOME_NOTEBOOK_REF, 0));
  return { ...session, responder };
}

/** Imports a document, and returns the notebookRef of its page 7. */
export async function openDocumentPage(session) {
  const { id } = await importFile(session);
  session.actions.setBlankPageSize(id, PAGE_SIZE);
  return { documentId: id, page: 7 };
}

/** Resolves when the responder has the request, or when the question is queued. */
export async function submitQuestion({ actions }, fields) {
  actions.askQuestion({
    notebookRef: HOME_NOTEBOOK_REF,
    kind: 'question',
    questionText: 'capital of France',
    ...fields,
  });
  await advanceClock();
}

/** Asks, and resolves when the whole of `answerText` has arrived but none is written. */
export async function receiveAnswer(session, answerText, fields) {
  await submitQuestion(session, fields);
  session.responder.completeAnswer(answerText);
  await advanceClock();
}

export async function writeAnswer(session, answerText, fields) {
  await receiveAnswer(session, answerText, fields);
  await advanceClock(WRITING_DURATION_MS);
}

export function getQuestionState({ stores }) {
  return stores.questions.getState();
}

export function getNotebook({ stores }, notebookRef = HOME_NOTEBOOK_REF) {
  return selectNotebook(stores.notebooks.getState(), notebookRef);
}

/** Returns the answers of every page of the notebook, in page order. */
export function getAnswers(session, notebookRef = HOME_NOTEBOOK_REF) {
  return getNotebook(session, notebookRef).pages.flatMap(
    ({ index }) =>
      getInkPage(session, createTabletPageRef(notebookRef, index)).answers,
  );
}
