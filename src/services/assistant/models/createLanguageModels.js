import { throwIfAborted } from '../../errors';
import { getDocumentPath } from '../../storage/documentFiles';
import { createModelFileCache } from './createModelFileCache';
import { generateAnswer } from './generateAnswer';

/** Runs the user's model file and the system model, one operation at a time. */
export function createLanguageModels({
  systemModel,
  modelFileRuntime,
  fileSystem,
}) {
  const modelFileCache = createModelFileCache(modelFileRuntime);
  let queueTail = Promise.resolve();

  /** Starts `operation` when the earlier ones have settled, whatever their outcome. */
  function enqueueOperation(operation) {
    queueTail = queueTail.then(operation, operation);
    return queueTail;
  }

  function createQueuedModel(source, generateText) {
    return {
      source,
      generateText: (messages, options) =>
        enqueueOperation(() => {
          throwIfAborted(options.signal);
          return generateText(messages, options);
        }),
    };
  }

  function listModels({ modelFile }) {
    return [
      modelFile &&
        createQueuedModel('modelFile', (messages, options) =>
          modelFileCache.generateText(
            getDocumentPath(fileSystem, modelFile),
            messages,
            options,
          ),
        ),
      systemModel.isAvailable() &&
        createQueuedModel('systemModel', systemModel.generateText),
    ].filter(Boolean);
  }

  /**
   * Returns { answer } from the first model that writes one, or { error } of the
   * first that failed, if any. A failure after the first word rejects, since
   * another source cannot continue that text.
   */
  async function attemptAnswer(request, { signal, onText }) {
    let firstError = null;
    let hasWrittenText = false;
    for (const model of listModels(request)) {
      const { source } = model;
      try {
        const text = await generateAnswer(model, request, {
          signal,
          onText(textSoFar) {
            hasWrittenText = true;
            onText?.(textSoFar, { source });
          },
        });
        return { answer: { text, source } };
      } catch (error) {
        if (hasWrittenText || signal?.aborted) {
          throw error;
        }
        firstError ??= error;
      }
    }
    return { error: firstError };
  }

  function validateModelFile(path, options) {
    return enqueueOperation(() => modelFileCache.validateModel(path, options));
  }

  /** Stops the model file's answer, if any, and unloads it. The next question reloads it. */
  function releaseMemory() {
    modelFileCache.stopGeneration();
    return enqueueOperation(modelFileCache.releaseModel);
  }

  return {
    attemptAnswer,
    validateModelFile,
    releaseMemory,
    isSystemModelAvailable: () => systemModel.isAvailable(),
  };
}
