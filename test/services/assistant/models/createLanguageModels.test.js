import { ServiceError } from '../../../../src/services/errors';
import { buildRequest } from '../../../builders/requestBuilder';
import { createTestServices } from '../../../support/createTestServices';
import { advanceTime, installFakeTimers } from '../../../support/fakeTimers';

const MODEL_FILE = { fileUri: 'model.gguf' };

installFakeTimers();

function createGenerator(output) {
  return jest.fn(async () => ({ output, isTruncated: false }));
}

/** Returns a generateText that writes `output` and then runs until it is aborted. */
function writeThenStall(output) {
  return (_messages, { signal, onOutput }) =>
    new Promise((_resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('stopped')));
      onOutput(output);
    });
}

function createSession() {
  const fileModel = {
    generateText: createGenerator('From the file.'),
    stopGeneration: jest.fn(),
    release: jest.fn(),
  };
  const modelFileRuntime = {
    readModelInfo: jest.fn(async () => ({ hasChatTemplate: true })),
    loadModel: jest.fn(async () => fileModel),
  };
  const systemModel = {
    isAvailable: () => true,
    generateText: createGenerator('From the system.'),
  };
  const { assistant } = createTestServices({ modelFileRuntime, systemModel });

  /** Resolves to the answer or the error. */
  function askQuestion(overrides, options) {
    return assistant
      .answer(buildRequest(overrides), options)
      .catch(error => error);
  }

  return { assistant, askQuestion, fileModel, modelFileRuntime, systemModel };
}

test.each([
  ['calculator', { questionText: '12 x 8', modelFile: MODEL_FILE }],
  ['app', { questionText: 'what time is it', modelFile: MODEL_FILE }],
  ['modelFile', { questionText: 'what is osmosis', modelFile: MODEL_FILE }],
  ['systemModel', { questionText: 'what is osmosis' }],
])('the source %s goes before the later ones', async (source, overrides) => {
  expect(await createSession().askQuestion(overrides)).toMatchObject({
    source,
  });
});

test('nothing answers when the assistant is off', async () => {
  const outcome = await createSession().askQuestion({
    questionText: '2+2',
    assistantEnabled: false,
  });

  expect(outcome.code).toBe('assistant-disabled');
});

test('a model file that does not load gives way to the system model', async () => {
  const { askQuestion, modelFileRuntime } = createSession();
  modelFileRuntime.loadModel.mockRejectedValue(
    new Error('Failed to load model'),
  );

  expect(await askQuestion({ modelFile: MODEL_FILE })).toEqual({
    text: 'From the system.',
    source: 'systemModel',
  });
});

test('an empty output gives way to the reference', async () => {
  const { askQuestion, systemModel } = createSession();
  systemModel.generateText.mockResolvedValue({ output: '<think></think>' });

  expect(await askQuestion({ questionText: 'what is osmosis' })).toMatchObject({
    source: 'reference',
  });
});

test('a refusal is reported when the reference has no answer', async () => {
  const { askQuestion, systemModel } = createSession();
  systemModel.generateText.mockRejectedValue(
    new ServiceError('refused', 'guardrail'),
  );

  expect((await askQuestion()).code).toBe('refused');
});

test('a full context is retried with a shorter prompt', async () => {
  const { askQuestion, systemModel } = createSession();
  systemModel.generateText.mockRejectedValueOnce(
    new ServiceError('context-full', 'too long'),
  );

  await askQuestion({ pageText: 'Cats sleep all day. '.repeat(300) });

  const [first, second] = systemModel.generateText.mock.calls.map(
    ([messages]) => messages.at(-1).content.length,
  );
  expect(second).toBeLessThan(first / 2);
});

test('a model that never starts times out', async () => {
  const { askQuestion, systemModel } = createSession();
  systemModel.generateText.mockReturnValue(new Promise(() => {}));
  const outcome = askQuestion();

  await advanceTime(90000);

  expect((await outcome).code).toBe('timeout');
});

test('a stall after the first word is not continued by another source', async () => {
  const { askQuestion, systemModel } = createSession();
  systemModel.generateText.mockImplementation(writeThenStall('Osmosis is '));
  const outcome = askQuestion({ questionText: 'what is osmosis' });

  await advanceTime(20000);

  expect((await outcome).code).toBe('timeout');
});

test('the first words are passed on before the model finishes', async () => {
  const { askQuestion, systemModel } = createSession();
  systemModel.generateText.mockImplementation(writeThenStall('Cats purr wh'));
  const onText = jest.fn();

  askQuestion({}, { onText });
  await advanceTime(1);

  expect(onText.mock.calls).toEqual([['Cats purr', { source: 'systemModel' }]]);
});

test('the model is stopped at the length limit', async () => {
  const { askQuestion, systemModel } = createSession();
  systemModel.generateText.mockImplementation(
    writeThenStall('Cats purr. '.repeat(9)),
  );

  const { text } = await askQuestion({ maxLength: 25 });

  expect(text).toBe('Cats purr. Cats purr.');
  expect(systemModel.generateText.mock.calls[0][1].signal.aborted).toBe(true);
});

test('a cancelled question is not passed to the next source', async () => {
  const { askQuestion, fileModel, systemModel } = createSession();
  fileModel.generateText.mockImplementation(writeThenStall(''));
  const controller = new AbortController();
  const outcome = askQuestion(
    { modelFile: MODEL_FILE },
    { signal: controller.signal },
  );
  await advanceTime(1);

  controller.abort();

  expect((await outcome).code).toBe('aborted');
  expect(systemModel.generateText).not.toHaveBeenCalled();
});

test('a second generation waits for the first', async () => {
  const { askQuestion, systemModel } = createSession();
  systemModel.generateText.mockImplementationOnce(writeThenStall('Cats '));
  askQuestion();
  const secondOutcome = askQuestion();
  await advanceTime(1);
  expect(systemModel.generateText).toHaveBeenCalledTimes(1);

  await advanceTime(20000);

  expect((await secondOutcome).text).toBe('From the system.');
});

test('the model file stays loaded between questions', async () => {
  const { askQuestion, modelFileRuntime } = createSession();

  await askQuestion({ modelFile: MODEL_FILE });
  await askQuestion({ modelFile: MODEL_FILE });

  expect(modelFileRuntime.loadModel).toHaveBeenCalledTimes(1);
});

test('releasing memory unloads the model file until the next question', async () => {
  const { assistant, askQuestion, fileModel, modelFileRuntime } =
    createSession();
  await askQuestion({ modelFile: MODEL_FILE });

  await assistant.releaseMemory();
  await askQuestion({ modelFile: MODEL_FILE });

  expect(fileModel.release).toHaveBeenCalledTimes(1);
  expect(modelFileRuntime.loadModel).toHaveBeenCalledTimes(2);
});

test('a file without a chat template is not valid', async () => {
  const { assistant, modelFileRuntime } = createSession();
  modelFileRuntime.readModelInfo.mockResolvedValue({ hasChatTemplate: false });

  await expect(
    assistant.validateModelFile('/embedding.gguf'),
  ).rejects.toMatchObject({ code: 'not-chat-model' });
});

test('a file that does not load is not valid', async () => {
  const { assistant, modelFileRuntime } = createSession();
  modelFileRuntime.loadModel.mockRejectedValue(
    new Error('Failed to load model'),
  );

  await expect(
    assistant.validateModelFile('/truncated.gguf'),
  ).rejects.toMatchObject({ code: 'load-failed' });
});
