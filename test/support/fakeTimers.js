import { act } from '@testing-library/react-native';

/** Runs each test of the file, or of the enclosing describe block, on fake timers. */
export function installFakeTimers() {
  beforeEach(() => {
    jest.useFakeTimers();
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

/** Advances the fake clock, settling promises and React updates on the way. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
