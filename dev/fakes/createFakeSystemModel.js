import { ServiceError } from '../../src/services/errors';
import { streamWords } from './streamWords';

const CANNED_OUTPUT = 'This is a **canned** answer from the system model.';

/** Creates a system model. `outcome` is 'unavailable', 'answer', or an error code such as 'refused'. */
export function createFakeSystemModel(outcome = 'unavailable') {
  async function generateText(_messages, { signal, onOutput }) {
    if (outcome !== 'answer') {
      throw new ServiceError(outcome, `outcome is "${outcome}"`);
    }
    await streamWords(CANNED_OUTPUT, { signal, onText: onOutput });
    return { output: CANNED_OUTPUT, isTruncated: false };
  }

  return { isAvailable: () => outcome !== 'unavailable', generateText };
}
