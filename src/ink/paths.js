// A path is the list of { x, y } points of one stroke.

/** Returns `paths` with `transformPoint` applied to every point. */
export function transformPaths(paths, transformPoint) {
  return paths.map(path => path.map(transformPoint));
}

export function scalePaths(paths, scaleX, scaleY = scaleX) {
  return transformPaths(paths, ({ x, y }) => ({
    x: x * scaleX,
    y: y * scaleY,
  }));
}

export function interpolatePoint(a, b, fraction) {
  return { x: a.x + (b.x - a.x) * fraction, y: a.y + (b.y - a.y) * fraction };
}

/** Returns the distance along `path` from its first point to each point. */
function getArcLengths(path) {
  const arcLengths = [0];
  for (let index = 1; index < path.length; index++) {
    const dx = path[index].x - path[index - 1].x;
    const dy = path[index].y - path[index - 1].y;
    arcLengths.push(arcLengths[index - 1] + Math.sqrt(dx * dx + dy * dy));
  }
  return arcLengths;
}

export function getPathLength(path) {
  return getArcLengths(path)[path.length - 1];
}

/** Returns two or more evenly spaced points, about `step` apart, that include both ends of `path`. */
export function resamplePath(path, step) {
  const arcLengths = getArcLengths(path);
  const pathLength = arcLengths[path.length - 1];
  const segmentCount = Math.round(pathLength / step);
  const points = [path[0]];
  let index = 1;
  for (let pointIndex = 1; pointIndex < segmentCount; pointIndex++) {
    const arcLength = (pathLength * pointIndex) / segmentCount;
    while (arcLengths[index] < arcLength) {
      index++;
    }
    const fraction =
      (arcLength - arcLengths[index - 1]) /
      (arcLengths[index] - arcLengths[index - 1]);
    points.push(interpolatePoint(path[index - 1], path[index], fraction));
  }
  points.push(path[path.length - 1]);
  return points;
}

/** Weight of a zero-length segment, so that ink made only of dots has moments. */
const MIN_SEGMENT_WEIGHT = 1e-9;

/** Returns the mean, variance and covariance of the ink, weighted by arc length. */
export function getInkMoments(paths) {
  let inkLength = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumYY = 0;
  let sumXY = 0;
  for (const path of paths) {
    let previous = path[0];
    for (let index = 0; index < path.length; index++) {
      const point = path[index];
      const dx = point.x - previous.x;
      const dy = point.y - previous.y;
      const x = point.x - dx / 2;
      const y = point.y - dy / 2;
      const weight = Math.sqrt(dx * dx + dy * dy) + MIN_SEGMENT_WEIGHT;
      inkLength += weight;
      sumX += weight * x;
      sumY += weight * y;
      sumXX += weight * (x * x + (dx * dx) / 12);
      sumYY += weight * (y * y + (dy * dy) / 12);
      sumXY += weight * x * y;
      previous = point;
    }
  }
  const meanX = sumX / inkLength;
  const meanY = sumY / inkLength;
  return {
    inkLength,
    meanX,
    meanY,
    varianceX: Math.max(0, sumXX / inkLength - meanX * meanX),
    varianceY: Math.max(0, sumYY / inkLength - meanY * meanY),
    covariance: sumXY / inkLength - meanX * meanY,
  };
}
