import {
  MAX_ANSWER_LENGTH,
  MAX_SUMMARY_LENGTH,
} from '../../constants/answerLengths';
import { DISSOLVE_DURATION_MS } from '../../constants/timing';
import { createPlayback } from './answerPlayback';
import { createAnswerRecord } from './answerRecord';
import { removeQuestionInk } from './questionInk';
import { createRepeatedQuestion, loadAnswerPages } from './savedAnswers';
import { isPageDeleted, loadCurrentPage } from './tabletPages';

function getMaxLength({ kind, marginBox }) {
  const maxLength = kind === 'summary' ? MAX_SUMMARY_LENGTH : MAX_ANSWER_LENGTH;
  return Math.min(maxLength, marginBox?.maxLength ?? Infinity);
}

async function createRequest(stores, question, history) {
  const { assistantEnabled, modelFile } = stores.settings.getState();
  return {
    kind: question.kind === 'voice' ? 'question' : question.kind,
    questionText: question.questionText,
    passageText: question.passageText ?? null,
    pageText: (await question.getPageText?.()) ?? null,
    maxLength: getMaxLength(question),
    history,
    assistantEnabled,
    modelFile,
  };
}

/** Returns `text` up to the end of the word that is being written at `characterCount`. */
function truncateAtWordEnd(text, characterCount) {
  const writtenLength = Math.floor(characterCount);
  const [wordEnd] = text.slice(writtenLength).match(/^\S*/);
  return text.slice(0, writtenLength + wordEnd.length).trimEnd();
}

/**
 * Takes one question from its request to the last letter of its answer. Nothing is
 * saved or removed until the first text arrives. `listener` receives each step.
 */
export function createQuestionRun(stores, responder, askedQuestion, listener) {
  const controller = new AbortController();
  let question = askedQuestion;
  let record = null;
  let playback = null;
  let segments = [];
  let text = '';

  function saveText(nextText, state) {
    text = nextText;
    segments = record.saveText(text, state);
    playback.setSegments(segments);
  }

  function discardAnswer() {
    controller.abort();
    playback?.skipAnimation();
    listener.onDiscard();
  }

  function startAnswer({ tool, source }) {
    const dissolvingStrokes = removeQuestionInk(stores, question);
    const delayMs = dissolvingStrokes.length > 0 ? DISSOLVE_DURATION_MS : 0;
    listener.onDissolve({
      pageRef: question.pageRef,
      strokes: dissolvingStrokes,
    });
    record = createAnswerRecord(stores, question, {
      tool,
      source,
      blankPageSize: listener.getBlankPageSize(),
      onInkRemoved: discardAnswer,
    });
    playback = createPlayback({
      startTime: Date.now() + delayMs,
      charsPerSecond: stores.settings.getState().charsPerSecond,
      onProgress: listener.onProgress,
    });
  }

  function receiveText(nextText, origin) {
    if (controller.signal.aborted) {
      return;
    }
    if (text === '' && isPageDeleted(stores, question.pageRef)) {
      discardAnswer();
      return;
    }
    if (text === '') {
      // From here on cancelQuestion has no effect, although the ink changes.
      text = nextText;
      startAnswer(origin);
    }
    saveText(nextText, 'writing');
  }

  /** A retry replaces the part of the answer that was written. */
  function getRetryQuestion() {
    if (segments.length === 0) {
      return question;
    }
    return question.marginBox
      ? { ...question, replacedInk: segments[0] }
      : {
          ...createRepeatedQuestion(segments[0]),
          getPageText: question.getPageText,
        };
  }

  function handleError(error) {
    if (segments.length > 0) {
      saveText(text, 'failed');
    }
    listener.onFailure(error, getRetryQuestion());
  }

  /** Never rejects. Resolves when the answer is written, or when there will be none. */
  async function answerQuestion(history) {
    const { signal } = controller;
    try {
      const currentPageRef = await loadCurrentPage(
        stores,
        question.notebookRef,
      );
      question = { pageRef: currentPageRef, ...question };
      if (question.replacedInk) {
        await loadAnswerPages(stores, question.replacedInk);
      }
      const request = await createRequest(stores, question, history);
      await responder.answerRequest(request, { signal, onText: receiveText });
      if (!signal.aborted) {
        saveText(text, 'done');
        listener.onComplete(text);
      }
    } catch (error) {
      if (!signal.aborted) {
        handleError(error);
      }
    }
    if (segments.length > 0) {
      await playback.waitUntilWritten();
      record.stopWatching();
    }
  }

  /** Withdraws the question, unless its answer has started. */
  function cancelQuestion() {
    if (text === '') {
      controller.abort();
    }
  }

  /** Ends the answer after the word that is being written. */
  function stopAnswer() {
    if (segments.length > 0 && !controller.signal.aborted) {
      saveText(truncateAtWordEnd(text, playback.getWrittenCount()), 'done');
      playback.skipAnimation();
    }
    controller.abort();
  }

  return {
    answerQuestion,
    cancelQuestion,
    stopAnswer,
    finishAnswer: () => playback?.skipAnimation(),
  };
}
