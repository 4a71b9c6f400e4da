/** Text styles without a color. All use the system font. */
export const TYPOGRAPHY = {
  title: {
    fontSize: 18,
    lineHeight: 23,
    fontWeight: '800',
    letterSpacing: -0.3,
  },
  heading: {
    fontSize: 17,
    lineHeight: 22,
    fontWeight: '700',
    letterSpacing: -0.2,
  },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  input: { fontSize: 15 },
  body: { fontSize: 14, lineHeight: 20 },
  bodySmall: { fontSize: 13, lineHeight: 19 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  subtitle: { fontSize: 12, lineHeight: 17 },
  badge: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
  sectionLabel: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '800',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
};

/** maxFontSizeMultiplier of text in a bar, which cannot wrap or grow. */
export const MAX_BAR_FONT_SCALE = 1.3;
