// Ink that is not writing, in x-heights, from which the network learns its drawing score.
import { resamplePath, scalePaths } from '../../../src/ink/paths';
import {
  POINT_SPACING,
  rotatePaths,
  sampleWave,
  translatePaths,
} from './pathEdits';

function buildPath(pointCount, getPosition) {
  return Array.from({ length: pointCount }, (_, index) => {
    const [x, y] = getPosition(index, index / (pointCount - 1));
    return { x, y };
  });
}

/** Joins [x, y] `corners`, lifting the pen at some of them. */
function connectCorners(corners, random) {
  const liftProbability = random.sampleItem([0, 0, 0.4, 1]);
  const points = buildPath(corners.length, index =>
    corners[index].map(value => value + random.sampleNormal(0.025)),
  );
  const paths = [points.slice(0, 2)];
  for (let index = 2; index < points.length; index++) {
    if (random.sampleBoolean(liftProbability)) {
      paths.push([points[index - 1]]);
    }
    paths.at(-1).push(points[index]);
  }
  return paths.map(path => (random.sampleBoolean(0.4) ? path.reverse() : path));
}

function sampleBox(random) {
  const corners = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
  ];
  const startIndex = random.sampleItem([0, 0, 1, 2, 3]);
  return random.shuffleItems(
    connectCorners(
      [0, 1, 2, 3, 4].map(index => corners[(startIndex + index) % 4]),
      random,
    ),
  );
}

/** A triangle, a diamond or a five-pointed star. */
function samplePolygon(random) {
  const [cornerCount, turnCount] = random.sampleItem([
    [3, 1],
    [4, 1],
    [5, 2],
  ]);
  const startIndex = random.sampleInteger(0, cornerCount);
  const corners = Array.from({ length: cornerCount + 1 }, (_, index) => {
    const angle =
      (2 * Math.PI * turnCount * (startIndex + index)) / cornerCount;
    return [Math.sin(angle) / 2, -Math.cos(angle) / 2];
  });
  return connectCorners(corners, random);
}

function sampleArrow(random) {
  const length = random.sampleUniform(0.08, 0.5);
  const spread = length * random.sampleUniform(0.4, 1);
  const head = [
    [-length, -spread],
    [0, 0],
    [-length, spread],
  ];
  const shaft = buildPath(2, index => [1.5 * (index - 1), 0]);
  return rotatePaths(
    [
      shaft,
      ...connectCorners(
        random.sampleBoolean(0.2) ? [...head, head[0]] : head,
        random,
      ),
    ],
    random.sampleItem([0, Math.PI, random.sampleUniform(0, 2 * Math.PI)]),
  );
}

function sampleZigzag(random) {
  const cornerCount = random.sampleInteger(7, 26);
  const deviation = random.sampleUniform(0, 0.12);
  const path = buildPath(cornerCount, (index, fraction) => [
    fraction + random.sampleNormal(deviation / 3),
    (index % 2) + random.sampleNormal(deviation),
  ]);
  return rotatePaths(
    [path],
    random.sampleItem([0, Math.PI / 2, random.sampleNormal(0.7)]),
  );
}

/** A ring, a spiral, a wave or a row of loops. */
function sampleCoil(random) {
  const totalAngle =
    2 * Math.PI * random.sampleUniform(3, 10) * random.sampleItem([-1, 1]);
  const phase = random.sampleUniform(0, 2 * Math.PI);
  const [advance, radiusX, growth] = random.sampleItem([
    [0, 0.5, random.sampleUniform(-0.9, 0.9)],
    [1.5, 0, 0],
    [random.sampleUniform(0.3, 2), random.sampleUniform(0.08, 0.4), 0],
  ]);
  return [
    buildPath(200, (_, fraction) => [
      advance * fraction +
        (1 + growth * fraction) *
          radiusX *
          Math.cos(phase + totalAngle * fraction),
      ((1 + growth * fraction) * Math.sin(phase + totalAngle * fraction)) / 2,
    ]),
  ];
}

function sampleScribble(random) {
  return Array.from({ length: random.sampleInteger(1, 3) }, () => {
    const [a, b, c, d] = [0.3, 0.2, 0.3, 0.2].map(amplitude =>
      sampleWave(amplitude, [12, 70], random),
    );
    return buildPath(random.sampleInteger(50, 140), index => [
      a(index) + b(index),
      c(index) + d(index),
    ]);
  });
}

function sampleGrid(random) {
  const buildLines = (lineCount, getPosition) =>
    Array.from({ length: lineCount }, (_, lineIndex) =>
      buildPath(2, end => getPosition(end, (lineIndex + 0.5) / lineCount)),
    );
  return [
    ...buildLines(random.sampleInteger(2, 5), (end, offset) => [offset, end]),
    ...buildLines(random.sampleInteger(2, 5), (end, offset) => [end, offset]),
  ];
}

const SHAPE_SAMPLERS = [
  [3, sampleBox],
  [1, samplePolygon],
  [3, sampleArrow],
  [2, sampleZigzag],
  [3, sampleCoil],
  [3, sampleScribble],
  [0.5, sampleGrid],
];

/** Returns the paths of one or two shapes side by side. */
export function sampleDrawing(random) {
  return Array.from({ length: random.sampleItem([1, 1, 1, 2]) }).flatMap(
    (_, index) => {
      const paths = random.sampleWeighted(SHAPE_SAMPLERS)(random);
      return translatePaths(
        scalePaths(paths, 3.5 * random.sampleLogNormal(0.55), 2.5),
        6 * index,
        0,
      ).map(path => resamplePath(path, POINT_SPACING));
    },
  );
}
