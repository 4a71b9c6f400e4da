// A font has shapes but no stroke order. A recorded glyph, the template, supplies
// the order: each of its strokes is matched to the most similar walk on the skeleton.
import { sumBy } from '../../../src/ink/sequences';
import {
  getInkMoments,
  resamplePath,
  transformPaths,
} from '../../../src/ink/paths';

/** In pixels. A walk may advance twice as fast as its template, or stand still. */
const TEMPLATE_STEP = 1.8;
const MAX_WALK_STEP = 3.7;
const COVERAGE_RADIUS = 3;

/** Weight of a point's squared offset from the template, against that of its step. */
const POSITION_WEIGHT = 0.015;

/** The cost of leaving the whole skeleton uncovered. */
const OMISSION_WEIGHT = 14;

/** Offsets the freedom that a template gains from each pen lift. */
const STROKE_COST = 0.25;

/** Only the templates nearest in shape are matched, because matching is slow. */
const MAX_TEMPLATE_COUNT = 14;

function getSquaredLength(dx, dy) {
  return dx * dx + dy * dy;
}

/** The added variance keeps the width of a straight line above zero. */
function getFrame(paths) {
  const { meanX, meanY, varianceX, varianceY, covariance } =
    getInkMoments(paths);
  const addedVariance = 0.002 * (varianceX + varianceY) + 1e-9;
  const shear = covariance / (varianceY + addedVariance);
  return {
    meanX,
    meanY,
    shear,
    width: Math.sqrt(varianceX - shear * covariance + addedVariance),
    height: Math.sqrt(varianceY + addedVariance),
  };
}

/** Returns `paths` with the position, size and slant of the frame `target`. */
function alignPaths(paths, target) {
  const source = getFrame(paths);
  return transformPaths(paths, ({ x, y }) => {
    const uprightX = x - source.meanX - source.shear * (y - source.meanY);
    const dy = ((y - source.meanY) * target.height) / source.height;
    return {
      x:
        target.meanX +
        (uprightX * target.width) / source.width +
        target.shear * dy,
      y: target.meanY + dy,
    };
  });
}

/** Returns the least cost of a walk to each pixel after one more step, and the pixel before it. */
function advanceWalks({ pixels, neighborLists }, previousCosts, start, end) {
  const costs = new Float64Array(pixels.length).fill(Infinity);
  const sourceIndexes = new Uint16Array(pixels.length);
  pixels.forEach(({ x, y }, index) => {
    for (const sourceIndex of neighborLists[index]) {
      const source = pixels[sourceIndex];
      const cost =
        previousCosts[sourceIndex] +
        getSquaredLength(
          x - source.x - (end.x - start.x),
          y - source.y - (end.y - start.y),
        );
      if (cost < costs[index]) {
        costs[index] = cost;
        sourceIndexes[index] = sourceIndex;
      }
    }
    costs[index] += POSITION_WEIGHT * getSquaredLength(x - end.x, y - end.y);
  });
  return { costs, sourceIndexes };
}

/** Viterbi search for the { path, cost } on `graph` that best follows `templatePath`. */
function matchPath(graph, templatePath) {
  const points = resamplePath(templatePath, TEMPLATE_STEP);
  const steps = [{ costs: new Float64Array(graph.pixels.length) }];
  for (let index = 1; index < points.length; index++) {
    steps.push(
      advanceWalks(
        graph,
        steps[index - 1].costs,
        points[index - 1],
        points[index],
      ),
    );
  }
  const cost = Math.min(...steps.at(-1).costs);
  const pixelIndexes = [steps.at(-1).costs.indexOf(cost)];
  for (const { sourceIndexes } of steps.slice(1).reverse()) {
    pixelIndexes.unshift(sourceIndexes[pixelIndexes[0]]);
  }
  return { path: pixelIndexes.map(index => graph.pixels[index]), cost };
}

/** Returns the distance from each of `points` to the nearest of `targets`. */
function getNearestDistances(points, targets) {
  return points.map(({ x, y }) => {
    let squaredDistance = Infinity;
    for (const target of targets) {
      squaredDistance = Math.min(
        squaredDistance,
        getSquaredLength(x - target.x, y - target.y),
      );
    }
    return Math.sqrt(squaredDistance);
  });
}

function getChamferDistance(pixels, paths) {
  const points = paths.flatMap(path => resamplePath(path, 3 * TEMPLATE_STEP));
  return sumBy(
    [getNearestDistances(points, pixels), getNearestDistances(pixels, points)],
    distances => sumBy(distances, distance => distance) / distances.length,
  );
}

function traceTemplate(graph, templatePaths) {
  const matches = templatePaths.map(path => matchPath(graph, path));
  const paths = matches.map(({ path }) => path);
  const points = paths.flat();
  const omittedCount = getNearestDistances(graph.pixels, points).filter(
    distance => distance > COVERAGE_RADIUS,
  ).length;
  return {
    paths,
    cost:
      sumBy(matches, ({ cost }) => cost) / points.length +
      STROKE_COST * paths.length +
      (OMISSION_WEIGHT * omittedCount) / graph.pixels.length,
  };
}

/** Returns { paths, cost } along the skeleton `pixels` for the most similar `templates`, best first. */
export function traceSkeleton(pixels, templates) {
  const frame = getFrame(pixels.map(pixel => [pixel]));
  const neighborLists = pixels.map(({ x, y }) =>
    [...pixels.keys()].filter(
      index =>
        getSquaredLength(x - pixels[index].x, y - pixels[index].y) <=
        MAX_WALK_STEP ** 2,
    ),
  );
  return templates
    .map(paths => alignPaths(paths, frame))
    .map(paths => ({ paths, distance: getChamferDistance(pixels, paths) }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, MAX_TEMPLATE_COUNT)
    .map(({ paths }) => traceTemplate({ pixels, neighborLists }, paths))
    .sort((a, b) => a.cost - b.cost);
}
