import { getRevealedCount } from '../../../src/ink/handwriting';
import { buildDrawing } from '../../builders/inkBuilder';
import { HOME_PAGE_REF } from '../../builders/recordBuilder';
import { installFakeTimers } from '../../support/fakeTimers';
import {
  advanceClock,
  getAnswers,
  getNotebook,
  getQuestionState,
  launchQuestionSession,
  LONG_ANSWER,
  receiveAnswer,
  submitQuestion,
  WRITING_DURATION_MS,
} from '../../support/questionSession';

installFakeTimers();

let session;
beforeEach(async () => {
  session = await launchQuestionSession();
});

function getWrittenCount() {
  const [{ id, text }] = getAnswers(session);
  return getRevealedCount(
    getQuestionState(session).reveals[id],
    text.length,
    Date.now(),
  );
}

test('an answer is written at the speed in Settings', async () => {
  session.actions.updateSettings({ charsPerSecond: 10 });
  await receiveAnswer(session, LONG_ANSWER);

  await advanceClock(2000);

  expect(getWrittenCount()).toBe(20);
});

test('the answer to handwriting starts when the 600 ms dissolve ends', async () => {
  const stroke = session.actions.addStroke(
    HOME_PAGE_REF,
    buildDrawing([{ x: 40, y: 200 }]),
  );
  await receiveAnswer(session, LONG_ANSWER, { strokes: [stroke] });

  await advanceClock(600);
  expect(getWrittenCount()).toBe(0);
  await advanceClock(40);
  expect(getWrittenCount()).toBe(1);
});

test('after waiting for a slow stream, writing resumes without a jump', async () => {
  await submitQuestion(session);
  session.responder.sendText('Paris');
  await advanceClock(5000);

  session.responder.sendText('Paris lies on the Seine.');

  expect(getWrittenCount()).toBe('Paris'.length);
});

test('Finish shows the rest at once', async () => {
  await receiveAnswer(session, 'Paris lies on the Seine.');

  session.actions.finishAnswer();

  expect(getWrittenCount()).toBe('Paris lies on the Seine.'.length);
});

test('Stop ends the answer after the word that is being written', async () => {
  await receiveAnswer(session, LONG_ANSWER);
  await advanceClock(600);

  session.actions.stopAnswer();

  expect(getAnswers(session)).toMatchObject([
    { text: 'Mitochondria make', state: 'done' },
  ]);
});

test('Stop before the first text leaves no failure', async () => {
  await submitQuestion(session);

  session.actions.stopAnswer();
  await advanceClock();

  expect(getQuestionState(session)).toMatchObject({
    activeQuestion: null,
    failure: null,
  });
});

test('the page turns when the pen reaches the continuation', async () => {
  await receiveAnswer(session, LONG_ANSWER);
  const firstPageDurationMs = 40 * getAnswers(session)[0].text.length;

  await advanceClock(firstPageDurationMs - 50);
  expect(getNotebook(session).currentIndex).toBe(0);
  await advanceClock(100);
  expect(getNotebook(session).currentIndex).toBe(1);
});

test('the page does not turn once the user writes on it', async () => {
  await receiveAnswer(session, LONG_ANSWER);

  session.actions.reportPenDown();
  await advanceClock(WRITING_DURATION_MS);

  expect(getNotebook(session).currentIndex).toBe(0);
});

test('Finish stays on the page that is being read', async () => {
  await receiveAnswer(session, LONG_ANSWER);

  session.actions.finishAnswer();

  expect(getNotebook(session).currentIndex).toBe(0);
});
