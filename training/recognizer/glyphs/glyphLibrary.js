import { estimateSlant } from '../../../src/services/recognizer/features/normalizeLine';
import { resamplePath, transformPaths } from '../../../src/ink/paths';
import { getInkBox } from '../synthesis/pathEdits';

/** Distance between the points of a glyph whose longer side is 1. */
const GLYPH_POINT_SPACING = 0.06;

/** Letters whose stems show a writer's slant. */
const STEM_LETTERS = 'bdhklmnptu';

/** People wrote the UJI characters with a pen, which makes them the most realistic. */
const UJI_WEIGHT = 4;

function groupBy(items, getKey) {
  const groups = new Map(items.map(item => [getKey(item), []]));
  items.forEach(item => groups.get(getKey(item)).push(item));
  return groups;
}

/** Returns `glyph` upright, with its box at the origin and a longer side of 1. */
function normalizeGlyph(glyph, slant) {
  const uprightPaths = transformPaths(glyph.paths, ({ x, y }) => ({
    x: x - slant * y,
    y,
  }));
  const box = getInkBox(uprightPaths);
  const size = Math.max(box.width, box.height, 1e-9);
  return {
    ...glyph,
    width: box.width / size,
    height: box.height / size,
    paths: transformPaths(uprightPaths, ({ x, y }) => ({
      x: (x - box.x) / size,
      y: (y - box.y) / size,
    })).map(path => resamplePath(path, GLYPH_POINT_SPACING)),
  };
}

function createWriter([name, glyphs]) {
  const slant = estimateSlant(
    glyphs
      .filter(({ text }) => STEM_LETTERS.includes(text))
      .flatMap(({ paths }) => paths),
  );
  return {
    weight: name.startsWith('uji') ? UJI_WEIGHT : 1,
    isCursive: glyphs[0].isCursive,
    glyphsByCharacter: groupBy(
      glyphs.map(glyph =>
        normalizeGlyph(glyph, /\w/.test(glyph.text) ? slant : 0),
      ),
      ({ text }) => text,
    ),
  };
}

/** Indexes { writer, text, paths, isCursive } glyphs for sampling. */
export function createGlyphLibrary(glyphs) {
  const writers = [...groupBy(glyphs, ({ writer }) => writer)].map(
    createWriter,
  );
  const weightedWriters = writers.flatMap(writer =>
    new Array(writer.weight).fill(writer),
  );
  const cursiveWriters = writers.filter(({ isCursive }) => isCursive);

  function sampleWriter(cursiveProbability, random) {
    return random.sampleItem(
      random.sampleBoolean(cursiveProbability)
        ? cursiveWriters
        : weightedWriters,
    );
  }

  /** Takes the glyph of another writer when `writer` lacks `character`. */
  function sampleGlyph(writer, character, random) {
    const candidates = writer.glyphsByCharacter.get(character);
    return candidates
      ? random.sampleItem(candidates)
      : sampleGlyph(sampleWriter(0, random), character, random);
  }

  return { sampleWriter, sampleGlyph };
}
