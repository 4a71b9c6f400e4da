// A transform is { scale, x, y } and maps a page point to the pane:
// pane = page * scale + (x, y). A layout is { pageSize, paneSize, insets, fitScale, maxZoom }.
// A worklet captures the functions that it calls, so each is defined before its callers.
import { clamp, getBottom, getCenter, getRight } from './geometry';

/** Space in pt that is kept around a box that is brought into view. */
const BOX_MARGIN = 12;

/** The view at rest. Its focus is clamped to the top of the page in any pane. */
export const INITIAL_VIEW = { zoom: 1, focusX: 0.5, focusY: 0 };

export function isSameTransform(a, b) {
  'worklet';
  return a.scale === b.scale && a.x === b.x && a.y === b.y;
}

export function mapPaneToPage(point, transform) {
  'worklet';
  return {
    x: (point.x - transform.x) / transform.scale,
    y: (point.y - transform.y) / transform.scale,
  };
}

/** Returns the range of `x` and `y` in which a page at `scale` may be moved. */
export function getPanLimits(scale, { pageSize, paneSize, insets }) {
  'worklet';
  const spareWidth =
    paneSize.width - insets.left - insets.right - pageSize.width * scale;
  const spareHeight =
    paneSize.height - insets.top - insets.bottom - pageSize.height * scale;
  return {
    minX: insets.left + Math.min(spareWidth, spareWidth / 2),
    maxX: insets.left + Math.max(0, spareWidth / 2),
    minY: insets.top + Math.min(spareHeight, 0),
    maxY: insets.top,
  };
}

function clampScale(scale, { fitScale, maxZoom }) {
  'worklet';
  return clamp(scale, fitScale, fitScale * maxZoom);
}

/** Returns the transform within the limits that puts `pagePoint` nearest to `panePoint`. */
export function alignPoints({ pagePoint, panePoint, scale }, layout) {
  'worklet';
  const clampedScale = clampScale(scale, layout);
  const { minX, maxX, minY, maxY } = getPanLimits(clampedScale, layout);
  return {
    scale: clampedScale,
    x: clamp(panePoint.x - pagePoint.x * clampedScale, minX, maxX),
    y: clamp(panePoint.y - pagePoint.y * clampedScale, minY, maxY),
  };
}

/** Returns true when the page cannot be panned further towards the next (+1) or previous (-1) page. */
export function isAtPageEdge(transform, direction, layout) {
  'worklet';
  const { minX, maxX } = getPanLimits(transform.scale, layout);
  return Math.abs(transform.x - (direction > 0 ? minX : maxX)) < 1;
}

/**
 * Returns the part of the page that lies in the pane, after the pane is grown on
 * every side by `overscan` times its size.
 */
export function getVisibleBox(transform, { pageSize, paneSize }, overscan) {
  'worklet';
  const [start, end] = [-overscan, 1 + overscan].map(fraction => {
    const corner = mapPaneToPage(
      { x: paneSize.width * fraction, y: paneSize.height * fraction },
      transform,
    );
    return {
      x: clamp(corner.x, 0, pageSize.width),
      y: clamp(corner.y, 0, pageSize.height),
    };
  });
  return { ...start, width: end.x - start.x, height: end.y - start.y };
}

function getPaneCenter({ paneSize }) {
  return { x: paneSize.width / 2, y: paneSize.height / 2 };
}

/** Returns the part of the pane that is clear of the insets and the margin. */
function getContentBox({ paneSize, insets }) {
  return {
    x: insets.left + BOX_MARGIN,
    y: insets.top + BOX_MARGIN,
    width: paneSize.width - insets.left - insets.right - 2 * BOX_MARGIN,
    height: paneSize.height - insets.top - insets.bottom - 2 * BOX_MARGIN,
  };
}

/**
 * Returns the view of `transform`: its zoom, and the point in the middle of the
 * pane as fractions of the page. A view stays valid when the layout changes.
 */
export function getView(transform, layout) {
  const focus = mapPaneToPage(getPaneCenter(layout), transform);
  const zoom = transform.scale / layout.fitScale;
  if (zoom === 1 && transform.y === layout.insets.top) {
    return INITIAL_VIEW;
  }
  return {
    zoom,
    focusX: focus.x / layout.pageSize.width,
    focusY: focus.y / layout.pageSize.height,
  };
}

export function getViewTransform({ zoom, focusX, focusY }, layout) {
  const { pageSize, insets, fitScale } = layout;
  const transform = alignPoints(
    {
      pagePoint: { x: focusX * pageSize.width, y: focusY * pageSize.height },
      panePoint: getPaneCenter(layout),
      scale: zoom * fitScale,
    },
    layout,
  );
  return focusY === 0 ? { ...transform, y: insets.top } : transform;
}

/**
 * Returns `transform` moved by the least distance that shows `box`, or its top
 * left when it is too large. The scale is at least `minScale`, unless `box`
 * would then be wider than the pane.
 */
export function getShowBoxTransform(transform, { box, minScale }, layout) {
  const contentBox = getContentBox(layout);
  const scale = clampScale(
    Math.min(Math.max(transform.scale, minScale), contentBox.width / box.width),
    layout,
  );
  const center = getCenter(box);
  const width = box.width * scale;
  const height = box.height * scale;
  const left = center.x * transform.scale + transform.x - width / 2;
  const top = center.y * transform.scale + transform.y - height / 2;
  const panePoint = {
    x: Math.max(Math.min(left, getRight(contentBox) - width), contentBox.x),
    y: Math.max(Math.min(top, getBottom(contentBox) - height), contentBox.y),
  };
  return alignPoints({ pagePoint: box, panePoint, scale }, layout);
}

/** Returns `transform` zoomed so that `box` fills the width. The middle of `box` keeps its height. */
export function getFitWidthTransform(transform, box, layout) {
  const contentBox = getContentBox(layout);
  const pagePoint = getCenter(box);
  const panePoint = {
    x: getCenter(contentBox).x,
    y: pagePoint.y * transform.scale + transform.y,
  };
  const scale = contentBox.width / box.width;
  return alignPoints({ pagePoint, panePoint, scale }, layout);
}
