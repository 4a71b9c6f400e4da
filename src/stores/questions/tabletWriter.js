import { v4 as createId } from 'uuid';
import {
  countFreeLines,
  findFreeLines,
  getColumn,
} from '../../ink/answerPlacement';
import { LINE_HEIGHT, wrapText } from '../../ink/handwriting';
import { getPageRef } from '../../services/storage/pageRefs';
import {
  createOccupancyTest,
  ensureBlankPageAfter,
  ensurePageSize,
  findCursor,
} from './tabletPages';

/**
 * Returns a function that flows a text over free lines, from the point `start` of
 * `pageRef` (by default the cursor), and adds pages as needed. It returns one
 * segment, an AnswerInk, for each run of lines, and does not save them. When it is
 * called again with a longer or shorter text, no line moves.
 */
export function createTabletWriter(
  stores,
  { pageRef: firstPageRef, start, blankPageSize, fields },
) {
  const lookId = stores.settings.getState().look;
  const captionLineCount = fields.caption ? 1 : 0;
  let segments = [];

  function getAnswerArea(pageRef) {
    return ensurePageSize(stores, pageRef, blankPageSize).answerArea;
  }

  function createSegment(pageRef, column, y) {
    return {
      ...fields,
      ...getPageRef(pageRef),
      id: createId(),
      originX: column.x,
      originY: y + captionLineCount * LINE_HEIGHT,
      width: column.width,
      height: LINE_HEIGHT,
      lineHeight: LINE_HEIGHT,
    };
  }

  function allocateSegment(pageRef, point, text) {
    const column = getColumn(getAnswerArea(pageRef), point.x);
    const lineCount =
      captionLineCount + wrapText(text, { lookId, width: column.width }).length;
    const y = findFreeLines(
      column,
      { startY: point.y, lineCount },
      createOccupancyTest(stores, pageRef),
    );
    if (y !== null) {
      return createSegment(pageRef, column, y);
    }
    const blankPageRef = ensureBlankPageAfter(stores, pageRef);
    const blankColumn = getColumn(getAnswerArea(blankPageRef));
    return createSegment(blankPageRef, blankColumn, blankColumn.y);
  }

  /** Gives `segment` the text from `textOffset` that fits its lines and the free ones below. */
  function fillSegment(segment, fullText, textOffset) {
    const text = fullText.slice(textOffset);
    const lines = wrapText(text, { lookId, width: segment.width });
    const freeLineCount = countFreeLines(
      getColumn(getAnswerArea(segment), segment.originX),
      segment.originY + segment.height,
      createOccupancyTest(stores, segment),
    );
    const lineCount = Math.min(
      lines.length,
      segment.height / LINE_HEIGHT + freeLineCount,
    );
    return {
      ...segment,
      text: text.slice(0, lines[lineCount]?.startIndex),
      textOffset,
      height: lineCount * LINE_HEIGHT,
    };
  }

  function allocateNextSegment(previous, text) {
    if (previous) {
      const y = previous.originY + previous.height;
      return allocateSegment(previous, { x: previous.originX, y }, text);
    }
    const point =
      start ?? findCursor(stores, firstPageRef, getAnswerArea(firstPageRef));
    return allocateSegment(firstPageRef, point, text);
  }

  return function flowText(text) {
    const previousSegments = segments;
    segments = [];
    let textOffset = 0;
    while (textOffset < text.length) {
      const segment =
        previousSegments[segments.length] ??
        allocateNextSegment(segments.at(-1), text.slice(textOffset));
      // A segment that is followed by another keeps its end.
      const endOffset = previousSegments[segments.length + 1]?.textOffset;
      segments.push(fillSegment(segment, text.slice(0, endOffset), textOffset));
      textOffset += segments.at(-1).text.length;
    }
    const segmentRefs = segments.map(({ id, tabletPageIndex }) => ({
      id,
      tabletPageIndex,
    }));
    return segments.map(segment => ({ ...segment, segmentRefs }));
  };
}
