import { HOME_NOTEBOOK_REF } from '../../../src/services/storage/pageRefs';
import { HOME_PAGE_REF } from '../../builders/recordBuilder';
import { installFakeTimers } from '../../support/fakeTimers';
import {
  advanceClock,
  getAnswers,
  getQuestionState,
  launchQuestionSession,
  openDocumentPage,
  receiveAnswer,
  submitQuestion,
  writeAnswer,
  WRITING_DURATION_MS,
} from '../../support/questionSession';

installFakeTimers();

let session;
beforeEach(async () => {
  session = await launchQuestionSession();
});

describe('failures', () => {
  test('a failure before the first text is reported with its code', async () => {
    await submitQuestion(session);

    session.responder.failAnswer('assistant-unavailable');
    await advanceClock();

    expect(getQuestionState(session).failure.code).toBe(
      'assistant-unavailable',
    );
  });

  test('a failure does not block the next question', async () => {
    await submitQuestion(session);
    session.responder.failAnswer('timeout');

    await writeAnswer(session, 'Paris.');

    expect(getAnswers(session)).toMatchObject([{ text: 'Paris.' }]);
  });

  test('a failure during streaming keeps the text so far', async () => {
    await submitQuestion(session);
    session.responder.sendText('The capital');

    session.responder.failAnswer('model-failed');
    await advanceClock();

    expect(getAnswers(session)).toMatchObject([
      { text: 'The capital', state: 'failed' },
    ]);
  });

  test('retrying replaces the partial answer', async () => {
    await submitQuestion(session);
    session.responder.sendText('The capital');
    session.responder.failAnswer('model-failed');
    await advanceClock(WRITING_DURATION_MS);

    await writeAnswer(
      session,
      'Paris.',
      getQuestionState(session).failure.question,
    );

    expect(getAnswers(session)).toMatchObject([
      { text: 'Paris.', state: 'done' },
    ]);
  });
});

describe('deletion', () => {
  test('a late answer is not saved for a deleted document', async () => {
    const notebookRef = await openDocumentPage(session);
    await submitQuestion(session, { notebookRef });
    await session.actions.deleteDocument(notebookRef.documentId);

    session.responder.completeAnswer('Paris.');
    await advanceClock(WRITING_DURATION_MS);

    const storedKeys = await session.services.keyValueStore.getAllKeys();
    expect(
      storedKeys.filter(key => key.includes(notebookRef.documentId)),
    ).toEqual([]);
  });

  test('deleting a document aborts the answer that is streaming into it', async () => {
    const notebookRef = await openDocumentPage(session);
    await submitQuestion(session, { notebookRef });
    session.responder.sendText('The capital');

    await session.actions.deleteDocument(notebookRef.documentId);

    expect(session.responder.isAborted()).toBe(true);
  });

  test('an answer that is erased while it streams stays erased', async () => {
    await submitQuestion(session);
    session.responder.sendText('The capital');

    session.actions.eraseItems(HOME_PAGE_REF, {
      answerIds: [getAnswers(session)[0].id],
    });
    session.responder.sendText('The capital is Paris.');

    expect(getAnswers(session)).toEqual([]);
  });

  test('deleting the page ends its answer', async () => {
    await receiveAnswer(session, 'The capital of France is Paris.');

    await session.actions.deletePage(HOME_NOTEBOOK_REF, 0);
    await advanceClock();

    expect(getQuestionState(session)).toMatchObject({
      activeQuestion: null,
      discardedAnswerCount: 1,
    });
  });
});
