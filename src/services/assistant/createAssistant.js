import { MAX_ANSWER_LENGTH } from '../../constants/answerLengths';
import { ServiceError, throwIfAborted } from '../errors';
import { answerWithoutModel } from './answerWithoutModel';
import { answerCalculation } from './calculator/answerCalculation';
import { createLanguageModels } from './models/createLanguageModels';
import { createDictionary } from './reference/createDictionary';
import { answerClockQuestion } from './reference/fixedReplies';
import { resolveRequest } from './resolveRequest';
import { fitText } from './text/fitText';
import { normalizeQuestion } from './text/normalizeQuestion';

const WARM_UP_REQUEST = {
  kind: 'question',
  questionText: 'what is a quill',
  maxLength: MAX_ANSWER_LENGTH,
};

/** Answers what a language model would get wrong: sums, units and the clock. */
function answerExactly({ kind, questionText }) {
  if (kind !== 'question') {
    return null;
  }
  const calculation = answerCalculation(questionText);
  if (calculation) {
    return { text: calculation, source: 'calculator' };
  }
  const time = answerClockQuestion(normalizeQuestion(questionText), new Date());
  return time && { text: time, source: 'app' };
}

function createAbstentionError({ kind, pageText }) {
  return pageText === ''
    ? new ServiceError('no-page-text', 'pageText is empty')
    : new ServiceError(
        'assistant-unavailable',
        `no source answers the ${kind} request`,
      );
}

/**
 * Creates the Assistant. In order, it tries the calculator, the user's model
 * file, the system model and the built-in reference.
 */
export function createAssistant(deviceServices) {
  const dictionary = createDictionary(deviceServices);
  const languageModels = createLanguageModels(deviceServices);

  async function answer(originalRequest, { signal, onText } = {}) {
    if (originalRequest.assistantEnabled === false) {
      throw new ServiceError('assistant-disabled', 'assistantEnabled is false');
    }
    const request = resolveRequest(originalRequest);

    function emitAnswer({ text, source }) {
      throwIfAborted(signal);
      const fittedText = fitText(text, request.maxLength);
      onText?.(fittedText, { source });
      return { text: fittedText, source };
    }

    const exactAnswer = answerExactly(request);
    if (exactAnswer) {
      return emitAnswer(exactAnswer);
    }
    const attempt = await languageModels.attemptAnswer(request, {
      signal,
      onText,
    });
    if (attempt.answer) {
      return attempt.answer;
    }
    const builtInAnswer = await answerWithoutModel(dictionary, request);
    if (builtInAnswer) {
      return emitAnswer(builtInAnswer);
    }
    throw attempt.error ?? createAbstentionError(request);
  }

  /** Opens the dictionary and compiles the patterns, so that the first answer is as fast as any. */
  async function load() {
    answerExactly(WARM_UP_REQUEST);
    await answerWithoutModel(dictionary, WARM_UP_REQUEST);
  }

  return {
    answer,
    load,
    isSystemModelAvailable: languageModels.isSystemModelAvailable,
    validateModelFile: languageModels.validateModelFile,
    releaseMemory: languageModels.releaseMemory,
  };
}
