import { throwIfAborted } from '../../src/services/errors';

/** About the pace of a small model on a phone. */
const WORD_INTERVAL_MS = 40;

/** Passes `text` to `onText` as a prefix that grows by one word at a time. */
export async function streamWords(text, { signal, onText }) {
  const words = text.split(' ');
  for (let wordCount = 1; wordCount <= words.length; wordCount++) {
    await new Promise(resolve => setTimeout(resolve, WORD_INTERVAL_MS));
    throwIfAborted(signal);
    onText(words.slice(0, wordCount).join(' '));
  }
}
