import { expandBox, intersectsBox } from '../../ink/geometry';
import { LINE_HEIGHT } from '../../ink/handwriting';
import { getPageStrokes, selectInkPage } from '../inkStore';
import { getStrokesBox } from './questionInk';

/** Shorter text is a stray mark, not a question. */
const MIN_QUESTION_LENGTH = 2;

/** Ink within this distance of a question continues it. */
const CONTINUATION_DISTANCE = 2 * LINE_HEIGHT;

/** After a question got no answer, only ink on its own lines continues it. */
function getSameLineRegion(box) {
  const { x, width } = expandBox(box, CONTINUATION_DISTANCE);
  return { ...box, x, width };
}

function waitFor(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/**
 * Turns the strokes written on one tablet page into questions. `onCountdown`
 * receives { box, startTime, durationMs } at pen-up, and null when the ink has
 * dissolved or stays.
 */
export function createInkQuestionTracker(
  stores,
  recognizer,
  { pageRef, getPageText, onCountdown },
) {
  const { askQuestion, reportFailure } = stores.questions.getState();
  const notebookRef = { documentId: pageRef.documentId, page: pageRef.page };
  const strokeIds = new Set();
  /** Where the next stroke must lie to join `strokeIds`. Null, during the countdown, is anywhere. */
  let continuationRegion = null;
  let controller = null;
  let isRestartDue = false;
  /** The question whose countdown has ended, until it is answered or read again. */
  let waitingQuestion = null;

  function getInkPage(inkState) {
    return selectInkPage(inkState, pageRef);
  }

  function createQuestion(strokes, readings) {
    const [questionText, ...candidates] = readings.map(text =>
      text.replaceAll('\n', ' '),
    );
    return {
      notebookRef,
      pageRef,
      kind: 'question',
      questionText,
      candidates,
      strokes,
      getPageText,
    };
  }

  async function submitStrokes(strokes, { box, durationMs }, signal) {
    const [reading] = await Promise.all([
      recognizer.read(strokes, { signal }),
      waitFor(durationMs),
    ]);
    if (signal.aborted) {
      return;
    }
    continuationRegion = expandBox(box, CONTINUATION_DISTANCE);
    const question = createQuestion(strokes, [
      reading.text,
      ...reading.candidates,
    ]);
    if (question.questionText.length < MIN_QUESTION_LENGTH) {
      return;
    }
    if (reading.isUncertain) {
      reportFailure('uncertain-reading', question);
      return;
    }
    waitingQuestion = question;
    await askQuestion(question, { signal });
  }

  function cancelCountdown() {
    controller?.abort();
    controller = null;
    onCountdown(null);
  }

  async function restartCountdown() {
    cancelCountdown();
    const wasAsked = waitingQuestion !== null;
    waitingQuestion = null;
    const strokes = getPageStrokes(getInkPage(stores.ink.getState())).filter(
      ({ id }) => strokeIds.has(id),
    );
    if (strokes.length === 0) {
      // Undo can bring dissolved ink back, which must not join the next question.
      if (wasAsked) {
        strokeIds.clear();
      }
      return;
    }
    controller = new AbortController();
    const { signal } = controller;
    const countdown = {
      box: getStrokesBox(strokes),
      startTime: Date.now(),
      durationMs: stores.settings.getState().questionDelayMs,
    };
    continuationRegion = null;
    onCountdown(countdown);
    try {
      await submitStrokes(strokes, countdown, signal);
    } catch {
      if (!signal.aborted) {
        reportFailure('unreadable', createQuestion(strokes, ['']));
      }
    }
    if (!signal.aborted) {
      waitingQuestion = null;
      continuationRegion = getSameLineRegion(countdown.box);
      cancelCountdown();
    }
  }

  // Undo, redo and the dissolve change the question's strokes while the pen is up.
  const unsubscribe = stores.ink.subscribe((inkState, previousInkState) => {
    const haveStrokesChanged =
      getInkPage(inkState).strokeChunks !==
      getInkPage(previousInkState).strokeChunks;
    if (haveStrokesChanged && controller) {
      restartCountdown();
    }
  });

  return {
    handlePenDown() {
      isRestartDue = controller !== null;
      cancelCountdown();
    },

    handleStrokeAdded(stroke) {
      // The margin gives a dot or a level line an area.
      const strokeBox = expandBox(getStrokesBox([stroke]), stroke.width);
      if (continuationRegion && !intersectsBox(continuationRegion, strokeBox)) {
        strokeIds.clear();
        // Pen-down withdrew it, but the stroke starts another question.
        if (waitingQuestion) {
          askQuestion(waitingQuestion);
        }
      }
      strokeIds.add(stroke.id);
      isRestartDue = true;
    },

    handlePenUp() {
      if (isRestartDue) {
        restartCountdown();
      }
    },

    /** A question whose countdown has ended is still answered. */
    dispose() {
      unsubscribe();
      if (continuationRegion === null) {
        cancelCountdown();
      }
    },
  };
}
