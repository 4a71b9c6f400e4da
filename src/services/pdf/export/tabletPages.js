import { degrees } from '@cantoo/pdf-lib';
import {
  clamp,
  expandBox,
  getBottom,
  getRight,
  mergeBoxes,
} from '../../../ink/geometry';
import { LINE_HEIGHT } from '../../../ink/handwriting';
import { getOccupiedBoxes } from '../../../ink/marginPlacement';
import { getCorners } from '../matrix';
import { formatPolygon, formatPolylines } from './contentOperators';
import { createPageOverlay } from './pageOverlay';
import { measureTextEm, truncateText } from './typesetText';

/** The label stands in a band above the page, where there can be no ink. */
const HEADER_HEIGHT = 48;
const LABEL_STYLE = { x: 24, y: -18, fontSize: 14 };

/** A long caption shrinks to the minimum before it is cut. */
const MAX_CAPTION_FONT_SIZE = 12;
const MIN_CAPTION_FONT_SIZE = 8;

/** Height of a caption's baseline above its answer's box. */
const CAPTION_OFFSET = 8;

/** A page whose size was lost with a damaged record is as large as its ink. */
function measureInk(tabletPage) {
  const box = expandBox(mergeBoxes(getOccupiedBoxes(tabletPage)), LINE_HEIGHT);
  return { width: getRight(box), height: getBottom(box) };
}

function drawPaper(overlay, { width, height }, colors) {
  const corners = getCorners({ x: 0, y: 0, width, height });
  const rules = [];
  for (let y = 0; y < height; y += LINE_HEIGHT) {
    rules.push([
      { x: 0, y },
      { x: width, y },
    ]);
  }
  overlay.addOperators(formatPolygon(corners, colors.page));
  overlay.addOperators(formatPolylines(rules, colors.rule, 1));
}

function drawCaption(overlay, { caption, originX, originY, width }, colors) {
  const fontSize = clamp(
    Math.floor(width / measureTextEm(caption.text)),
    MIN_CAPTION_FONT_SIZE,
    MAX_CAPTION_FONT_SIZE,
  );
  overlay.addText(truncateText(caption.text, width / fontSize), {
    x: originX,
    y: originY - CAPTION_OFFSET,
    fontSize,
    color: colors.caption,
  });
}

/**
 * Appends a page with the paper, label and captions of `tabletPage`, and returns
 * its overlay for the ink. The label links to the PDF page `targetPageRef`.
 */
export function appendTabletPage(
  pdfDocument,
  tabletPage,
  { colors, targetPageRef },
) {
  const { width, height } = tabletPage.size ?? measureInk(tabletPage);
  const page = pdfDocument.addPage([width, height + HEADER_HEIGHT]);
  // Otherwise the page inherits both from the document's page tree.
  page.setRotation(degrees(0));
  page.setCropBox(0, 0, width, height + HEADER_HEIGHT);

  const overlay = createPageOverlay(page.node, [1, 0, 0, -1, 0, height]);
  drawPaper(overlay, { width, height }, colors);
  overlay.addText(`Notes on page ${tabletPage.page}`, {
    ...LABEL_STYLE,
    color: colors.userInk,
  });
  overlay.addPageLink(
    { x: 0, y: -HEADER_HEIGHT, width, height: HEADER_HEIGHT },
    targetPageRef,
  );
  tabletPage.answers
    .filter(answer => answer.caption)
    .forEach(answer => drawCaption(overlay, answer, colors));
  return overlay;
}
