// Turns the curves of a glyph into the straight segments that a mouse or a careful finger draws.
import { interpolatePoint } from '../../../src/ink/paths';
import { findMaxBy } from '../../../src/ink/sequences';

/** A flatter arc becomes its chord. A quarter ellipse has a bulge of 0.41. */
const MIN_BULGE = 0.25;

/** Returns the parts of `path` in which neither x nor y reverses. */
function splitAtExtrema(path) {
  const arcs = [[]];
  path.forEach((point, index) => {
    const [previous, next] = [path[index - 1], path[index + 1]];
    const isReversing = axis =>
      (point[axis] - previous[axis]) * (next[axis] - point[axis]) <= 0;
    arcs.at(-1).push(point);
    if (previous && next && (isReversing('x') || isReversing('y'))) {
      arcs.push([point]);
    }
  });
  return arcs;
}

/** Returns the vertices that replace `arc`, without its first point. */
function straightenArc(arc, squareness) {
  const [start, end] = [arc[0], arc.at(-1)];
  if (start.x === end.x || start.y === end.y) {
    return [end];
  }
  // The bulge is 0 on the chord, and 1 or -1 at the other corners of the arc's box.
  const getBulge = ({ x, y }) =>
    (x - start.x) / (end.x - start.x) - (y - start.y) / (end.y - start.y);
  const apex = findMaxBy(arc, point => Math.abs(getBulge(point)));
  if (Math.abs(getBulge(apex)) < MIN_BULGE) {
    return [end];
  }
  const corner =
    getBulge(apex) > 0 ? { x: end.x, y: start.y } : { x: start.x, y: end.y };
  return [interpolatePoint(apex, corner, squareness), end];
}

/** A circle becomes an octagon at a `squareness` of 0, and a square at 1. */
export function straightenPath(path, squareness) {
  return [
    path[0],
    ...splitAtExtrema(path).flatMap(arc => straightenArc(arc, squareness)),
  ];
}
