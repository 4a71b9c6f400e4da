import {
  getInkMoments,
  resamplePath,
  transformPaths,
} from '../../../ink/paths';

/** The interquartile range of y in a typical line, and its least value, in standard deviations. */
const TYPICAL_QUARTILE_RANGE = 1.3;
const MIN_QUARTILE_RANGE = 0.6;

/** Bounds the point count of ink that is nearly flat. */
const MAX_ASPECT_RATIO = 250;

/** Returns the dy/dx of the baseline of ink with the given moments. */
export function estimateSlope({ covariance, varianceX, varianceY }) {
  return covariance / (varianceX + 8 * varianceY + 1e-9);
}

function deskewPaths(paths) {
  const moments = getInkMoments(paths);
  const slope = estimateSlope(moments);
  return transformPaths(paths, ({ x, y }) => ({
    x: x - moments.meanX,
    y: y - moments.meanY - slope * (x - moments.meanX),
  }));
}

/** Returns the mean dx/dy of the downstrokes in `paths`. */
export function estimateSlant(paths) {
  let sumDx = 0;
  let sumDy = 1e-9;
  for (const path of paths) {
    for (let index = 2; index < path.length; index++) {
      const dx = path[index].x - path[index - 2].x;
      const dy = path[index].y - path[index - 2].y;
      if (dy > Math.abs(dx)) {
        sumDx += dx;
        sumDy += dy;
      }
    }
  }
  return sumDx / sumDy;
}

function deslantPaths(paths) {
  const slant = estimateSlant(paths);
  return transformPaths(paths, ({ x, y }) => ({ x: x - slant * y, y }));
}

function getVerticalQuartiles(paths, step) {
  const points = paths.flatMap(path => resamplePath(path, step));
  const heights = Float64Array.from(points, ({ y }) => y).sort();
  return [0.25, 0.5, 0.75].map(
    fraction => heights[Math.floor(fraction * heights.length)],
  );
}

/**
 * Returns the paths of one line level, upright and centred on y = 0. The unit is about one
 * standard deviation of y, and less when tall stems would leave small letters too few points.
 */
export function normalizeLine(paths) {
  const uprightPaths = deskewPaths(deslantPaths(deskewPaths(paths)));
  const { varianceX, varianceY } = getInkMoments(uprightPaths);
  const deviation = Math.max(
    Math.sqrt(varianceY),
    Math.sqrt(varianceX) / MAX_ASPECT_RATIO,
    1e-6,
  );
  const [upperY, medianY, lowerY] = getVerticalQuartiles(
    uprightPaths,
    deviation / 2,
  );
  const quartileRange = Math.max(
    (lowerY - upperY) / deviation,
    MIN_QUARTILE_RANGE,
  );
  const unit = deviation * Math.sqrt(quartileRange / TYPICAL_QUARTILE_RANGE);
  return transformPaths(uprightPaths, ({ x, y }) => ({
    x: x / unit,
    y: (y - medianY) / unit,
  }));
}
