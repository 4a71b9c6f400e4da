import { LINE_HEIGHT } from '../../../src/ink/handwriting';
import { HOME_NOTEBOOK_REF } from '../../../src/services/storage/pageRefs';
import { buildDrawing, buildLinePoints } from '../../builders/inkBuilder';
import { HOME_PAGE_REF } from '../../builders/recordBuilder';
import { installFakeTimers } from '../../support/fakeTimers';
import {
  getAnswers,
  getNotebook,
  launchQuestionSession,
  LONG_ANSWER,
  PAGE_SIZE,
  submitQuestion,
  writeAnswer,
} from '../../support/questionSession';

installFakeTimers();

let session;
beforeEach(async () => {
  session = await launchQuestionSession();
});

function drawLine(y) {
  const points = buildLinePoints({ x: 40, y }, { x: 300, y });
  return session.actions.addStroke(HOME_PAGE_REF, buildDrawing(points));
}

test('an answer starts directly below the handwritten question', async () => {
  await writeAnswer(session, 'Paris.', { strokes: [drawLine(300)] });

  expect(getAnswers(session)[0].originY).toBe(320);
});

test('a typed question is answered below all ink', async () => {
  drawLine(400);

  await writeAnswer(session, 'Paris.');

  expect(getAnswers(session)[0].originY).toBe(480);
});

test('a long answer continues on an added page without losing text', async () => {
  await writeAnswer(session, LONG_ANSWER);

  const [first, second] = getAnswers(session);
  expect([first.tabletPageIndex, second.tabletPageIndex]).toEqual([0, 1]);
  expect(first.text + second.text).toBe(LONG_ANSWER);
});

test('an answer ends above the toolbars', async () => {
  await writeAnswer(session, LONG_ANSWER);

  const [{ originY, height }] = getAnswers(session);
  expect(originY + height).toBe(
    PAGE_SIZE.answerArea.y + PAGE_SIZE.answerArea.height,
  );
});

test('a question on the last line is answered on an added page', async () => {
  await writeAnswer(session, 'Paris.', { strokes: [drawLine(630)] });

  expect(getAnswers(session)).toMatchObject([{ tabletPageIndex: 1 }]);
});

test('a blank next page is used before one is added', async () => {
  session.actions.addPage(HOME_NOTEBOOK_REF);

  await writeAnswer(session, LONG_ANSWER);

  expect(getNotebook(session).pages).toHaveLength(2);
});

test('a streamed answer flows around ink that is drawn in its way', async () => {
  await submitQuestion(session);
  session.responder.sendText('Mitochondria');
  drawLine(310);

  session.responder.sendText(LONG_ANSWER);

  const [above, below] = getAnswers(session);
  expect(above.originY + above.height).toBeLessThan(310);
  expect(below.originY - LINE_HEIGHT).toBeGreaterThan(310);
});
