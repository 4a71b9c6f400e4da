import { createInkQuestionTracker } from '../../../src/stores/questions/inkQuestionTracker';
import { buildDrawing, buildLinePoints } from '../../builders/inkBuilder';
import { HOME_PAGE_REF } from '../../builders/recordBuilder';
import { installFakeTimers } from '../../support/fakeTimers';
import { loadStrokes } from '../../support/launchStores';
import {
  advanceClock,
  getQuestionState,
  launchQuestionSession,
} from '../../support/questionSession';

installFakeTimers();

let session;
let recognizer;
let tracker;
beforeEach(async () => {
  session = await launchQuestionSession();
  recognizer = { read: jest.fn() };
  setReading({ text: 'capital of\nFrance' });
  tracker = createInkQuestionTracker(session.stores, recognizer, {
    pageRef: HOME_PAGE_REF,
    onCountdown: jest.fn(),
  });
});

function setReading(fields) {
  recognizer.read.mockResolvedValue({
    candidates: [],
    isUncertain: false,
    ...fields,
  });
}

function drawWord({ x = 40, y = 200 } = {}) {
  tracker.handlePenDown();
  const points = buildLinePoints({ x, y }, { x: x + 60, y: y + 30 });
  const stroke = session.actions.addStroke(HOME_PAGE_REF, buildDrawing(points));
  tracker.handleStrokeAdded(stroke);
  tracker.handlePenUp();
  return stroke;
}

function getLastReadStrokes() {
  return recognizer.read.mock.lastCall[0];
}

async function leaveUnansweredWord() {
  const stroke = drawWord();
  await advanceClock(1500);
  session.responder.failAnswer('assistant-unavailable');
  await advanceClock();
  return stroke;
}

test.each([1500, 5000])(
  'ink becomes a question after a delay of %i ms',
  async questionDelayMs => {
    session.actions.updateSettings({ questionDelayMs });
    drawWord();

    await advanceClock(questionDelayMs - 1);
    expect(session.responder.requests).toEqual([]);
    await advanceClock(1);
    expect(session.responder.requests).toMatchObject([
      { questionText: 'capital of France' },
    ]);
  },
);

test('recognition runs during the countdown', async () => {
  const stroke = drawWord();

  await advanceClock(500);

  expect(getLastReadStrokes()).toEqual([stroke]);
});

test('pen-down stops the countdown', async () => {
  drawWord();
  await advanceClock(1400);

  tracker.handlePenDown();
  await advanceClock(5000);

  expect(session.responder.requests).toEqual([]);
});

test('pen-down before the fade withdraws the question and keeps the ink', async () => {
  const stroke = drawWord();
  await advanceClock(1500);

  tracker.handlePenDown();
  session.responder.sendText('Paris.');

  expect(await loadStrokes(session, HOME_PAGE_REF)).toEqual([stroke]);
});

test('pen-down after the fade has begun does not stop the answer', async () => {
  drawWord();
  await advanceClock(1500);
  session.responder.sendText('Paris');

  tracker.handlePenDown();

  expect(session.responder.isAborted()).toBe(false);
});

test('the ink leaves the page with the first text', async () => {
  drawWord();
  await advanceClock(1500);

  session.responder.sendText('Paris');

  expect(await loadStrokes(session, HOME_PAGE_REF)).toEqual([]);
});

test.each(['', 'a'])('the reading %p is ignored silently', async text => {
  setReading({ text });

  drawWord();
  await advanceClock(1500);

  expect(getQuestionState(session)).toMatchObject({
    activeQuestion: null,
    failure: null,
  });
});

test('an uncertain reading offers its candidates instead of an answer', async () => {
  setReading({ text: '27+7', candidates: ['21+1'], isUncertain: true });

  drawWord();
  await advanceClock(1500);

  expect(getQuestionState(session)).toMatchObject({
    activeQuestion: null,
    failure: {
      code: 'uncertain-reading',
      question: { questionText: '27+7', candidates: ['21+1'] },
    },
  });
});

test('a recognizer error is reported', async () => {
  recognizer.read.mockRejectedValue(new Error('asset is missing'));

  drawWord();
  await advanceClock(1500);

  expect(getQuestionState(session).failure.code).toBe('unreadable');
});

test('unanswered ink is not read as part of a question on another line', async () => {
  await leaveUnansweredWord();

  const stroke = drawWord({ y: 260 });
  await advanceClock(500);

  expect(getLastReadStrokes()).toEqual([stroke]);
});

test('unanswered ink is read again when its line is continued', async () => {
  const firstStroke = await leaveUnansweredWord();

  const secondStroke = drawWord({ x: 120 });
  await advanceClock(500);

  expect(getLastReadStrokes()).toEqual([firstStroke, secondStroke]);
});

test('a stroke that is undone during the countdown is not read', async () => {
  const firstStroke = drawWord();
  drawWord({ x: 120 });

  session.actions.undoChange(null);
  await advanceClock(500);

  expect(getLastReadStrokes()).toEqual([firstStroke]);
});

test('leaving Ask during the countdown asks nothing', async () => {
  drawWord();

  tracker.dispose();
  await advanceClock(1500);

  expect(session.responder.requests).toEqual([]);
});

test('undo brings back the handwriting of an answered question', async () => {
  const stroke = drawWord();
  await advanceClock(1500);
  session.responder.completeAnswer('Paris.');
  await advanceClock();

  session.actions.undoChange(null);

  expect(await loadStrokes(session, HOME_PAGE_REF)).toEqual([stroke]);
});

test('a waiting question is still asked when the next one is begun elsewhere', async () => {
  drawWord();
  await advanceClock(1500);

  drawWord({ y: 500 });
  await advanceClock(100);

  expect(getQuestionState(session).activeQuestion).toMatchObject({
    phase: 'thinking',
  });
});

test('handwriting that undo brought back is not read again', async () => {
  drawWord();
  await advanceClock(1500);
  session.responder.sendText('Paris.');
  session.actions.undoChange(null);

  const stroke = drawWord({ y: 250 });

  expect(getLastReadStrokes()).toEqual([stroke]);
});
