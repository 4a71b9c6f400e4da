import { createPdfPageRef } from '../../../src/services/storage/pageRefs';
import {
  createRepeatedQuestion,
  eraseInk,
  readAnswerText,
} from '../../../src/stores/questions/savedAnswers';
import { installFakeTimers } from '../../support/fakeTimers';
import { getInkPage, loadNoteList } from '../../support/launchStores';
import {
  getAnswers,
  getNotebook,
  launchQuestionSession,
  LONG_ANSWER,
  openDocumentPage,
  writeAnswer,
} from '../../support/questionSession';

installFakeTimers();

let session;
beforeEach(async () => {
  session = await launchQuestionSession();
});

function eraseFirstAnswer(notebookRef) {
  const [answerInk] = getAnswers(session, notebookRef);
  return eraseInk(session.stores, answerInk, { answers: [answerInk] });
}

test('the text of an answer is read across its pages', async () => {
  await writeAnswer(session, LONG_ANSWER);

  expect(await readAnswerText(session.stores, getAnswers(session)[1])).toBe(
    LONG_ANSWER,
  );
});

test('erasing an answer removes its continuation too', async () => {
  await writeAnswer(session, LONG_ANSWER);

  await eraseFirstAnswer();

  expect(getAnswers(session)).toEqual([]);
});

test('erasing an answer keeps its note', async () => {
  await writeAnswer(session, 'Paris.');

  await eraseFirstAnswer();

  expect(await loadNoteList(session, null)).toHaveLength(1);
});

test('asking again writes in the position of the earlier answer', async () => {
  await writeAnswer(session, 'Paris.');
  const [earlierAnswer] = getAnswers(session);

  await writeAnswer(
    session,
    'It is Paris.',
    createRepeatedQuestion(earlierAnswer),
  );

  expect(getAnswers(session)).toMatchObject([
    { text: 'It is Paris.', originY: earlierAnswer.originY },
  ]);
});

test('one undo restores an erased answer on all its pages', async () => {
  await writeAnswer(session, LONG_ANSWER);
  const segments = getAnswers(session);
  await eraseFirstAnswer();

  session.actions.undoChange(null);

  expect(getAnswers(session)).toEqual(segments);
});

test('one redo erases it again', async () => {
  await writeAnswer(session, LONG_ANSWER);
  await eraseFirstAnswer();
  session.actions.undoChange(null);

  session.actions.redoChange(null);

  expect(getAnswers(session)).toEqual([]);
});

test('erasing a numbered answer removes its marker from the PDF', async () => {
  const notebookRef = await openDocumentPage(session);
  await writeAnswer(session, 'A pigment.', {
    notebookRef,
    kind: 'passage',
    passageText: 'chlorophyll',
    markerBox: { x: 10, y: 10, width: 13, height: 13 },
  });

  await eraseFirstAnswer(notebookRef);

  const pdfPageRef = createPdfPageRef(notebookRef.documentId, notebookRef.page);
  expect(getInkPage(session, pdfPageRef)).toMatchObject({
    status: 'ready',
    answers: [],
  });
});

test('asking again reuses the pages of a long answer', async () => {
  await writeAnswer(session, LONG_ANSWER);
  const { pages } = getNotebook(session);

  await writeAnswer(
    session,
    LONG_ANSWER,
    createRepeatedQuestion(getAnswers(session)[0]),
  );

  expect(getNotebook(session).pages).toEqual(pages);
});

test('undo does not restore an erased answer over a newer one', async () => {
  await writeAnswer(session, 'Paris.');
  await eraseFirstAnswer();
  await writeAnswer(session, 'Madrid.');

  session.actions.undoChange(null);

  expect(getAnswers(session)).toMatchObject([{ text: 'Madrid.' }]);
});
