import { initLlama, loadLlamaModelInfo } from 'llama.rn';
import { createModelFileRuntime } from '../../src/native/modelFileRuntime';

jest.mock('llama.rn', () => ({
  initLlama: jest.fn(),
  loadLlamaModelInfo: jest.fn(),
}));

const runtime = createModelFileRuntime();

/** Generates with a context whose completion is `runCompletion(onToken, abortGeneration)`. */
async function startGeneration(runCompletion) {
  const controller = new AbortController();
  const context = {
    completion: async (_parameters, onToken) =>
      runCompletion(onToken, () => controller.abort()),
    stopCompletion: jest.fn(),
  };
  initLlama.mockResolvedValue(context);
  const model = await runtime.loadModel('/model.gguf');
  const onOutput = jest.fn();
  const result = model.generateText([], {
    maxTokens: 64,
    signal: controller.signal,
    onOutput,
  });
  return { result, onOutput, context, controller };
}

test.each([
  [
    {
      'general.architecture': 'qwen3',
      'tokenizer.chat_template': '{{ messages }}',
    },
    true,
  ],
  [{ 'general.architecture': 'bert' }, false],
])(
  'the metadata %j gives hasChatTemplate %s',
  async (metadata, hasChatTemplate) => {
    loadLlamaModelInfo.mockResolvedValue(metadata);

    expect(await runtime.readModelInfo('/model.gguf')).toEqual({
      hasChatTemplate,
    });
  },
);

test.each([
  ['Failed to load model info', 'not-gguf'],
  ['JSI bindings not installed', 'load-failed'],
])('the metadata error "%s" has the code %s', async (message, code) => {
  loadLlamaModelInfo.mockRejectedValue(new Error(message));

  await expect(runtime.readModelInfo('/notes.txt')).rejects.toMatchObject({
    code,
  });
});

test('loading progress is reported as a fraction', async () => {
  initLlama.mockImplementation(async (_parameters, reportPercent) =>
    reportPercent(40),
  );
  const onProgress = jest.fn();

  await runtime.loadModel('/model.gguf', { onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test('tokens are joined into the output so far', async () => {
  const { onOutput } = await startGeneration(onToken => {
    onToken({ token: 'Hel' });
    onToken({ token: 'lo' });
    return { text: 'Hello' };
  });

  expect(onOutput.mock.calls).toEqual([['Hel'], ['Hello']]);
});

test('reasoning that the library has separated is left out', async () => {
  const { result } = await startGeneration(() => ({
    text: 'Hmm.</think>Yes.',
    reasoning_content: 'Hmm.',
    content: 'Yes.',
  }));

  expect((await result).output).toBe('Yes.');
});

test('reaching the token limit marks the output as truncated', async () => {
  const { result } = await startGeneration(() => ({
    text: 'Cats',
    stopped_limit: 1,
  }));

  expect(await result).toEqual({ output: 'Cats', isTruncated: true });
});

test.each([
  [
    'a prompt that fills the context',
    () => Promise.reject(new Error('Context is full')),
    'context-full',
  ],
  [
    'an output that fills the context',
    () => ({ text: '', context_full: true }),
    'context-full',
  ],
  ['an interruption', () => ({ text: 'Cats', interrupted: true }), 'aborted'],
  [
    'any other error',
    () => Promise.reject(new Error('Context is busy')),
    'model-failed',
  ],
])('%s has its code', async (_description, runCompletion, code) => {
  const { result } = await startGeneration(runCompletion);

  await expect(result).rejects.toMatchObject({ code });
});

test('a stop is repeated when a token follows it', async () => {
  const { context } = await startGeneration((onToken, abortGeneration) => {
    abortGeneration();
    onToken({ token: 'Cats' });
    return { text: 'Cats' };
  });

  expect(context.stopCompletion).toHaveBeenCalledTimes(2);
});

test('aborting a finished generation does not stop the next', async () => {
  const { result, context, controller } = await startGeneration(() => ({
    text: 'Yes.',
  }));
  await result;

  controller.abort();

  expect(context.stopCompletion).not.toHaveBeenCalled();
});
