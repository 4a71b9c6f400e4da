import { HOME_NOTEBOOK_REF } from '../../../src/services/storage/pageRefs';
import { HOME_PAGE_REF } from '../../builders/recordBuilder';
import { installFakeTimers } from '../../support/fakeTimers';
import {
  loadInkPage,
  loadNoteList,
  relaunchAfterCrash,
} from '../../support/launchStores';
import {
  advanceClock,
  getAnswers,
  launchQuestionSession,
  openDocumentPage,
  receiveAnswer,
  submitQuestion,
  writeAnswer,
} from '../../support/questionSession';

installFakeTimers();

let session;
beforeEach(async () => {
  session = await launchQuestionSession();
});

describe('saving', () => {
  test('nothing is saved before the first text', async () => {
    await submitQuestion(session);

    expect(getAnswers(session)).toEqual([]);
    expect(await loadNoteList(session, null)).toEqual([]);
  });

  test('an answer is saved as a general note', async () => {
    await writeAnswer(session, 'Paris.');

    expect(await loadNoteList(session, null)).toMatchObject([
      {
        documentId: null,
        kind: 'question',
        questionText: 'capital of France',
        answerText: 'Paris.',
        tool: 'general',
      },
    ]);
  });

  test('an answer that was being animated at a crash opens whole', async () => {
    await receiveAnswer(
      session,
      'The capital of France is Paris, on the Seine.',
    );
    await advanceClock(1000);

    const { answers } = await loadInkPage(
      await relaunchAfterCrash(session),
      HOME_PAGE_REF,
    );

    expect(answers).toMatchObject([
      { text: 'The capital of France is Paris, on the Seine.', state: 'done' },
    ]);
  });

  test('an answer that was still streaming at a crash opens as failed', async () => {
    await submitQuestion(session);
    session.responder.sendText('The capital');
    await advanceClock(1000);

    const { answers } = await loadInkPage(
      await relaunchAfterCrash(session),
      HOME_PAGE_REF,
    );

    expect(answers).toMatchObject([{ text: 'The capital', state: 'failed' }]);
  });
});

describe('requests', () => {
  test.each([
    ['question', 600],
    ['summary', 1200],
  ])('a %s is limited to %i characters', async (kind, maxLength) => {
    await submitQuestion(session, { kind });

    expect(session.responder.requests).toMatchObject([{ kind, maxLength }]);
  });

  test('a request carries the text of the page', async () => {
    await submitQuestion(session, {
      getPageText: async () => 'Leaves are green.',
    });

    expect(session.responder.requests[0].pageText).toBe('Leaves are green.');
  });

  test('a follow-up carries the earlier turn', async () => {
    await writeAnswer(session, 'Paris.');

    await submitQuestion(session, { questionText: 'and of Spain?' });

    expect(session.responder.requests[1].history).toEqual([
      { questionText: 'capital of France', answerText: 'Paris.' },
    ]);
  });

  test('a question in a document carries no turn from the Tablet', async () => {
    await writeAnswer(session, 'Paris.');

    await submitQuestion(session, {
      notebookRef: await openDocumentPage(session),
    });

    expect(session.responder.requests[1].history).toEqual([]);
  });

  test('a second question waits until the first answer is written', async () => {
    await receiveAnswer(session, 'x'.repeat(25));
    await submitQuestion(session);

    await advanceClock(900);
    expect(session.responder.requests).toHaveLength(1);
    await advanceClock(200);
    expect(session.responder.requests).toHaveLength(2);
  });
});

describe('dictation', () => {
  test('a spoken question gives way to its answer', async () => {
    await writeAnswer(session, 'Paris.', { kind: 'voice' });

    expect(getAnswers(session)).toMatchObject([
      { role: 'answer', text: 'Paris.' },
    ]);
  });

  test('a spoken question without an answer stays on the page', async () => {
    await submitQuestion(session, { kind: 'voice' });

    session.responder.failAnswer('assistant-unavailable');
    await advanceClock();

    expect(getAnswers(session)).toMatchObject([
      { role: 'dictation', noteId: null, text: 'capital of France' },
    ]);
  });

  test('undo removes dictated text', async () => {
    await session.actions.writeDictation(HOME_NOTEBOOK_REF, 'buy milk');

    session.actions.undoChange(null);

    expect(getAnswers(session)).toEqual([]);
  });
});
