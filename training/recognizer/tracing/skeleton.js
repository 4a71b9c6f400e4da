// Reduces the outline of a font glyph to its centre line, one pixel wide.
import { Resvg } from '@resvg/resvg-js';

const IMAGE_SIZE = 56;
const IMAGE_MARGIN = 2;
const MIN_INK_ALPHA = 100;

/** Offsets of the eight neighbours of a pixel, clockwise from the one above it. */
const NEIGHBOR_OFFSETS = [
  [0, -1],
  [1, -1],
  [1, 0],
  [1, 1],
  [0, 1],
  [-1, 1],
  [-1, 0],
  [-1, -1],
].map(([dx, dy]) => dy * IMAGE_SIZE + dx);

/** Returns the set of pixel indexes that the opentype.js path `outline` covers. */
function rasterizeOutline(outline) {
  const { x1, y1, x2, y2 } = outline.getBoundingBox();
  const pixelSize =
    Math.max(x2 - x1, y2 - y1) / (IMAGE_SIZE - 2 * IMAGE_MARGIN);
  const margin = IMAGE_MARGIN * pixelSize;
  const size = IMAGE_SIZE * pixelSize;
  // The stroke keeps hairlines from breaking apart.
  const { pixels } = new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}"
      viewBox="${x1 - margin} ${y1 - margin} ${size} ${size}">
      <path d="${outline.toPathData({ flipY: false })}" stroke="black" stroke-width="${pixelSize / 3}"/>
    </svg>`,
    { font: { loadSystemFonts: false } },
  ).render();
  return new Set(
    Array.from({ length: IMAGE_SIZE ** 2 }, (_, pixel) => pixel).filter(
      pixel => pixels[4 * pixel + 3] >= MIN_INK_ALPHA,
    ),
  );
}

function isRemovable(inkPixels, pixel, isSouthEastPass) {
  const ring = NEIGHBOR_OFFSETS.map(offset => inkPixels.has(pixel + offset));
  const [north, , east, , south, , west] = ring;
  const inkCount = ring.filter(Boolean).length;
  const runCount = ring.filter(
    (isInk, index) => isInk && !ring.at(index - 1),
  ).length;
  const isInterior = isSouthEastPass
    ? east && south && (north || west)
    : north && west && (east || south);
  return inkCount >= 3 && inkCount <= 6 && runCount === 1 && !isInterior;
}

/** Zhang-Suen thinning, with the minimum of three neighbours by Lü and Wang. */
function thinPixels(inkPixels) {
  let previousSize;
  do {
    previousSize = inkPixels.size;
    for (const isSouthEastPass of [true, false]) {
      [...inkPixels]
        .filter(pixel => isRemovable(inkPixels, pixel, isSouthEastPass))
        .forEach(pixel => inkPixels.delete(pixel));
    }
  } while (inkPixels.size < previousSize);
}

/** Returns the unordered { x, y } pixels of the centre line of `outline`. */
export function extractSkeleton(outline) {
  const inkPixels = rasterizeOutline(outline);
  thinPixels(inkPixels);
  return [...inkPixels].map(pixel => ({
    x: pixel % IMAGE_SIZE,
    y: Math.floor(pixel / IMAGE_SIZE),
  }));
}
