// Lengths are in displayed page points.
import { MAX_ANSWER_LENGTH } from '../constants/answerLengths';
import {
  clamp,
  expandBox,
  getBottom,
  getBoundingBox,
  getCenter,
  getDistance,
  getDistanceToBox,
  getRight,
  intersectsBox,
  mergeBoxes,
} from './geometry';
import { getAnswerBox, MARGIN_RULE_GAP_RATIO } from './handwriting';
import { findMaxBy, groupOverlapping } from './sequences';

const LETTER_WIDTH = 612;

/** Blank space between an answer and the text, other ink or the side of the page. */
const CLEARANCE = 5;

/** Share of a wide margin that stays blank beside the body text. */
const BODY_GAP_RATIO = 0.07;

const VERTICAL_PAGE_PADDING = 18;

const MIN_LINE_HEIGHT = 9;
const MAX_LINE_HEIGHT = 15;

/** Line widths in line heights. The minimum holds one long word. */
const MIN_WIDTH_RATIO = 5;
const PREFERRED_WIDTH_RATIO = 9;
const MAX_WIDTH_RATIO = 12;

/** Measured on prose in the widest look: characters per line height of width. */
const CHARACTER_DENSITY = 2.6;
const WRAP_LOSS_PER_LINE = 2.5;

/** Answer lengths: one definition, and a good explanation. */
const MIN_ANSWER_LENGTH = 140;
const PREFERRED_ANSWER_LENGTH = 260;

/** More lines do not fit on a phone's screen at a readable size. */
const MAX_LINE_COUNT = 24;

/** An answer that starts farther from its mark no longer reads as belonging to it. */
const MAX_MARK_DISTANCE = 160;

const MARKER_SIZE = 13;

/** Handwriting grows with a page that is larger than Letter, such as a slide. */
export function getPageScale({ width, height }) {
  return Math.max(1, Math.min(width, height) / LETTER_WIDTH);
}

/** Returns the boxes that a page's strokes and answers cover. */
export function getOccupiedBoxes({ strokes, answers }) {
  return [
    ...strokes.map(({ points, width }) =>
      expandBox(getBoundingBox(points), width / 2),
    ),
    ...answers.map(getAnswerBox),
  ];
}

function getObstacles(content, occupiedBoxes) {
  return [...content.words.map(word => word.box), ...occupiedBoxes];
}

/** Returns the bounds of the body text, without stamps or numbers in the margins. */
function getBodyBox(words) {
  const clusters = groupOverlapping(words, ({ box }) => [
    box.x,
    getRight(box) + CLEARANCE,
  ]);
  const largest = findMaxBy(clusters, cluster => cluster.length);
  return mergeBoxes(
    clusters
      .filter(cluster => cluster.length >= largest.length / 10)
      .flatMap(cluster => cluster.map(word => word.box)),
  );
}

/** Returns { x, width, lineHeight } for each side margin that is wide enough. */
function getMargins({ size, words }) {
  const bodyBox = getBodyBox(words);
  const maxLineHeight = MAX_LINE_HEIGHT * getPageScale(size);

  function fitText(marginWidth) {
    const bodyGap = clamp(
      BODY_GAP_RATIO * marginWidth,
      CLEARANCE,
      2 * CLEARANCE,
    );
    const freeWidth = marginWidth - bodyGap - CLEARANCE;
    const lineHeight = Math.floor(
      clamp(freeWidth / PREFERRED_WIDTH_RATIO, MIN_LINE_HEIGHT, maxLineHeight),
    );
    const ruleGap = MARGIN_RULE_GAP_RATIO * lineHeight;
    const width = Math.min(freeWidth - ruleGap, MAX_WIDTH_RATIO * lineHeight);
    return { width, lineHeight, ruleGap, bodyGap };
  }

  const right = fitText(size.width - getRight(bodyBox));
  const left = fitText(bodyBox.x);
  return [
    { ...right, x: getRight(bodyBox) + right.bodyGap + right.ruleGap },
    { ...left, x: bodyBox.x - left.bodyGap - left.width },
  ].filter(({ width, lineHeight }) => width >= MIN_WIDTH_RATIO * lineHeight);
}

/** Returns the { top, bottom } ranges of `margin` that no obstacle enters. */
function getFreeRanges({ x, width, ruleGap }, obstacles, pageHeight) {
  const strip = {
    x: x - ruleGap,
    y: 0,
    width: width + ruleGap,
    height: pageHeight,
  };
  const ranges = [];
  let top = VERTICAL_PAGE_PADDING;
  for (const box of obstacles
    .filter(obstacle => intersectsBox(obstacle, strip))
    .sort((a, b) => a.y - b.y)) {
    ranges.push({ top, bottom: box.y - CLEARANCE });
    top = Math.max(top, getBottom(box) + CLEARANCE);
  }
  return [...ranges, { top, bottom: pageHeight - VERTICAL_PAGE_PADDING }];
}

/** Starts level with the mark, or higher if the answer needs the room. */
function fitBox({ x, width, lineHeight }, { top, bottom }, markBox) {
  const lineLength =
    (CHARACTER_DENSITY * width) / lineHeight - WRAP_LOSS_PER_LINE;
  const preferredHeight =
    Math.ceil(PREFERRED_ANSWER_LENGTH / lineLength) * lineHeight;
  const y = Math.max(
    top,
    clamp(bottom - preferredHeight, markBox.y - MAX_MARK_DISTANCE, markBox.y),
  );
  const lineCount = Math.min(
    Math.floor((bottom - y) / lineHeight),
    MAX_LINE_COUNT,
  );
  const maxLength = Math.min(
    Math.floor(lineCount * lineLength),
    MAX_ANSWER_LENGTH,
  );
  return { x, y, width, height: lineCount * lineHeight, lineHeight, maxLength };
}

/**
 * Returns free space { x, y, width, height, lineHeight, maxLength } in the outer
 * margin nearest to `markBox`, or null if a useful answer fits in neither.
 */
export function findMarginBox({ content, markBox, occupiedBoxes }) {
  if (content.words.length === 0) {
    return null;
  }
  const obstacles = getObstacles(content, occupiedBoxes);
  const boxes = getMargins(content)
    .flatMap(margin =>
      getFreeRanges(margin, obstacles, content.size.height).map(range =>
        fitBox(margin, range, markBox),
      ),
    )
    .filter(
      ({ y, maxLength }) =>
        maxLength >= MIN_ANSWER_LENGTH &&
        y <= getBottom(markBox) + MAX_MARK_DISTANCE,
    );
  const markCenter = getCenter(markBox);
  return findMaxBy(boxes, box => -getDistanceToBox(markCenter, box)) ?? null;
}

/** Returns squares across the page, from just above `markBox` to just below it. */
function listMarkerCandidates(markBox, pageSize, size) {
  const step = size / 2;
  const top = Math.max(0, markBox.y - 2 * size);
  const bottom = Math.min(getBottom(markBox) + size, top + 8 * size);
  const candidates = [];
  for (let y = top; y <= Math.max(top, bottom); y += step) {
    for (let x = 0; x <= Math.max(0, pageSize.width - size); x += step) {
      const clampedY = Math.min(y, pageSize.height - size);
      candidates.push({ x, y: clampedY, width: size, height: size });
    }
  }
  return candidates;
}

/** Returns the square for a numbered marker by `markBox`, blank if any is. */
export function findMarkerBox({ content, markBox, occupiedBoxes }) {
  const size = MARKER_SIZE * getPageScale(content.size);
  const corner = { x: getRight(markBox), y: markBox.y };
  // Any side of the mark will do; its top right corner is preferred.
  const candidates = listMarkerCandidates(markBox, content.size, size)
    .map(box => ({
      box,
      cost:
        getDistanceToBox(getCenter(box), markBox) +
        getDistance(getCenter(box), corner) / 4,
    }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ box }) => box);
  const searchBox = mergeBoxes(candidates);
  const obstacles = getObstacles(content, occupiedBoxes)
    .map(box => expandBox(box, 1))
    .filter(box => intersectsBox(box, searchBox));
  const blankBox = candidates.find(
    box => !obstacles.some(obstacle => intersectsBox(obstacle, box)),
  );
  return { ...(blankBox ?? candidates[0]), lineHeight: size };
}
