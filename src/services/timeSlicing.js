import { throwIfAborted } from './errors';

/** Time that a task may hold the JavaScript thread: one frame at 60 Hz. */
const SLICE_DURATION_MS = 16;

/**
 * Returns an async function that a long task awaits between units of work. It
 * yields to the event loop once per slice, and throws when `signal` is aborted.
 */
export function createTimeSlicer(signal) {
  let sliceStartTime = Date.now();

  return async function yieldWhenDue() {
    if (Date.now() - sliceStartTime >= SLICE_DURATION_MS) {
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
    throwIfAborted(signal);
  };
}
