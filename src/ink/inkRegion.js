// A region is the box of the page that an Svg shows, with its `resolution` in pt per
// page unit. On Android an Svg is a bitmap of its own size, so none outgrows the pane.
import { getBottom, getRight } from './geometry';
import { getVisibleBox } from './viewport';

/** Pane sizes by which the region of a moving page extends past each edge of the pane. */
const MOVING_OVERSCAN = 0.5;

/** A moving page gets a new region when less than this much of that reserve is left. */
const MIN_OVERSCAN = 0.2;

/** Absorbs rounding errors, in page units. */
const EDGE_TOLERANCE = 0.01;

function createRegion(box, maxResolution, { paneSize }) {
  'worklet';
  const resolution = Math.min(
    maxResolution,
    paneSize.width / box.width,
    paneSize.height / box.height,
  );
  return { ...box, resolution };
}

/** Returns what is visible of a page at rest, at full resolution. */
export function getSettledRegion(transform, layout) {
  const box = getVisibleBox(transform, layout, 0);
  return createRegion(box, transform.scale, layout);
}

export function getWholePageRegion(layout) {
  return createRegion({ x: 0, y: 0, ...layout.pageSize }, Infinity, layout);
}

/** Returns the wider, coarser region that a moving page needs, or null while `region` will do. */
export function getMovingRegion(region, transform, layout) {
  'worklet';
  const { x, y, width, height } = getVisibleBox(
    transform,
    layout,
    MIN_OVERSCAN,
  );
  const overflow = Math.max(
    region.x - x,
    region.y - y,
    x + width - (region.x + region.width),
    y + height - (region.y + region.height),
  );
  if (overflow < EDGE_TOLERANCE) {
    return null;
  }
  const box = getVisibleBox(transform, layout, MOVING_OVERSCAN);
  return createRegion(box, transform.scale, layout);
}

/** Returns the part of `region` within `box`. Its size is negative when they do not meet. */
export function cropRegion(region, box) {
  // Whole pt keep the crop on the pixel grid of `region`.
  const snapToGrid = offset =>
    Math.max(Math.floor(offset * region.resolution), 0) / region.resolution;
  const x = region.x + snapToGrid(box.x - region.x);
  const y = region.y + snapToGrid(box.y - region.y);
  return {
    x,
    y,
    width: Math.min(getRight(region), getRight(box)) - x,
    height: Math.min(getBottom(region), getBottom(box)) - y,
    resolution: region.resolution,
  };
}
