import { readFileSync } from 'node:fs';
import {
  expandBox,
  getBoundingBox,
  getDistance,
} from '../../../src/ink/geometry';
import { getCorners } from '../../../src/services/pdf/matrix';
import { buildLinePoints } from '../../../test/builders/inkBuilder';
import { buildLoopPoints } from '../../../test/builders/markBuilder';
import { extractText, findPixels, getProblemLevel } from './judges';

const MAX_INK_ERROR = 1;
const PIXELS_PER_POINT = 4;

/** Pure magenta, which ordinary pages do not use. */
const PROBE_PEN = { tool: 'pen', color: '#FF00FF', width: 1.5 };

function isProbeColor(red, green, blue) {
  return red > 235 && green < 60 && blue > 235;
}

/** Two loops placed so that no flip or rotation maps them onto each other. */
function buildProbeStrokes({ width, height }) {
  const size = Math.min(30, width / 6, height / 6);
  return [
    { x: 0.2 * width, y: 0.25 * height },
    { x: 0.65 * width, y: 0.55 * height },
  ].map(corner => ({
    ...PROBE_PEN,
    points: buildLoopPoints({ ...corner, width: size, height: size }),
  }));
}

function buildInk(page, probeStrokes) {
  const y = 0.05 * page.height;
  const highlight = {
    tool: 'highlighter',
    color: '#FDE047',
    width: Math.min(12, y),
    points: buildLinePoints({ x: 0, y }, { x: page.width / 2, y }),
  };
  const answer = {
    id: 'answer',
    role: 'margin',
    text: 'A short explanation.',
    originX: 0.85 * page.width,
    originY: y,
    width: 60,
    height: 27,
    lineHeight: 9,
  };
  const inkPage = {
    page: page.pageNumber,
    strokes: [highlight, ...probeStrokes],
    answers: [answer],
  };
  return {
    pdfPages: [inkPage],
    tabletPages: [{ ...inkPage, size: { width: 612, height: 792 } }],
  };
}

/** Returns the distance between the rendered and the expected bounds of `stroke`. */
function measureInkError(exportPath, page, stroke) {
  const expectedBox = expandBox(
    getBoundingBox(stroke.points),
    stroke.width / 2,
  );
  const pixels = findPixels(exportPath, {
    page,
    box: expandBox(expectedBox, 2 * MAX_INK_ERROR),
    pixelsPerPoint: PIXELS_PER_POINT,
    isMatch: isProbeColor,
  });
  if (pixels.length === 0) {
    return Infinity;
  }
  const renderedCorners = getCorners(getBoundingBox(pixels));
  return Math.max(
    ...getCorners(expectedBox).map((corner, index) =>
      getDistance(corner, renderedCorners[index]),
    ),
  );
}

/** Exports strokes, a margin answer and a tablet page, and judges the copy. */
export async function checkExport({ pdf, entry, filePath }) {
  const { page, pageCount } = entry;
  const originalBytes = readFileSync(filePath);
  const probeStrokes = buildProbeStrokes(page);
  const exportPath = await pdf.exportDocument({
    path: filePath,
    title: entry.file,
    lookId: 'paper',
    ...buildInk(page, probeStrokes),
  });

  if (!readFileSync(filePath).equals(originalBytes)) {
    return 'the original changed';
  }
  if (getProblemLevel(exportPath) > getProblemLevel(filePath)) {
    return 'qpdf --check finds worse problems than in the original';
  }
  if (
    extractText(exportPath, 1, pageCount) !==
    extractText(filePath, 1, pageCount)
  ) {
    return 'the text changed';
  }
  const appendedText = extractText(exportPath, pageCount + 1, pageCount + 1);
  if (!appendedText.includes(`page ${page.pageNumber}`)) {
    return 'the tablet page has no label';
  }
  const inkError = Math.max(
    ...probeStrokes.map(stroke => measureInkError(exportPath, page, stroke)),
  );
  return inkError > MAX_INK_ERROR ? `ink is off by ${inkError} pt` : null;
}
