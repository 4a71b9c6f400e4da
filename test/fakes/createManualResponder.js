import { createAbortError, ServiceError } from '../../src/services/errors';

const ORIGIN = { tool: 'general', source: 'systemModel' };

/** A responder whose latest request the test answers step by step. */
export function createManualResponder() {
  const requests = [];
  let call = null;

  return {
    requests,
    answerRequest(request, { signal, onText }) {
      requests.push(request);
      return new Promise((resolve, reject) => {
        call = { signal, onText, resolve, reject };
        signal.addEventListener('abort', () => reject(createAbortError()));
      });
    },
    sendText: text => call.onText(text, ORIGIN),
    completeAnswer(text) {
      call.onText(text, ORIGIN);
      call.resolve({ text, ...ORIGIN });
    },
    failAnswer: code => call.reject(new ServiceError(code, `code ${code}`)),
    isAborted: () => call.signal.aborted,
  };
}
