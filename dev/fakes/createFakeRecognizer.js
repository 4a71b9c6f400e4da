import { throwIfAborted } from '../../src/services/errors';

/**
 * Creates a Recognizer that reads any ink as the first of `readings`, which are
 * separated by "|". With several readings, the result is uncertain.
 */
export function createFakeRecognizer(readings) {
  const [text, ...candidates] = readings.split('|');
  return {
    load: async () => {},
    async read(strokes, { signal } = {}) {
      throwIfAborted(signal);
      return { text, candidates, isUncertain: candidates.length > 0 };
    },
  };
}
