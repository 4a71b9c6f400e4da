// The recorded writers are Spanish and wrote no operators. These glyphs, built from
// their strokes, add the operators and the forms that English speakers write.
import { getBoundingBox, getCenter } from '../../../src/ink/geometry';
import { scalePaths } from '../../../src/ink/paths';
import { getInkBox, rotatePaths, translatePaths } from '../synthesis/pathEdits';

/** Returns `paths` with a longer side of `size`, centred at (0, `y`). */
function positionPaths(paths, size, y = 0) {
  const box = getInkBox(paths);
  const center = getCenter(box);
  const scale = size / Math.max(box.width, box.height, 1e-9);
  return translatePaths(
    scalePaths(translatePaths(paths, -center.x, -center.y), scale),
    0,
    y,
  );
}

/** Returns the part of the first stroke from its highest point to its lowest. */
function extractStem([path]) {
  const heights = path.map(({ y }) => y);
  const topIndex = heights.indexOf(Math.min(...heights));
  const { y, height } = getBoundingBox(path);
  const endIndex = heights.findIndex(
    (value, index) => index > topIndex && value > y + 0.8 * height,
  );
  return [path.slice(topIndex, endIndex + 1)];
}

function deriveFromHyphen(paths) {
  const buildBar = (size, y) => positionPaths(paths, size, y);
  const buildRay = angle => rotatePaths(buildBar(1), angle);
  const stem = buildRay(Math.PI / 2);
  const [topBar, bottomBar] = [buildBar(0.6, -0.5), buildBar(0.6, 0.5)];
  return [
    ['+', [buildBar(1), stem]],
    ['+', [stem, buildBar(1)]],
    ['=', [buildBar(1, -0.22), buildBar(1, 0.22)]],
    ['*', [buildRay(0.6), buildRay(Math.PI - 0.6), stem]],
    ['÷', [buildBar(1), buildBar(0.05, -0.4), buildBar(0.05, 0.4)]],
    ['÷', [buildBar(0.05, -0.4), buildBar(1), buildBar(0.05, 0.4)]],
    ['/', [buildRay(2.05)]],
    ['I', [stem, topBar, bottomBar]],
  ].map(([text, parts]) => ({ text, paths: parts.flat() }));
}

function deriveVariants({ text, paths }) {
  if (text === '-') {
    return deriveFromHyphen(paths);
  }
  if (text === '1') {
    return [{ text, paths: extractStem(paths) }];
  }
  const hasCrossbar = '7zZq'.includes(text) && paths.length === 2;
  const isSecondStrokeFlat = () =>
    getBoundingBox(paths[1]).height < 0.3 * getInkBox(paths).height;
  return hasCrossbar && isSecondStrokeFlat()
    ? [{ text, paths: [paths[0]] }]
    : [];
}

/** Returns operators, a plain "1", a barred "I" and uncrossed "7", "z" and "q". */
export function deriveGlyphs(glyphs) {
  return glyphs
    .flatMap(glyph =>
      deriveVariants(glyph).map(variant => ({ ...glyph, ...variant })),
    )
    .filter(({ paths }) => paths[0].length > 1);
}
