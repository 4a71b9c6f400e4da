import { detectMark } from '../../../src/ink/marks';
import { getMedian } from '../../../src/ink/sequences';
import { buildLinePoints } from '../../../test/builders/inkBuilder';
import { addTremor, buildLoopPoints } from '../../../test/builders/markBuilder';

/** The manifest has Hebrew and Arabic lines in visual order, so they are left out. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Points by which a mark extends beyond its line, and wobbles. */
const PADDING_X = 2;
const PADDING_Y = 1;
const TREMOR = 0.4;

const CIRCLE_TURN_COUNT = 1.05;
const UNDERLINE_POINT_COUNT = 60;

function normalizeText(text) {
  return text.normalize('NFKC').replace(/\s/g, '');
}

/**
 * Returns the [yMin, yMax] that a reader sees. poppler's box for one mathematical
 * symbol can reach over the next line, so a horizontal line takes its median word's.
 */
function getVerticalRange({ box: [xMin, yMin, xMax, yMax], words }) {
  return xMax - xMin > yMax - yMin
    ? [1, 3].map(index => getMedian(words.map(word => word.box[index])))
    : [yMin, yMax];
}

/** Returns a circle round, and a line under, each left-to-right sample line. */
export function listPassageCases(page) {
  return page.sampleLines
    .filter(({ text }) => !RIGHT_TO_LEFT_PATTERN.test(text))
    .flatMap(line => {
      const {
        text,
        box: [xMin, , xMax],
      } = line;
      const [yMin, yMax] = getVerticalRange(line);
      const [left, right] = [xMin - PADDING_X, xMax + PADDING_X];
      const [top, bottom] = [yMin - PADDING_Y, yMax + PADDING_Y];
      const circlePoints = buildLoopPoints(
        { x: left, y: top, width: right - left, height: bottom - top },
        CIRCLE_TURN_COUNT,
      );
      const underlinePoints = buildLinePoints(
        { x: left, y: bottom },
        { x: right, y: bottom },
        UNDERLINE_POINT_COUNT,
      );
      return [
        { kind: 'circle', points: circlePoints, expectedText: text },
        { kind: 'underline', points: underlinePoints, expectedText: text },
      ];
    });
}

export async function checkPassage(
  { pdf, entry, filePath },
  { kind, points, expectedText },
) {
  const reader = await pdf.openDocument(filePath);
  const content = await reader
    .getPageContent(entry.page.pageNumber)
    .finally(reader.close);
  const mark = detectMark(
    { tool: 'pen', width: 1.5, points: addTremor(points, TREMOR) },
    content,
  );
  const passageText = mark?.passageText ?? '';
  return normalizeText(passageText) === normalizeText(expectedText)
    ? null
    : `${kind} gave "${passageText}", expected "${expectedText}"`;
}
