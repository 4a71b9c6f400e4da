import { readFileSync } from 'node:fs';
import opentype from 'opentype.js';
import tracedFonts from '../../../src/assets/recognizer/tracedFonts.json';
import { smoothPath } from '../synthesis/pathEdits';
import { extractSkeleton } from './skeleton';
import { traceSkeleton } from './traceSkeleton';

const TRACED_CHARACTERS =
  'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789?&';

/** Above this cost, no template has the structure of the font's glyph. */
const MAX_TRACE_COST = 2.4;
const TRACES_PER_GLYPH = 3;

function readFont(family) {
  const id = family.toLowerCase().replaceAll(' ', '-');
  const bytes = readFileSync(
    require.resolve(`@fontsource/${id}/files/${id}-latin-400-normal.woff`),
  );
  return opentype.parse(new Uint8Array(bytes).buffer);
}

function traceCharacter(font, text, recordedGlyphs) {
  return traceSkeleton(
    extractSkeleton(font.charToGlyph(text).getPath(0, 0, font.unitsPerEm)),
    recordedGlyphs
      .filter(glyph => glyph.text === text)
      .map(({ paths }) => paths),
  )
    .slice(0, TRACES_PER_GLYPH)
    .filter(({ cost }) => cost < MAX_TRACE_COST)
    .map(({ paths }) => paths.map(path => smoothPath(path, 2)));
}

/** Returns the centre lines of the handwriting fonts as { writer, text, paths, isCursive }. */
export function traceFonts(recordedGlyphs) {
  return [...tracedFonts.cursive, ...tracedFonts.print].flatMap(family => {
    const font = readFont(family);
    return [...TRACED_CHARACTERS].flatMap(text =>
      traceCharacter(font, text, recordedGlyphs).map(paths => ({
        writer: family,
        text,
        paths,
        isCursive: tracedFonts.cursive.includes(family),
      })),
    );
  });
}
