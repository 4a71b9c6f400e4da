import { getBottom, mergeBoxes } from '../../../ink/geometry';
import { getMedian, splitWhen } from '../../../ink/sequences';
import { createRotationMatrix, transformBox } from '../matrix';
import { splitIntoBlocks } from './blocks';
import { joinDropCapitals } from './dropCapitals';
import { extractFragments } from './fragments';
import {
  collectCompounds,
  getLineSeparator,
  hasDiscretionaryHyphen,
} from './lineBreaks';
import { groupIntoRows } from './rows';
import { buildWords } from './words';

/** The body comes first, before any rotated labels, stamps and watermarks. */
function groupByAngle(fragments) {
  const sortedFragments = [...fragments].sort((a, b) => a.angle - b.angle);
  return splitWhen(sortedFragments, (a, b) => a.angle !== b.angle).sort(
    (a, b) => b.length - a.length,
  );
}

function buildBlockLines({ fragments, isRunningHead }) {
  const rows = groupIntoRows(fragments);
  const rowBoxes = rows.map(row => mergeBoxes(row.map(({ box }) => box)));
  const block = {
    box: mergeBoxes(rowBoxes),
    angle: fragments[0].angle,
    lineGap: getMedian(
      rowBoxes.slice(1).map((box, index) => box.y - getBottom(rowBoxes[index])),
    ),
    isRunningHead,
  };
  return rows.map((row, index) => ({
    words: buildWords(row),
    box: rowBoxes[index],
    fontSize: getMedian(row.map(({ box }) => box.height)),
    block,
  }));
}

function buildLines(fragments, size) {
  return groupByAngle(fragments).flatMap(angleFragments => {
    const pageToText = createRotationMatrix(-angleFragments[0].angle);
    const pageBox = transformBox(pageToText, { x: 0, y: 0, ...size });
    return splitIntoBlocks(angleFragments, pageBox).flatMap(buildBlockLines);
  });
}

function convertToPageBox(box, angle) {
  return angle === 0 ? box : transformBox(createRotationMatrix(angle), box);
}

function joinLines(lines) {
  const compounds = collectCompounds(lines);
  const words = [];
  let text = '';

  function appendLineBreak(previous, line) {
    const separator = getLineSeparator(previous, line);
    if (!separator && hasDiscretionaryHyphen(previous, line, compounds)) {
      text = text.slice(0, -1);
      words.at(-1).endIndex = text.length;
    }
    text += separator;
  }

  lines.forEach((line, lineIndex) => {
    if (lineIndex > 0) {
      appendLineBreak(lines[lineIndex - 1], line);
    }
    line.words.forEach((word, wordIndex) => {
      text += wordIndex > 0 ? word.separator + word.text : word.text;
      words.push({
        text: word.text,
        box: convertToPageBox(word.box, line.block.angle),
        angle: line.block.angle,
        fontSize: line.fontSize,
        lineIndex,
        startIndex: text.length - word.text.length,
        endIndex: text.length,
      });
    });
  });
  return { text, words };
}

/**
 * Builds a page's content from pdf.js's text content and viewport. Boxes are in
 * displayed page coordinates.
 * - text: in reading order, with a blank line between paragraphs.
 * - words: { text, box, angle, fontSize, lineIndex, startIndex, endIndex } in that
 *   order. The indexes are into `text`, which omits a hyphen that only splits a word.
 * - blockBoxes: the columns and other blocks of text, without running heads.
 */
export function buildPageContent(textContent, viewport) {
  const size = { width: viewport.width, height: viewport.height };
  const fragments = joinDropCapitals(extractFragments(textContent, viewport));
  const lines = buildLines(fragments, size);
  const blockBoxes = [...new Set(lines.map(line => line.block))]
    .filter(block => !block.isRunningHead)
    .map(block => convertToPageBox(block.box, block.angle));
  return { size, ...joinLines(lines), blockBoxes };
}
