import { getToneColors, PALETTES } from '../../src/theme/colors';
import { getPageColors, LOOKS } from '../../src/theme/looks';

/** The WCAG 2 level AA ratios. */
const MIN_TEXT_CONTRAST = 4.5;
const MIN_ICON_CONTRAST = 3;

const BACKGROUND_KEYS = [
  'screenBackground',
  'panelBackground',
  'surface',
  'surfaceMuted',
];
const TEXT_PAIRS = [
  ...['text', 'textMuted', 'accentStrong', 'danger'].flatMap(textKey =>
    BACKGROUND_KEYS.map(backgroundKey => [textKey, backgroundKey]),
  ),
  ['onAccent', 'accentStrong'],
  ['onDanger', 'dangerStrong'],
  ['toastText', 'toastBackground'],
  ['toastAccent', 'toastBackground'],
];
const ICON_PAIRS = [
  ['onAccent', 'accent'],
  ['accent', 'surface'],
  ['iconMuted', 'surface'],
  ['toastSuccess', 'toastBackground'],
  ['toastWarning', 'toastBackground'],
  ['toastDanger', 'toastBackground'],
];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255);
}

/** Returns the WCAG relative luminance of `color`, composited over `baseColor`. */
function getLuminance(color, baseColor = color) {
  const channels = parseChannels(color);
  const alpha = channels[3] ?? 1;
  const [red, green, blue] = parseChannels(baseColor)
    .map((base, index) => alpha * channels[index] + (1 - alpha) * base)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(color, backgroundColor, baseColor) {
  const ratio =
    (getLuminance(color) + 0.05) /
    (getLuminance(backgroundColor, baseColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test('#767676 on white has the ratio that WCAG gives', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test('both palettes have the same keys', () => {
  expect(Object.keys(PALETTES.dark).sort()).toEqual(
    Object.keys(PALETTES.light).sort(),
  );
});

describe.each(Object.entries(PALETTES))('%s palette', (colorScheme, colors) => {
  test.each(TEXT_PAIRS)(
    '%s text is readable on %s',
    (textKey, backgroundKey) => {
      expect(
        getContrastRatio(colors[textKey], colors[backgroundKey]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(ICON_PAIRS)(
    '%s icons are visible on %s',
    (iconKey, backgroundKey) => {
      expect(
        getContrastRatio(colors[iconKey], colors[backgroundKey]),
      ).toBeGreaterThanOrEqual(MIN_ICON_CONTRAST);
    },
  );

  test.each(['accent', 'success', 'warning', 'danger', 'neutral'])(
    'the %s badge is readable on a card',
    tone => {
      const { color, backgroundColor } = getToneColors(colors, tone);

      expect(
        getContrastRatio(color, backgroundColor, colors.surface),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  describe.each(LOOKS)('$label look', ({ id }) => {
    test.each(['userInk', 'answerInk', 'caption'])(
      '%s is readable on the page',
      inkKey => {
        const pageColors = getPageColors(id, colorScheme);

        expect(
          getContrastRatio(pageColors[inkKey], pageColors.page),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );
  });
});
