import { throwIfAborted } from './errors';

/** Less than a frame at 60 Hz, because on a phone a timer waits for the next frame. */
const SLICE_DURATION_MS = 12;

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
