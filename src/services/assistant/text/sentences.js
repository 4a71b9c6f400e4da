import { sentences as detectSentences } from 'sbd';
import { collapseWhitespace } from './words';

/** A blank line, or the position after a CJK full stop, which sbd does not detect. */
const BLOCK_BOUNDARY = /\n\s*\n|(?<=[。！？])/;

/** Splits `text` into sentences, none of which spans two paragraphs. */
export function splitSentences(text) {
  return text
    .split(BLOCK_BOUNDARY)
    .flatMap(block =>
      // Without preserve_whitespace, sbd drops closing quotation marks.
      detectSentences(collapseWhitespace(block), { preserve_whitespace: true }),
    )
    .map(sentence => sentence.trim())
    .filter(sentence => sentence !== '');
}
