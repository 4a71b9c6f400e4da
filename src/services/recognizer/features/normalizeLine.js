import { getInkMoments, transformPaths } from '../paths';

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

function deslantPaths(paths) {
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
  return transformPaths(paths, ({ x, y }) => ({
    x: x - (sumDx / sumDy) * y,
    y,
  }));
}

/** Returns the paths of one line level and upright, in standard deviations of y. */
export function normalizeLine(paths) {
  const uprightPaths = deskewPaths(deslantPaths(deskewPaths(paths)));
  const { varianceX, varianceY } = getInkMoments(uprightPaths);
  const unit = Math.max(Math.sqrt(varianceY), Math.sqrt(varianceX) / 250, 1e-6);
  return transformPaths(uprightPaths, ({ x, y }) => ({
    x: x / unit,
    y: y / unit,
  }));
}
