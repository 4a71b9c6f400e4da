import { ServiceError } from '../services/errors';

/** Time to begin speaking. iOS would keep the microphone open indefinitely. */
export const NO_SPEECH_TIMEOUT_MS = 8000;
/** Time without a new word that ends the recording: longer than a pause within a sentence. */
export const SILENCE_TIMEOUT_MS = 2500;
/** Time to wait for the final result, which neither platform guarantees after a stop. */
export const FINAL_RESULT_TIMEOUT_MS = 1500;

/**
 * Decides when one dictation ends and with which text. It calls exactly one of `onFinal` and
 * `onError`, unless it is cancelled, and always releases the recognizer first.
 */
export function createDictationSession(
  { onStart, onLevel, onPartial, onFinal, onError },
  { stopRecording, releaseSession },
) {
  let state = 'recording';
  let transcript = '';
  let timeoutId = setTimeout(stop, NO_SPEECH_TIMEOUT_MS);

  function replaceTimeout(callback, delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  function stop() {
    if (state === 'recording') {
      state = 'stopping';
      replaceTimeout(finishSession, FINAL_RESULT_TIMEOUT_MS);
      stopRecording();
    }
  }

  function endSession() {
    if (state !== 'ended') {
      state = 'ended';
      clearTimeout(timeoutId);
      releaseSession();
    }
  }

  function finishSession() {
    endSession();
    if (transcript) {
      onFinal(transcript);
    } else {
      onError(new ServiceError('no-speech', 'the transcript is empty'));
    }
  }

  function handleResult({ text, isFinal }) {
    // A final result can be empty although partial results had text.
    const newTranscript = text.trim() || transcript;
    const hasChanged = newTranscript !== transcript;
    transcript = newTranscript;
    if (isFinal) {
      finishSession();
    } else if (hasChanged) {
      if (state === 'recording') {
        replaceTimeout(stop, SILENCE_TIMEOUT_MS);
      }
      onPartial(transcript);
    }
  }

  function handleError(error) {
    // Recognizers also report the ordinary end of speech, or a stop, as an error.
    if (error.code === 'no-speech' || state === 'stopping') {
      finishSession();
    } else {
      endSession();
      onError(error);
    }
  }

  return {
    handleStart: onStart,
    handleLevel: onLevel,
    handleResult,
    handleError,
    stop,
    cancel: endSession,
  };
}
