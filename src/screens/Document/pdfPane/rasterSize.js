/** A raster that is enlarged by less than this looks sharp enough. */
const MIN_SHARPENING_RATIO = 1.15;

/**
 * Returns the width in pt at which a page is rasterized for `zoom`, or null when
 * its raster of `fitWidth` will do. Whole steps keep a small pinch from reloading it.
 */
export function getSharpWidth({
  pageSize,
  fitWidth,
  zoom,
  pixelRatio,
  maxPixelCount,
}) {
  const aspectRatio = pageSize.width / pageSize.height;
  const maxZoom =
    Math.sqrt(maxPixelCount * aspectRatio) / pixelRatio / fitWidth;
  return Math.min(zoom, maxZoom) < MIN_SHARPENING_RATIO
    ? null
    : Math.floor(fitWidth * Math.min(Math.ceil(zoom), maxZoom));
}
