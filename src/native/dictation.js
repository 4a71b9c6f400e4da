import { NativeEventEmitter, NativeModules, Platform } from 'react-native';
import { clamp } from '../ink/geometry';
import { ServiceError } from '../services/errors';
import { createDictationSession } from './dictationSession';

/** Codes that our Kotlin and Swift modules report themselves. */
const MODULE_ERROR_CODES = {
  'recognizer-unavailable': 'unavailable-offline',
  'microphone-unavailable': 'interrupted',
};

const RECOGNIZER_ERROR_CODES = {
  android: {
    1: 'unavailable-offline', // ERROR_NETWORK_TIMEOUT
    2: 'unavailable-offline', // ERROR_NETWORK
    3: 'interrupted', // ERROR_AUDIO
    6: 'no-speech', // ERROR_SPEECH_TIMEOUT
    7: 'no-speech', // ERROR_NO_MATCH
    8: 'interrupted', // ERROR_RECOGNIZER_BUSY
    9: 'permission-denied', // ERROR_INSUFFICIENT_PERMISSIONS
    11: 'interrupted', // ERROR_SERVER_DISCONNECTED: the recognizer's process ended
    12: 'unavailable-offline', // ERROR_LANGUAGE_NOT_SUPPORTED
    13: 'unavailable-offline', // ERROR_LANGUAGE_UNAVAILABLE: no language pack
  },
  ios: {
    102: 'unavailable-offline', // The language assets are not installed.
    201: 'unavailable-offline', // Siri and Dictation are switched off.
    1107: 'interrupted', // The connection to the speech process was interrupted.
    1110: 'no-speech',
    1700: 'permission-denied',
  },
};

/** Levels from a quiet room to close speech. Android's scale is relative; iOS's is dBFS. */
const DECIBEL_RANGES = {
  android: { min: -2, max: 10 },
  ios: { min: -65, max: -25 },
};

function convertError(nativeCode) {
  return new ServiceError(
    MODULE_ERROR_CODES[nativeCode] ??
      RECOGNIZER_ERROR_CODES[Platform.OS][nativeCode] ??
      'failed',
    `the speech recognizer reported code ${nativeCode}`,
  );
}

function convertLevel(decibels) {
  const { min, max } = DECIBEL_RANGES[Platform.OS];
  return clamp((decibels - min) / (max - min), 0, 1);
}

/** On-device dictation through our DictationModule. One session runs at a time. */
export function createDictation() {
  const { DictationModule } = NativeModules;
  const emitter = new NativeEventEmitter(DictationModule);
  let activeSession = null;
  let activeSessionId = 0;

  /** Events of a released session can still be queued, so each carries its session's id. */
  function addSessionListener(eventName, handleEvent) {
    emitter.addListener(eventName, event => {
      if (activeSession && event.sessionId === activeSessionId) {
        handleEvent(event);
      }
    });
  }

  addSessionListener('dictationStart', () => activeSession.handleStart());
  addSessionListener('dictationLevel', ({ decibels }) =>
    activeSession.handleLevel(convertLevel(decibels)),
  );
  // After the end of an utterance, iOS 18 restarts its transcript without a final result.
  addSessionListener('dictationResult', ({ text, isFinal, isUtteranceEnd }) =>
    activeSession.handleResult({ text, isFinal: isFinal || isUtteranceEnd }),
  );
  addSessionListener('dictationError', ({ code }) =>
    activeSession.handleError(convertError(code)),
  );

  function start(handlers) {
    activeSession?.handleError(
      new ServiceError('interrupted', 'another dictation session started'),
    );
    const session = createDictationSession(handlers, {
      stopRecording: () => DictationModule.stopRecording(),
      releaseSession() {
        activeSession = null;
        DictationModule.releaseSession();
      },
    });
    activeSession = session;
    activeSessionId += 1;
    DictationModule.startSession(activeSessionId);
    return { stop: session.stop, cancel: session.cancel };
  }

  return { start };
}
