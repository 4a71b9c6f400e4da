import { fitText, getCompleteSentences } from '../text/fitText';
import { convertSettledText, convertToPlainText } from './plainText';

/**
 * Past this fraction of the limit, words wait for the end of their sentence,
 * since written words cannot be taken back when the sentence does not fit.
 */
const WORD_BY_WORD_FRACTION = 0.5;

/**
 * Turns a model's growing output into plain text that only ever grows, by whole
 * words, to at most `maxLength` characters. `onText` receives each new text.
 */
export function createAnswerStream({ maxLength, onText }) {
  let writtenText = '';
  let isFull = false;

  function writeText(text) {
    if (text.length > writtenText.length && text.startsWith(writtenText)) {
      writtenText = text;
      onText(text);
    }
  }

  /** Ends the answer with as much of `text`, which is unfinished or too long, as reads well. */
  function writeTruncatedText(text) {
    isFull = true;
    writeText(fitText(`${text} …`, Math.min(maxLength, text.length + 1)));
    if (writtenText && !/[.!?…。！？]["”)]?$/.test(writtenText)) {
      writeText(`${writtenText}…`);
    }
  }

  function updateOutput(partialOutput) {
    if (isFull) {
      return;
    }
    const text = convertSettledText(partialOutput);
    if (text.length > maxLength) {
      writeTruncatedText(text);
    } else if (text.length > WORD_BY_WORD_FRACTION * maxLength) {
      writeText(getCompleteSentences(text));
    } else {
      writeText(text);
    }
  }

  /** `isTruncated` is true when the model was stopped before it had finished. */
  function finishOutput({ output, isTruncated }) {
    const text = convertToPlainText(output);
    if (isFull || text === '') {
      return;
    }
    if (
      isTruncated ||
      text.length > maxLength ||
      !text.startsWith(writtenText)
    ) {
      writeTruncatedText(text);
    } else {
      writeText(text);
    }
  }

  return {
    updateOutput,
    finishOutput,
    getText: () => writtenText,
    isFull: () => isFull,
  };
}
