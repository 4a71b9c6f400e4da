// Builds the handwriting fonts: { [lookId]: { [character]: { advance, strokes } } }.
// A stroke is a smoothed centre line [x0, y0, x1, y1, ...] in font units (1,000
// to the em), with the origin on the baseline and y pointing down.
import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deriveGlyphs } from './fonts/derivedGlyphs';
import { smoothPolyline } from './fonts/smoothPolyline';
import { readGreekGlyphs, readLatinGlyphs } from './fonts/sourceGlyphs';

const FONT_NAMES = {
  paper: 'ems_tech',
  pocket: 'ems_osmotron',
  diary: 'ems_allure',
};

const HELPER_DIRECTORY = path.join(__dirname, 'fonts');
const OUTPUT_PATH = path.join(
  __dirname,
  '../../src/assets/generated/fonts.json',
);

export const inputPaths = readdirSync(HELPER_DIRECTORY).map(fileName =>
  path.join(HELPER_DIRECTORY, fileName),
);
export const outputPaths = [OUTPUT_PATH];

function encodeGlyph({ advance, strokes }) {
  return {
    advance: Math.round(advance),
    strokes: strokes.map(points =>
      smoothPolyline(points).flatMap(({ x, y }) => [x, y].map(Math.round)),
    ),
  };
}

function buildFont(fontName) {
  const sourceGlyphs = { ...readGreekGlyphs(), ...readLatinGlyphs(fontName) };
  const glyphs = { ...deriveGlyphs(sourceGlyphs), ...sourceGlyphs };
  return Object.fromEntries(
    Object.entries(glyphs).map(([character, glyph]) => [
      character,
      encodeGlyph(glyph),
    ]),
  );
}

export function buildAsset() {
  const fonts = Object.entries(FONT_NAMES).map(([lookId, fontName]) => [
    lookId,
    buildFont(fontName),
  ]);
  writeFileSync(OUTPUT_PATH, JSON.stringify(Object.fromEntries(fonts)));
}
