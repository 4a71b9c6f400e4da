import { TurboModuleRegistry } from 'react-native';
import { createAbortError, ServiceError } from '../services/errors';

/**
 * The library passes on only an error's localized description, so one in
 * another language becomes 'model-failed'.
 */
const ERROR_CODES = [
  [/context (?:window|size|length)/i, 'context-full'],
  [/unsafe|guardrail|sensitive|refus/i, 'refused'],
];

function createStreamError(description) {
  const [, code = 'model-failed'] =
    ERROR_CODES.find(([pattern]) => pattern.test(description)) ?? [];
  return new ServiceError(code, description);
}

/** Importing @react-native-ai/apple throws on Android, where this returns null. */
function getNativeModule() {
  return TurboModuleRegistry.get('NativeAppleLLM');
}

function isAvailable() {
  return getNativeModule()?.isAvailable() ?? false;
}

async function generateText(messages, { maxTokens, signal, onOutput }) {
  const nativeModule = getNativeModule();
  const subscriptions = [];
  // Events can arrive before generateStream has returned the id of their stream.
  const earlyDeliveries = [];
  let streamId = null;

  function subscribeToEvent(eventName, listener) {
    function deliverEvent(event) {
      if (streamId === null) {
        earlyDeliveries.push(() => deliverEvent(event));
      } else if (event.streamId === streamId) {
        listener(event);
      }
    }
    subscriptions.push(nativeModule[eventName](deliverEvent));
  }

  try {
    return await new Promise((resolve, reject) => {
      let output = '';
      subscribeToEvent('onStreamUpdate', ({ content }) => {
        output = content;
        onOutput(output);
      });
      subscribeToEvent('onStreamComplete', () =>
        resolve({ output, isTruncated: false }),
      );
      subscribeToEvent('onStreamError', ({ error }) =>
        reject(createStreamError(error)),
      );

      streamId = nativeModule.generateStream(messages, { maxTokens });
      signal.addEventListener('abort', () => {
        // A cancelled stream sends no completion event.
        nativeModule.cancelStream(streamId);
        reject(createAbortError());
      });
      earlyDeliveries.forEach(deliver => deliver());
    });
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

/** Apple's on-device language model, which needs iOS 26 and Apple Intelligence. */
export function createSystemModel() {
  return { isAvailable, generateText };
}
