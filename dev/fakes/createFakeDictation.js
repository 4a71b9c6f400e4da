import { ServiceError } from '../../src/services/errors';

const TICK_DURATION_MS = 80;
const TICKS_PER_WORD = 4;

/** Silence after the last word that ends the session, as on a phone. */
const SILENCE_TICK_COUNT = 40;

const START_ERROR_CODES = [
  'permission-denied',
  'unavailable-offline',
  'failed',
];

function getSpokenWords(text, outcome) {
  const words = text.split(' ');
  if (outcome === 'no-speech') {
    return [];
  }
  return outcome === 'interrupted'
    ? words.slice(0, Math.ceil(words.length / 2))
    : words;
}

/**
 * Creates a Dictation that speaks `text` word by word. `outcome` is 'final', 'endless'
 * (it listens until stopped) or the code of the error in which the session ends.
 */
export function createFakeDictation({
  text = 'what is the capital of France',
  outcome = 'final',
} = {}) {
  const words = getSpokenWords(text, outcome);
  const speechTickCount = words.length * TICKS_PER_WORD;

  function start({ onStart, onLevel, onPartial, onFinal, onError }) {
    let tickIndex = 0;
    let heardText = '';
    let timer = setInterval(runTick, TICK_DURATION_MS);

    function cancel() {
      clearInterval(timer);
    }

    function failSession(code) {
      cancel();
      onError(new ServiceError(code, `outcome is "${outcome}"`));
    }

    function finishSession() {
      if (heardText === '') {
        failSession('no-speech');
      } else {
        cancel();
        onFinal(heardText);
      }
    }

    function speakTick() {
      onLevel(0.25 + 0.75 * Math.abs(Math.sin(tickIndex * 0.7)));
      if (tickIndex % TICKS_PER_WORD === 0) {
        heardText = words.slice(0, tickIndex / TICKS_PER_WORD).join(' ');
        onPartial(heardText);
      }
    }

    function runTick() {
      if (START_ERROR_CODES.includes(outcome)) {
        failSession(outcome);
      } else if (tickIndex === 0) {
        onStart();
      } else if (tickIndex <= speechTickCount) {
        speakTick();
      } else if (outcome === 'interrupted') {
        failSession(outcome);
      } else if (
        outcome === 'endless' ||
        tickIndex < speechTickCount + SILENCE_TICK_COUNT
      ) {
        onLevel(0);
      } else {
        finishSession();
      }
      tickIndex += 1;
    }

    function stop() {
      cancel();
      timer = setInterval(finishSession, TICK_DURATION_MS);
    }

    return { stop, cancel };
  }

  return { start };
}
