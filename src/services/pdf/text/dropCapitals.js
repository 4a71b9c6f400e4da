import { getRight, intersectsBox } from '../../../ink/geometry';
import { findMaxBy, getMedian } from '../../../ink/sequences';

const CAPITAL_PATTERN = /^\p{Lu}$/u;

/** A drop capital spans two lines or more. */
const MIN_LINE_COUNT = 2;

/** Returns the first fragment of the lines beside a drop capital, or null. */
function findWordRemainder({ text, angle, box }, fragments) {
  if (!CAPITAL_PATTERN.test(text)) {
    return null;
  }
  // A narrow strip beside the letter, from just under its top to its baseline.
  const strip = {
    x: getRight(box),
    y: box.y + 0.2 * box.height,
    width: 0.25 * box.height,
    height: 0.6 * box.height,
  };
  const lineStarts = fragments.filter(
    other =>
      MIN_LINE_COUNT * other.box.height <= box.height &&
      other.angle === angle &&
      intersectsBox(other.box, strip),
  );
  return lineStarts.length >= MIN_LINE_COUNT
    ? findMaxBy(lineStarts, other => -other.box.y)
    : null;
}

/** Moves each drop capital into the word that it begins. */
export function joinDropCapitals(fragments) {
  const minCapitalSize =
    MIN_LINE_COUNT * getMedian(fragments.map(({ box }) => box.height));
  const replacements = new Map();
  for (const capital of fragments.filter(
    ({ box }) => box.height >= minCapitalSize,
  )) {
    const remainder = findWordRemainder(capital, fragments);
    if (remainder) {
      replacements.set(capital, []);
      replacements.set(remainder, {
        ...remainder,
        text: capital.text + remainder.text,
      });
    }
  }
  return fragments.flatMap(fragment => replacements.get(fragment) ?? fragment);
}
