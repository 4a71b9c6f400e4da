import { EventEmitter } from 'node:events';
import { TurboModuleRegistry } from 'react-native';
import { createSystemModel } from '../../src/native/systemModel';

const MESSAGES = [{ role: 'user', content: 'hello' }];
const streamId = 'stream-1';

/** Installs a module with the interface of the library's NativeAppleLLM specification. */
function installNativeModule() {
  const emitter = new EventEmitter();
  const nativeModule = {
    isAvailable: () => true,
    generateStream: jest.fn(() => streamId),
    cancelStream: jest.fn(),
  };
  for (const eventName of [
    'onStreamUpdate',
    'onStreamComplete',
    'onStreamError',
  ]) {
    nativeModule[eventName] = listener => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    };
  }
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeModule);
  return { nativeModule, emitter };
}

function startGeneration() {
  const controller = new AbortController();
  const onOutput = jest.fn();
  const result = createSystemModel().generateText(MESSAGES, {
    maxTokens: 64,
    signal: controller.signal,
    onOutput,
  });
  return { result, controller, onOutput };
}

afterEach(() => jest.restoreAllMocks());

test('it is unavailable without the native module, as on Android', () => {
  expect(createSystemModel().isAvailable()).toBe(false);
});

test('the result is the last update', async () => {
  const { emitter } = installNativeModule();
  const { result } = startGeneration();

  emitter.emit('onStreamUpdate', { streamId, content: 'Hello' });
  emitter.emit('onStreamUpdate', { streamId, content: 'Hello there.' });
  emitter.emit('onStreamComplete', { streamId });

  expect(await result).toEqual({ output: 'Hello there.', isTruncated: false });
});

test('only the updates of its own stream are passed on', () => {
  const { emitter } = installNativeModule();
  const { onOutput } = startGeneration();

  emitter.emit('onStreamUpdate', { streamId: 'cancelled', content: 'Stale' });
  emitter.emit('onStreamUpdate', { streamId, content: 'Hello' });

  expect(onOutput.mock.calls).toEqual([['Hello']]);
});

test('an error sent before generateStream returns is not lost', async () => {
  const { nativeModule, emitter } = installNativeModule();
  nativeModule.generateStream.mockImplementation(() => {
    emitter.emit('onStreamError', {
      streamId,
      error: 'Apple Intelligence model is not available',
    });
    return streamId;
  });

  await expect(startGeneration().result).rejects.toMatchObject({
    code: 'model-failed',
  });
});

test.each([
  ['Exceeded model context window size', 'context-full'],
  ['Detected content likely to be unsafe', 'refused'],
])('the error "%s" has the code %s', async (error, code) => {
  const { emitter } = installNativeModule();
  const { result } = startGeneration();

  emitter.emit('onStreamError', { streamId, error });

  await expect(result).rejects.toMatchObject({ code });
});

test('aborting cancels the stream and settles without an event', async () => {
  const { nativeModule } = installNativeModule();
  const { result, controller } = startGeneration();

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'aborted' });
  expect(nativeModule.cancelStream).toHaveBeenCalledWith(streamId);
});

test('no listener remains when generateStream throws', async () => {
  const { nativeModule, emitter } = installNativeModule();
  nativeModule.generateStream.mockImplementation(() => {
    throw new Error('Apple Intelligence not available on this iOS version');
  });

  await expect(startGeneration().result).rejects.toThrow('iOS version');
  expect(emitter.eventNames()).toEqual([]);
});
