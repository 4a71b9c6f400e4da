import FONT_GLYPHS from '../../assets/generated/fonts.json';

/** Distance between the rules of a tablet page, in page units. */
export const LINE_HEIGHT = 32;

/**
 * Metrics at LINE_HEIGHT. `scale` is page units per font unit; `tracking` and
 * `spaceAdvance` are font units; `strokeWidth` and `ruleGap` (from the centre
 * line of a letter's foot to the rule) are page units.
 */
const FONTS = {
  paper: {
    glyphs: FONT_GLYPHS.paper,
    scale: 0.0232,
    tracking: 22,
    spaceAdvance: 400,
    strokeWidth: 1.55,
    ruleGap: 1,
    hasJitter: true,
  },
  pocket: {
    glyphs: FONT_GLYPHS.pocket,
    scale: 0.0185,
    tracking: 70,
    spaceAdvance: 370,
    strokeWidth: 1.9,
    ruleGap: 4,
    hasJitter: false,
  },
  diary: {
    glyphs: FONT_GLYPHS.diary,
    scale: 0.0285,
    tracking: 0,
    spaceAdvance: 385,
    strokeWidth: 1.35,
    ruleGap: 1,
    hasJitter: false,
  },
};

export function getFont(lookId) {
  return FONTS[lookId];
}
