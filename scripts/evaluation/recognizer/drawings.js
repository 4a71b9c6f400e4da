// Drawings in page units. They share no code with those that training generates.

function buildCurve(pointCount, getPoint) {
  return Array.from({ length: pointCount }, (_, index) =>
    getPoint(index / (pointCount - 1)),
  );
}

/** Joins [x, y] corners with the unsteadiness of a hand. */
function buildPolyline(corners, random) {
  const points = corners.map(corner =>
    corner.map(value => value + random.sampleNormal(2)),
  );
  return points.slice(1).flatMap(([endX, endY], index) => {
    const [startX, startY] = points[index];
    return buildCurve(10, t => ({
      x: startX + (endX - startX) * t + random.sampleNormal(0.5),
      y: startY + (endY - startY) * t + random.sampleNormal(0.5),
    }));
  });
}

function buildBox(width, height, random) {
  const corners = [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
    [0, 0],
  ];
  const strokes = random.sampleItem([
    [corners],
    [[corners[0], corners[3]], corners.slice(0, 4)],
    [0, 1, 2, 3].map(index => corners.slice(index, index + 2)),
  ]);
  return strokes.map(stroke => buildPolyline(stroke, random));
}

function buildArrow(width, height, random) {
  const angle = random.sampleItem([
    0,
    Math.PI,
    random.sampleUniform(0, 2 * Math.PI),
  ]);
  const getEnd = (length, turn) => [
    -length * Math.cos(angle + turn),
    -length * Math.sin(angle + turn),
  ];
  const barbLength = Math.min(width / 3, height / 2);
  return [
    [getEnd(width, 0), [0, 0]],
    [getEnd(barbLength, 0.55), [0, 0], getEnd(barbLength, -0.55)],
  ].map(stroke => buildPolyline(stroke, random));
}

function buildZigzag(width, height, random) {
  const cornerCount = random.sampleInteger(8, 24);
  const isHorizontal = random.sampleBoolean(0.7);
  const corners = Array.from({ length: cornerCount }, (_, index) =>
    isHorizontal
      ? [(width * index) / cornerCount, height * (index % 2)]
      : [width * (index % 2), (height * index) / cornerCount],
  );
  return [buildPolyline(corners, random)];
}

function buildLoops(width, height, random) {
  const totalAngle =
    2 * Math.PI * random.sampleUniform(4, 10) * random.sampleItem([-1, 1]);
  return [
    buildCurve(200, t => ({
      x: width * t + (height / 3) * Math.cos(totalAngle * t),
      y: (height / 2) * Math.sin(totalAngle * t) + random.sampleNormal(0.5),
    })),
  ];
}

/** The pen is pushed at random and pulled back towards the origin. */
function buildScribble(width, height, random) {
  return Array.from({ length: random.sampleInteger(1, 3) }, () => {
    const position = {
      x: random.sampleNormal(0.3),
      y: random.sampleNormal(0.3),
    };
    const velocity = { x: 0, y: 0 };
    return buildCurve(random.sampleInteger(50, 160), () => {
      for (const axis of ['x', 'y']) {
        velocity[axis] =
          0.9 * velocity[axis] -
          0.03 * position[axis] +
          random.sampleNormal(0.03);
        position[axis] += velocity[axis];
      }
      return { x: width * position.x, y: height * position.y };
    });
  });
}

export const DRAWING_BUILDERS = {
  box: buildBox,
  arrow: buildArrow,
  zigzag: buildZigzag,
  loops: buildLoops,
  scribble: buildScribble,
};

/** Returns `countPerKind` drawings of each kind as { kind, paths }. */
export function buildDrawings(countPerKind, random) {
  return Object.entries(DRAWING_BUILDERS).flatMap(([kind, buildPaths]) =>
    Array.from({ length: countPerKind }, () => ({
      kind,
      paths: buildPaths(
        random.sampleUniform(60, 300),
        random.sampleUniform(30, 140),
        random,
      ),
    })),
  );
}
