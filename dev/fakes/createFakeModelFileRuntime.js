import { ServiceError } from '../../src/services/errors';
import { streamWords } from './streamWords';

const GGUF_MAGIC = 'GGUF';
const CANNED_OUTPUT =
  '<think>Keep it short.</think> This is a canned answer from your model file.';

async function generateText(_messages, { signal, onOutput }) {
  await streamWords(CANNED_OUTPUT, { signal, onText: onOutput });
  return { output: CANNED_OUTPUT, isTruncated: false };
}

/** Creates a model runtime that accepts any file that starts with "GGUF". */
export function createFakeModelFileRuntime(fileSystem) {
  async function readModelInfo(path) {
    const bytes = await fileSystem.readFileRange(path, 0, GGUF_MAGIC.length);
    if (String.fromCharCode(...bytes) !== GGUF_MAGIC) {
      throw new ServiceError(
        'not-gguf',
        `${path} does not start with ${GGUF_MAGIC}`,
      );
    }
    return { hasChatTemplate: true };
  }

  async function loadModel(path, { onProgress } = {}) {
    await readModelInfo(path);
    onProgress?.(1);
    return { generateText, stopGeneration: () => {}, release: async () => {} };
  }

  return { readModelInfo, loadModel };
}
