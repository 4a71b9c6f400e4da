import { selectPlatform } from './support/nativeModules';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createDictation } from '../../src/native/dictation';
import {
  FINAL_RESULT_TIMEOUT_MS,
  NO_SPEECH_TIMEOUT_MS,
  SILENCE_TIMEOUT_MS,
} from '../../src/native/dictationSession';
import { installFakeTimers } from '../support/fakeTimers';

const { DictationModule } = NativeModules;
let dictation;
let session;

/** Returns the session's controls, and `calls`: its callbacks so far as [name, value]. */
function startSession() {
  const calls = [];
  const controls = dictation.start({
    onStart: () => calls.push(['start']),
    onLevel: level => calls.push(['level', level]),
    onPartial: text => calls.push(['partial', text]),
    onFinal: text => calls.push(['final', text]),
    onError: error => calls.push(['error', error.code]),
  });
  return { ...controls, calls };
}

function emitEvent(eventName, fields) {
  DeviceEventEmitter.emit(eventName, { sessionId: 1, ...fields });
}

function emitResult(text, fields) {
  emitEvent('dictationResult', { text, isFinal: false, ...fields });
}

installFakeTimers();
beforeEach(() => {
  DeviceEventEmitter.removeAllListeners();
  dictation = createDictation();
  session = startSession();
});

test('a session reports its start, each new partial text and the final text', () => {
  emitEvent('dictationStart');
  ['', 'capital', 'capital'].forEach(text => emitResult(text));
  emitResult(' capital of France', { isFinal: true });

  expect(session.calls).toEqual([
    ['start'],
    ['partial', 'capital'],
    ['final', 'capital of France'],
  ]);
});

test.each([
  ['an empty final result', () => emitResult('', { isFinal: true })],
  ['the end of an utterance', () => emitResult('hi', { isUtteranceEnd: true })],
  ['a no-speech error', () => emitEvent('dictationError', { code: '1110' })],
])('%s ends with the last partial text', (_, emitEnding) => {
  emitResult('hi');

  emitEnding();

  expect(session.calls.at(-1)).toEqual(['final', 'hi']);
});

test('an error after stop() keeps the text', () => {
  emitResult('hi');
  session.stop();

  emitEvent('dictationError', { code: '203' });

  expect(session.calls.at(-1)).toEqual(['final', 'hi']);
});

test('an error after stop() without text is reported as no speech', () => {
  session.stop();

  emitEvent('dictationError', { code: '203' });

  expect(session.calls).toEqual([['error', 'no-speech']]);
});

test('stop() ends the session even without a final result', () => {
  session.stop();
  emitResult('late words');

  jest.advanceTimersByTime(FINAL_RESULT_TIMEOUT_MS);

  expect(session.calls.at(-1)).toEqual(['final', 'late words']);
});

test('silence after speech closes the microphone', () => {
  emitResult('hi');

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);

  expect(DictationModule.stopRecording).toHaveBeenCalledTimes(1);
});

test('each new word keeps the microphone open', () => {
  for (let wordCount = 1; wordCount <= 10; wordCount += 1) {
    emitResult('word '.repeat(wordCount));
    jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);
  }

  expect(DictationModule.stopRecording).not.toHaveBeenCalled();
});

test('a session without speech times out', () => {
  jest.advanceTimersByTime(NO_SPEECH_TIMEOUT_MS + FINAL_RESULT_TIMEOUT_MS);

  expect(session.calls).toEqual([['error', 'no-speech']]);
});

describe.each([
  ['cancel()', () => session.cancel()],
  ['the final result', () => emitResult('hi', { isFinal: true })],
  ['an error', () => emitEvent('dictationError', { code: '1700' })],
])('after %s', (_, endSession) => {
  beforeEach(() => endSession());

  test('no callback follows', () => {
    const callCount = session.calls.length;

    emitResult('late words', { isFinal: true });
    jest.runAllTimers();

    expect(session.calls).toHaveLength(callCount);
  });

  test('the old controls cannot end the next session', () => {
    startSession();

    session.stop();
    session.cancel();

    expect(DictationModule.stopRecording).not.toHaveBeenCalled();
    expect(DictationModule.releaseSession).toHaveBeenCalledTimes(1);
  });
});

test('a second session interrupts the first', () => {
  startSession();

  expect(session.calls).toEqual([['error', 'interrupted']]);
});

test('a queued event of an earlier session is ignored', () => {
  const secondSession = startSession();

  emitResult('first', { sessionId: 1 });
  emitResult('second', { sessionId: 2 });

  expect(secondSession.calls).toEqual([['partial', 'second']]);
});

describe.each([
  {
    platformName: 'android',
    decibelValues: [-10, 4, 12],
    errorCodes: [
      ['recognizer-unavailable', 'unavailable-offline'],
      ['3', 'interrupted'],
      ['5', 'failed'],
      ['7', 'no-speech'],
      ['9', 'permission-denied'],
      ['13', 'unavailable-offline'],
    ],
  },
  {
    platformName: 'ios',
    decibelValues: [-379, -45, 0],
    errorCodes: [
      ['microphone-unavailable', 'interrupted'],
      ['102', 'unavailable-offline'],
      ['201', 'unavailable-offline'],
      ['203', 'failed'],
      ['1110', 'no-speech'],
      ['1700', 'permission-denied'],
    ],
  },
])('on $platformName', ({ platformName, decibelValues, errorCodes }) => {
  selectPlatform(platformName);

  test('levels are scaled to the range from 0 to 1', () => {
    decibelValues.forEach(decibels =>
      emitEvent('dictationLevel', { decibels }),
    );

    expect(session.calls.map(([, level]) => level)).toEqual([0, 0.5, 1]);
  });

  test.each(errorCodes)('code %s is reported as %s', (code, expectedCode) => {
    emitEvent('dictationError', { code });

    expect(session.calls).toEqual([['error', expectedCode]]);
  });
});
