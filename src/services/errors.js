/** An expected failure. The interface chooses its text for the user by `code`. */
export class ServiceError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function createAbortError() {
  return new ServiceError('aborted', 'signal was aborted');
}

export function isAbortError(error) {
  return error?.code === 'aborted';
}

/** React Native's AbortSignal has no throwIfAborted method. */
export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw createAbortError();
  }
}
