export const LOOKS = [
  { id: 'paper', label: 'Paper' },
  { id: 'pocket', label: 'Pocket Assistant' },
  { id: 'diary', label: 'Diary' },
];

/** `shade` darkens the edges of the looks whose texture has a vignette. */
const PAGE_COLORS = {
  paper: {
    page: '#FDFBF6',
    rule: '#EEE9DD',
    userInk: '#1F2937',
    answerInk: '#1D4FA8',
    caption: '#676F7D',
    isDark: false,
  },
  pocket: {
    page: '#B7C2A0',
    rule: '#66754F',
    shade: '#34421F',
    userInk: '#1E2718',
    answerInk: '#1E2718',
    caption: '#313D25',
    isDark: false,
  },
  diary: {
    page: '#F1E2BF',
    rule: '#C9B184',
    shade: '#7A4A14',
    userInk: '#2B1D12',
    answerInk: '#6B1F1A',
    caption: '#654C29',
    isDark: false,
  },
};

const DARK_PAPER_COLORS = {
  page: '#131922',
  rule: '#1D2735',
  userInk: '#E8EDF4',
  answerInk: '#7FE9C3',
  caption: '#94A3B8',
  isDark: true,
};

/** Only Paper follows `colorScheme`; the other looks imitate a physical object. */
export function getPageColors(lookId, colorScheme) {
  return lookId === 'paper' && colorScheme === 'dark'
    ? DARK_PAPER_COLORS
    : PAGE_COLORS[lookId];
}

/** A PDF page is white in both themes. Samples of its ink need a light ground too. */
export const PDF_COLORS = {
  page: '#FFFFFF',
  pageShadow: '0px 2px 10px #0F172A24',
  match: '#FACC1559',
  selectedMatch: '#FB923CB3',
  selection: '#1E88FF24',
  sample: '#F1F5F9',
  selectedSample: '#E0EEFE',
};
