import { ServiceError } from '../../src/services/errors';

/** Creates a CalendarReader that returns `events`, or rejects with `errorCode`. */
export function createFakeCalendarReader({ events = [], errorCode } = {}) {
  async function today() {
    if (errorCode) {
      throw new ServiceError(errorCode, `errorCode is "${errorCode}"`);
    }
    return events;
  }

  return { today };
}
