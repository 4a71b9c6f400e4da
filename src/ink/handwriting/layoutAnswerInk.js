import { getBottom, getBoundingBox, getCenter } from '../geometry';
import { getGlyphPolylines, layoutText } from './layoutText';

/** Distance from a margin answer's box to the rule on its left, in line heights. */
export const MARGIN_RULE_GAP_RATIO = 0.4;

/** The rule is lowered by this many line heights, to span ascenders to descenders. */
const MARGIN_RULE_SHIFT_RATIO = 0.28;
const MARGIN_RULE_OPACITY = 0.5;

/** Markers use this look's digits in every look, because Paper's 1 is a bare line. */
const MARKER_LOOK_ID = 'pocket';

/** Diagonal of a marker's number, as a fraction of its circle's diameter. */
const MARKER_NUMBER_RATIO = 0.6;
const CIRCLE_SEGMENT_COUNT = 40;

export function getAnswerBox({ originX, originY, width, height }) {
  return { x: originX, y: originY, width, height };
}

function createMarginRule(box, lineHeight) {
  const x = box.x - MARGIN_RULE_GAP_RATIO * lineHeight;
  const shift = MARGIN_RULE_SHIFT_RATIO * lineHeight;
  return {
    points: [
      { x, y: box.y + shift },
      { x, y: getBottom(box) + shift },
    ],
    opacity: MARGIN_RULE_OPACITY,
  };
}

function createCircle(center, radius) {
  const points = Array.from(
    { length: CIRCLE_SEGMENT_COUNT + 1 },
    (_, index) => {
      const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
      return {
        x: center.x + radius * Math.cos(angle),
        y: center.y + radius * Math.sin(angle),
      };
    },
  );
  return { points, opacity: 1 };
}

function layoutMarker(text, box) {
  const layout = layoutText(text, {
    lookId: MARKER_LOOK_ID,
    x: 0,
    y: 0,
    width: Infinity,
  });
  const inkBox = getBoundingBox(getGlyphPolylines(layout).flat());
  const diameter = Math.min(box.width, box.height);
  const ratio =
    (MARKER_NUMBER_RATIO * diameter) / Math.hypot(inkBox.width, inkBox.height);
  const center = getCenter(box);
  return {
    ...layout,
    x: center.x - getCenter(inkBox).x * ratio,
    y: center.y - getCenter(inkBox).y * ratio,
    scale: layout.scale * ratio,
    strokeWidth: layout.strokeWidth * ratio,
    ornament: createCircle(center, diameter / 2),
  };
}

/**
 * Returns the layout of `answerInk` in the look `lookId`, fitted to the stored
 * box. The screen and the export both draw it.
 */
export function layoutAnswerInk(answerInk, lookId) {
  const { text, role, lineHeight } = answerInk;
  const box = getAnswerBox(answerInk);
  if (role === 'marker') {
    return layoutMarker(text, box);
  }
  const layout = layoutText(text, {
    lookId,
    x: box.x,
    y: box.y,
    width: box.width,
    lineHeight,
    seed: answerInk.noteId ?? answerInk.id,
    maxLineCount: Math.max(1, Math.round(box.height / lineHeight)),
  });
  return role === 'margin'
    ? { ...layout, ornament: createMarginRule(box, lineHeight) }
    : layout;
}
