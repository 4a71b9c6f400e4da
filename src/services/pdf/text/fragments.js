// A fragment is one pdf.js text item: a word, or the part of it in one font.
// Its box is in text space: page coordinates rotated by -angle, so that the
// text runs along x. The box's height is the font size.
import {
  createRotationMatrix,
  transformPoint,
  transformVector,
} from '../matrix';

/** Part of the em above the baseline. Declared ascents are too often wrong. */
const ASCENT_RATIO = 0.8;

/** Skew up to this, as in the text layer of a scan, counts as none. */
const MAX_SKEW_DEGREES = 8;

/** What pdf.js returns for the glyphs of a font that has no Unicode mapping. */
const UNMAPPED_PATTERN = /[\p{Cc}\p{Co}\ufffd]/gu;
const MAX_UNMAPPED_RATIO = 0.5;

/** Kangxi radicals, ligatures and Arabic letter shapes, which stand for ordinary letters. */
const PRESENTATION_FORM_PATTERN = /[\u2f00-\u2fdf\ufb00-\ufdff\ufe70-\ufefc]/g;

const SOFT_HYPHEN = '\u00ad';

function normalizeText(text) {
  return text
    .replace(UNMAPPED_PATTERN, '')
    .replace(PRESENTATION_FORM_PATTERN, form => form.normalize('NFKC'))
    .replaceAll(SOFT_HYPHEN, '-')
    .trim();
}

/** Returns the clockwise angle of `direction` in whole degrees, from 0 to 359. */
function getTextAngle(direction) {
  const degrees = (Math.atan2(direction.y, direction.x) * 180) / Math.PI + 360;
  const rightAngle = Math.round(degrees / 90) * 90;
  const isSkew = Math.abs(degrees - rightAngle) <= MAX_SKEW_DEGREES;
  return (isSkew ? rightAngle : Math.round(degrees)) % 360;
}

function getItemGeometry(item, isVertical, viewport) {
  const [a, b, c, d, e, f] = item.transform;
  const angle = getTextAngle(
    isVertical
      ? transformVector(viewport.transform, -c, -d)
      : transformVector(viewport.transform, a, b),
  );
  const { x, y } = transformPoint(viewport.transform, e, f);
  const origin = transformPoint(createRotationMatrix(-angle), x, y);
  const width = (isVertical ? item.height : item.width) * viewport.userUnit;
  const height = (isVertical ? item.width : item.height) * viewport.userUnit;
  // The origin of vertical text is on the centre line of its glyphs.
  const ascent = height * (isVertical ? 0.5 : ASCENT_RATIO);
  return { angle, box: { x: origin.x, y: origin.y - ascent, width, height } };
}

function isMostlyUnmapped(items) {
  const text = items.map(item => item.str.trim()).join('');
  const unmappedCount = text.match(UNMAPPED_PATTERN)?.length ?? 0;
  return unmappedCount > MAX_UNMAPPED_RATIO * text.length;
}

/** Converts pdf.js's text content to fragments, in content stream order. */
export function extractFragments({ items, styles }, viewport) {
  if (isMostlyUnmapped(items)) {
    return [];
  }
  const fragments = [];
  items.forEach((item, index) => {
    const text = normalizeText(item.str);
    if (text && item.height > 0) {
      const isVertical = styles[item.fontName].vertical;
      const { angle, box } = getItemGeometry(item, isVertical, viewport);
      fragments.push({
        text,
        angle,
        box,
        isRightToLeft: item.dir === 'rtl',
        followsSpace: items[index - 1]?.str === ' ',
      });
    }
  });
  return fragments;
}
