/** Table mode shows the room, which is the same in both themes. */
const TABLE_COLORS = {
  cameraBackground: '#1C1917',
  cameraShade: '0px 0px 50px 44px #00000047',
  tableShadow: '0px 12px 26px #00000073',
};

const LIGHT_COLORS = {
  ...TABLE_COLORS,
  accent: '#1E88FF',
  accentStrong: '#1565C0',
  accentTint: '#E0EEFE',
  onAccent: '#FFFFFF',

  screenBackground: '#F1F5F9',
  panelBackground: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E2E8F0',
  scrim: '#0F172A73',
  pressedOverlay: '#0F172A14',

  text: '#0F172A',
  textMuted: '#5B6B82',
  iconMuted: '#8593A8',

  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#B45309',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  dangerStrong: '#DC2626',
  onDanger: '#FFFFFF',

  track: '#E2E8F0',
  thumb: '#FFFFFF',
  handle: '#CBD5E1',
  swatchBorder: '#0F172A0F',

  toastBackground: '#0F172A',
  toastText: '#F8FAFC',
  toastAccent: '#93C5FD',
  toastSuccess: '#4ADE80',
  toastWarning: '#FDE68A',
  toastDanger: '#FCA5A5',

  // Values for the boxShadow style.
  cardShadow: '0px 4px 12px #0F172A0D',
  floatingShadow: '0px 6px 16px #0F172A1A',
  accentShadow: '0px 4px 10px #1E88FF47',
  thumbShadow: '0px 1px 4px #0F172A4D',
  sheetShadow: '0px -4px 18px #0F172A21',
};

const DARK_COLORS = {
  ...TABLE_COLORS,
  accent: '#00E592',
  accentStrong: '#00E592',
  accentTint: '#00E5922E',
  onAccent: '#06281B',

  screenBackground: '#0D1117',
  panelBackground: '#0D1117',
  surface: '#182230',
  surfaceMuted: '#0D1117',
  border: '#263242',
  scrim: '#000000A3',
  pressedOverlay: '#F8FAFC1A',

  text: '#F8FAFC',
  textMuted: '#94A3B8',
  iconMuted: '#94A3B8',

  success: '#86EFAC',
  successTint: '#14532D',
  warning: '#FDE68A',
  warningTint: '#422006',
  danger: '#FCA5A5',
  dangerTint: '#450A0A',
  dangerStrong: '#DC2626',
  onDanger: '#FFFFFF',

  track: '#334155',
  thumb: '#FFFFFF',
  handle: '#475569',
  swatchBorder: '#F8FAFC59',

  toastBackground: '#2B394C',
  toastText: '#F8FAFC',
  toastAccent: '#00E592',
  toastSuccess: '#86EFAC',
  toastWarning: '#FDE68A',
  toastDanger: '#FCA5A5',

  cardShadow: '0px 4px 12px #00000033',
  floatingShadow: '0px 6px 16px #00000059',
  accentShadow: '0px 4px 10px #00E59233',
  thumbShadow: '0px 1px 4px #00000080',
  sheetShadow: '0px -1px 0px #263242, 0px -4px 18px #00000059',
};

/** The two palettes, by color scheme. They have the same keys. */
export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };

const TONE_KEYS = {
  accent: ['accentStrong', 'accentTint'],
  success: ['success', 'successTint'],
  warning: ['warning', 'warningTint'],
  danger: ['danger', 'dangerTint'],
  neutral: ['textMuted', 'surfaceMuted'],
  solid: ['onAccent', 'accent'],
};

/** Returns the color pair of a badge or an icon tile. */
export function getToneColors(colors, tone) {
  const [foregroundKey, backgroundKey] = TONE_KEYS[tone];
  return {
    color: colors[foregroundKey],
    backgroundColor: colors[backgroundKey],
  };
}
