import { getCenter } from '../../src/ink/geometry';

const LOOP_STEP_COUNT = 60;

/** Returns the ellipse inscribed in `box`, from its top. One turn closes it. */
export function buildLoopPoints(box, turnCount = 1) {
  const center = getCenter(box);
  return Array.from({ length: LOOP_STEP_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * turnCount * index) / LOOP_STEP_COUNT;
    return {
      x: center.x - (box.width / 2) * Math.sin(angle),
      y: center.y - (box.height / 2) * Math.cos(angle),
    };
  });
}

/** Adds a fixed, irregular wobble of up to `amplitude` points, as of a shaky hand. */
export function addTremor(points, amplitude) {
  return points.map(({ x, y }, index) => ({
    x: x + amplitude * Math.sin(index * 0.9),
    y: y + amplitude * Math.sin(index * 0.7) * Math.cos(index * 0.23),
  }));
}
