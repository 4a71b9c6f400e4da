// Typesets the PDF that "Try a sample" imports: one section on each page.
import { writeFileSync } from 'node:fs';
import { breakTextIntoLines, PageSizes, PDFDocument } from '@cantoo/pdf-lib';
import { sections, title } from '../../src/assets/sampleDocument.json';
import { getAssetPath } from '../support/assetFiles';
import { addOutline } from '../support/pdfOutline';
import { FIGURE_PAINTERS } from './sampleDocument/figures';
import {
  COLORS,
  createPagePainter,
  embedFonts,
} from './sampleDocument/pagePainter';

const TEXT_LEFT = 52;

/** Leaves an outer margin of 164 pt for answers. */
const TEXT_WIDTH = 396;

const BODY_TOP = 128;
const BODY_STYLE = { font: 'serif', size: 14, color: COLORS.text };
const LINE_HEIGHT = 22;
const PARAGRAPH_SPACING = 14;
const FIGURE_TOP = 474;
const FIGURE_HEIGHT = 200;

export const inputPaths = [
  '../../src/assets/sampleDocument.json',
  './sampleDocument/figures',
  './sampleDocument/pagePainter',
].map(modulePath => require.resolve(modulePath));
export const outputPaths = [getAssetPath('sample.pdf')];

function drawParagraphs({ drawText }, font, paragraphs) {
  const measureText = text => font.widthOfTextAtSize(text, BODY_STYLE.size);
  let y = BODY_TOP;
  for (const paragraph of paragraphs) {
    const lines = breakTextIntoLines(paragraph, [' '], TEXT_WIDTH, measureText);
    for (const line of lines) {
      drawText(line.trim(), 0, y, BODY_STYLE);
      y += LINE_HEIGHT;
    }
    y += PARAGRAPH_SPACING;
  }
}

function drawFigure(painter, { figure, caption }) {
  painter.drawPath(`M 0 0 H ${TEXT_WIDTH} V ${FIGURE_HEIGHT} H 0 Z`, {
    fill: COLORS.panel,
  });
  FIGURE_PAINTERS[figure](painter);
  painter.drawText(caption, 0, FIGURE_HEIGHT + 20, {
    size: 9.5,
    color: COLORS.muted,
  });
}

function drawSection(page, fonts, section, pageNumber) {
  const painter = createPagePainter(page, fonts, { x: TEXT_LEFT, y: 0 });
  painter.drawText(`${title.toUpperCase()} · PART ${pageNumber}`, 0, 56, {
    font: 'bold',
    size: 9,
    color: COLORS.green,
  });
  painter.drawText(section.heading, 0, 92, {
    font: 'bold',
    size: 24,
    color: COLORS.text,
  });
  drawParagraphs(painter, fonts.serif, section.paragraphs);
  drawFigure(
    createPagePainter(page, fonts, { x: TEXT_LEFT, y: FIGURE_TOP }),
    section,
  );
  painter.drawText(String(pageNumber), 0, 752, {
    size: 9,
    color: COLORS.muted,
  });
}

export async function buildAsset() {
  // Without timestamps in the metadata, every build gives the same bytes.
  const pdfDocument = await PDFDocument.create({ updateMetadata: false });
  pdfDocument.setTitle(title);
  const fonts = embedFonts(pdfDocument);
  sections.forEach((section, index) => {
    drawSection(
      pdfDocument.addPage(PageSizes.Letter),
      fonts,
      section,
      index + 1,
    );
  });
  addOutline(
    pdfDocument,
    sections.map(({ heading }, index) => ({
      title: heading,
      pageNumber: index + 1,
    })),
  );
  writeFileSync(outputPaths[0], await pdfDocument.save());
}
