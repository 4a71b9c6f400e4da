import {
  createRepeatedQuestion,
  eraseAnswer,
  readAnswerText,
} from '../../../src/stores/questions/savedAnswers';
import { installFakeTimers } from '../../support/fakeTimers';
import { loadNoteList } from '../../support/launchStores';
import {
  getAnswers,
  launchQuestionSession,
  LONG_ANSWER,
  writeAnswer,
} from '../../support/questionSession';

installFakeTimers();

let session;
beforeEach(async () => {
  session = await launchQuestionSession();
});

test('the text of an answer is read across its pages', async () => {
  await writeAnswer(session, LONG_ANSWER);

  expect(await readAnswerText(session.stores, getAnswers(session)[1])).toBe(
    LONG_ANSWER,
  );
});

test('erasing an answer removes its continuation too', async () => {
  await writeAnswer(session, LONG_ANSWER);

  await eraseAnswer(session.stores, getAnswers(session)[0]);

  expect(getAnswers(session)).toEqual([]);
});

test('erasing an answer keeps its note', async () => {
  await writeAnswer(session, 'Paris.');

  await eraseAnswer(session.stores, getAnswers(session)[0]);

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
