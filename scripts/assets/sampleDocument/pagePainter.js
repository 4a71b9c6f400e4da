import { colorString, LineCapStyle, StandardFonts } from '@cantoo/pdf-lib';

export const COLORS = {
  text: '#111827',
  muted: '#5B6B82',
  green: '#15803D',
  lightGreen: '#BBE8C5',
  panel: '#F2F9F3',
  amber: '#D97706',
  blue: '#1565C0',
  white: '#FFFFFF',
};

const ARROWHEAD_LENGTH = 6;

function parseColor(color) {
  return color && colorString(color).rgb;
}

export function embedFonts(pdfDocument) {
  return {
    serif: pdfDocument.embedStandardFont(StandardFonts.TimesRoman),
    sans: pdfDocument.embedStandardFont(StandardFonts.Helvetica),
    bold: pdfDocument.embedStandardFont(StandardFonts.HelveticaBold),
  };
}

/** Returns drawing functions whose coordinates start at `origin`, with y down. */
export function createPagePainter(page, fonts, origin) {
  const top = page.getHeight() - origin.y;

  function drawText(text, x, y, { font = 'sans', size, color, isCentered }) {
    const width = fonts[font].widthOfTextAtSize(text, size);
    page.drawText(text, {
      x: origin.x + x - (isCentered ? width / 2 : 0),
      y: top - y,
      font: fonts[font],
      size,
      color: parseColor(color),
    });
  }

  function drawLabel(text, x, y, color = COLORS.muted) {
    drawText(text, x, y, { font: 'bold', size: 9, color, isCentered: true });
  }

  function drawPath(path, { fill, stroke, strokeWidth = 1.5, opacity }) {
    page.drawSvgPath(path, {
      x: origin.x,
      y: top,
      color: parseColor(fill),
      borderColor: parseColor(stroke),
      borderWidth: stroke ? strokeWidth : 0,
      borderLineCap: LineCapStyle.Round,
      opacity,
    });
  }

  function drawEllipse(x, y, radiusX, radiusY, style) {
    const arc = `a ${radiusX} ${radiusY} 0 1 0`;
    drawPath(
      `M ${x - radiusX} ${y} ${arc} ${2 * radiusX} 0 ${arc} ${-2 * radiusX} 0 Z`,
      style,
    );
  }

  function drawArrow([startX, startY], [endX, endY], color) {
    const angle = Math.atan2(startY - endY, startX - endX);
    const barbs = [angle - 0.5, angle + 0.5].map(barbAngle => {
      const x = endX + ARROWHEAD_LENGTH * Math.cos(barbAngle);
      const y = endY + ARROWHEAD_LENGTH * Math.sin(barbAngle);
      return `M ${x} ${y} L ${endX} ${endY}`;
    });
    drawPath(`M ${startX} ${startY} L ${endX} ${endY} ${barbs.join(' ')}`, {
      stroke: color,
    });
  }

  return { drawText, drawLabel, drawPath, drawEllipse, drawArrow };
}
