import {
  clamp,
  expandBox,
  getBoundingBox,
  getDistance,
  intersectsBox,
} from './geometry';
import {
  getAnswerBox,
  getGlyphPolylines,
  getSystemTextRuns,
  layoutAnswerInk,
} from './handwriting';

function getDistanceToSegment(point, start, end) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) {
    return getDistance(point, start);
  }
  const dotProduct =
    (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const along = clamp(dotProduct / squaredLength, 0, 1);
  return getDistance(point, {
    x: start.x + deltaX * along,
    y: start.y + deltaY * along,
  });
}

/** Returns true when `a` and `b` lie on opposite sides of the line through `start` and `end`. */
function straddlesLine(a, b, start, end) {
  const getSide = ({ x, y }) =>
    (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);
  return getSide(a) * getSide(b) < 0;
}

/** Returns true when the segment [start, end] comes within `tolerance` of the polyline `points`. */
function touchesPolyline([start, end], points, tolerance) {
  return points.some((point, index) => {
    const nextPoint = points[index + 1] ?? point;
    return (
      getDistanceToSegment(point, start, end) <= tolerance ||
      getDistanceToSegment(start, point, nextPoint) <= tolerance ||
      getDistanceToSegment(end, point, nextPoint) <= tolerance ||
      (straddlesLine(point, nextPoint, start, end) &&
        straddlesLine(start, end, point, nextPoint))
    );
  });
}

/** Returns the glyphs of `answer`, and a line through each run of system text. */
function getAnswerPolylines(answer, lookId) {
  const layout = layoutAnswerInk(answer, lookId);
  const runLines = getSystemTextRuns(layout).map(({ x, y, width, fontSize }) =>
    [x, x + width].map(endX => ({ x: endX, y: y - fontSize / 2 })),
  );
  return [...getGlyphPolylines(layout), ...runLines];
}

/**
 * Returns the eraser of one gesture. Its `moveTo(point)` adds to `erasedIds` the
 * strokes and answers within `radius` of the path from the previous point, so a
 * fast move skips nothing, and returns true when it added any.
 */
export function createEraser({ radius, findStrokesInBox, answers, lookId }) {
  const erasedIds = new Set();
  const polylinesByAnswer = new Map();
  let previousPoint = null;

  function touchesAnswer(segment, answer) {
    if (!polylinesByAnswer.has(answer)) {
      polylinesByAnswer.set(answer, getAnswerPolylines(answer, lookId));
    }
    return polylinesByAnswer
      .get(answer)
      .some(points => touchesPolyline(segment, points, radius));
  }

  function moveTo(point) {
    const segment = [previousPoint ?? point, point];
    const box = expandBox(getBoundingBox(segment), radius);
    const hitStrokes = findStrokesInBox(box).filter(
      ({ id, points, width }) =>
        !erasedIds.has(id) &&
        touchesPolyline(segment, points, radius + width / 2),
    );
    const hitAnswers = answers.filter(
      answer =>
        !erasedIds.has(answer.id) &&
        intersectsBox(box, getAnswerBox(answer)) &&
        touchesAnswer(segment, answer),
    );
    const hitItems = [...hitStrokes, ...hitAnswers];
    hitItems.forEach(({ id }) => erasedIds.add(id));
    previousPoint = point;
    return hitItems.length > 0;
  }

  return { erasedIds, moveTo };
}
