import { Platform } from 'react-native';
import { createAbortError, ServiceError } from '../services/errors';

/** The same as the system model's, so that one set of prompts fits both. */
const CONTEXT_TOKEN_COUNT = 4096;

/** More layers than any model has, which puts all of them on the GPU. */
const ALL_LAYERS = 99;

/** Low, for factual answers; at 0 a small model repeats itself. */
const TEMPERATURE = 0.3;

async function readModelInfo(path) {
  const { loadLlamaModelInfo } = require('llama.rn');
  try {
    const metadata = await loadLlamaModelInfo(path);
    return { hasChatTemplate: 'tokenizer.chat_template' in metadata };
  } catch (error) {
    // The library has no bindings on a 32-bit device.
    const code = /JSI/.test(error.message) ? 'load-failed' : 'not-gguf';
    throw new ServiceError(code, error.message, { cause: error });
  }
}

function rethrowCompletionError(error) {
  const code = /context is full/i.test(error.message)
    ? 'context-full'
    : 'model-failed';
  throw new ServiceError(code, error.message, { cause: error });
}

/** A template can open the reasoning itself, and then only the library can separate it. */
function selectOutput({ content, reasoning_content: reasoning }, rawText) {
  return reasoning ? (content ?? '') : rawText;
}

function createModel(context) {
  let isStopRequested = false;

  function stopGeneration() {
    isStopRequested = true;
    context.stopCompletion();
  }

  async function generateText(messages, { maxTokens, signal, onOutput }) {
    let rawText = '';

    function handleToken(tokenData) {
      if (isStopRequested) {
        // The library forgets a stop that came while it was formatting the prompt.
        context.stopCompletion();
        return;
      }
      rawText += tokenData.token;
      onOutput(selectOutput(tokenData, rawText));
    }

    const parameters = {
      messages,
      n_predict: maxTokens,
      temperature: TEMPERATURE,
      enable_thinking: false,
      reasoning_format: 'auto',
    };
    isStopRequested = false;
    signal.addEventListener('abort', stopGeneration);
    const result = await context
      .completion(parameters, handleToken)
      .catch(rethrowCompletionError)
      .finally(() => signal.removeEventListener('abort', stopGeneration));

    if (result.interrupted) {
      throw createAbortError();
    }
    if (result.context_full) {
      throw new ServiceError(
        'context-full',
        `output exceeds n_ctx ${CONTEXT_TOKEN_COUNT}`,
      );
    }
    return {
      output: selectOutput(result, result.text),
      isTruncated: Boolean(result.stopped_limit),
    };
  }

  return { generateText, stopGeneration, release: () => context.release() };
}

async function loadModel(path, { onProgress } = {}) {
  const { initLlama } = require('llama.rn');
  const context = await initLlama(
    {
      model: path,
      n_ctx: CONTEXT_TOKEN_COUNT,
      n_parallel: 1,
      // Shifting would silently drop the instructions at the start of a long prompt.
      ctx_shift: false,
      // The library's Android GPU backends support few chips and quantizations.
      n_gpu_layers: Platform.OS === 'ios' ? ALL_LAYERS : 0,
    },
    percent => onProgress?.(percent / 100),
  );
  return createModel(context);
}

/** Runs GGUF files with llama.rn, which loads on first use. */
export function createModelFileRuntime() {
  return { readModelInfo, loadModel };
}
