import { isAbortError, ServiceError, throwIfAborted } from '../../errors';
import { runWithTimeout } from '../runWithTimeout';
import { createAnswerStream } from './createAnswerStream';
import { createMessages } from './prompts';

/** Fits a context of 4,096 tokens together with the answer, for Latin text. */
const MAX_PROMPT_LENGTH = 8000;

/** Fits that context even at one token a character, as for Chinese or formulas. */
const RETRY_PROMPT_LENGTH = 2400;

/** Covers loading a model file and reading a whole page on a slow phone. */
const FIRST_OUTPUT_TIMEOUT_MS = 90000;

/** A model that has started and is then silent for this long has stalled. */
const NEXT_OUTPUT_TIMEOUT_MS = 20000;

/** Leaves room for reasoning. An ordinary answer is stopped sooner, at its length limit. */
const MAX_OUTPUT_TOKEN_COUNT = 1024;

async function streamOutput(model, messages, { stream, signal }) {
  async function runModel({ signal: modelSignal, restartTimeout, abortTask }) {
    function handleOutput(partialOutput) {
      if (!modelSignal.aborted) {
        restartTimeout(NEXT_OUTPUT_TIMEOUT_MS);
        stream.updateOutput(partialOutput);
        if (stream.isFull()) {
          abortTask();
        }
      }
    }
    return model.generateText(messages, {
      maxTokens: MAX_OUTPUT_TOKEN_COUNT,
      signal: modelSignal,
      onOutput: handleOutput,
    });
  }

  try {
    stream.finishOutput(
      await runWithTimeout(runModel, {
        timeoutMs: FIRST_OUTPUT_TIMEOUT_MS,
        signal,
      }),
    );
  } catch (error) {
    throwIfAborted(signal);
    if (!stream.isFull()) {
      throw error instanceof ServiceError && !isAbortError(error)
        ? error
        : new ServiceError('model-failed', error.message, { cause: error });
    }
  }
}

/** Streams the answer of `model` to `onText` as plain text, and returns the whole text. */
export async function generateAnswer(model, request, { signal, onText }) {
  const stream = createAnswerStream({ maxLength: request.maxLength, onText });

  function promptModel(maxPromptLength) {
    return streamOutput(model, createMessages(request, maxPromptLength), {
      stream,
      signal,
    });
  }

  try {
    await promptModel(MAX_PROMPT_LENGTH);
  } catch (error) {
    if (error.code !== 'context-full' || stream.getText() !== '') {
      throw error;
    }
    await promptModel(RETRY_PROMPT_LENGTH);
  }
  if (stream.getText() === '') {
    throw new ServiceError('model-failed', 'output has no text');
  }
  return stream.getText();
}
