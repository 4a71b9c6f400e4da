import { ServiceError, throwIfAborted } from '../../errors';

/** Keeps at most one model file in memory. Its calls must not overlap. */
export function createModelFileCache(modelFileRuntime) {
  let loadedPath = null;
  let loadedModel = null;

  async function releaseModel() {
    const model = loadedModel;
    loadedPath = null;
    loadedModel = null;
    await model?.release();
  }

  async function loadModel(path, options) {
    if (loadedPath !== path) {
      await releaseModel();
      loadedModel = await modelFileRuntime.loadModel(path, options);
      loadedPath = path;
    }
  }

  async function generateText(path, messages, options) {
    await loadModel(path);
    throwIfAborted(options.signal);
    return loadedModel.generateText(messages, options);
  }

  /** Rejects with 'not-gguf', 'not-chat-model' or 'load-failed' unless the file can answer. */
  async function validateModel(path, options) {
    const { hasChatTemplate } = await modelFileRuntime.readModelInfo(path);
    if (!hasChatTemplate) {
      throw new ServiceError('not-chat-model', `${path} has no chat template`);
    }
    await loadModel(path, options).catch(error => {
      throw new ServiceError('load-failed', error.message, { cause: error });
    });
  }

  return {
    generateText,
    validateModel,
    releaseModel,
    stopGeneration: () => loadedModel?.stopGeneration(),
  };
}
