const PEN_COLORS = [
  { label: 'Black', value: '#1F2937' },
  { label: 'Blue', value: '#1565C0' },
  { label: 'Red', value: '#DC2626' },
  { label: 'Green', value: '#15803D' },
  { label: 'Purple', value: '#7C3AED' },
  { label: 'Orange', value: '#EA580C' },
];

const HIGHLIGHTER_COLORS = [
  { label: 'Yellow', value: '#FACC15' },
  { label: 'Green', value: '#4ADE80' },
  { label: 'Blue', value: '#38BDF8' },
  { label: 'Pink', value: '#F472B6' },
  { label: 'Purple', value: '#A78BFA' },
  { label: 'Orange', value: '#FB923C' },
];

const PEN_WIDTHS = [
  { label: 'Thin', value: 1 },
  { label: 'Medium', value: 2 },
  { label: 'Thick', value: 4 },
];

/** The medium width covers one line of 10 to 11 pt text. */
const HIGHLIGHTER_WIDTHS = [
  { label: 'Thin', value: 8 },
  { label: 'Medium', value: 13 },
  { label: 'Thick', value: 20 },
];

/** The options of each PDF drawing tool. Widths are in PDF points. */
export const INK_PALETTE = {
  pen: { colors: PEN_COLORS, widths: PEN_WIDTHS },
  highlighter: { colors: HIGHLIGHTER_COLORS, widths: HIGHLIGHTER_WIDTHS },
};

export const DEFAULT_TOOL_OPTIONS = {
  pen: { color: PEN_COLORS[2].value, width: PEN_WIDTHS[1].value },
  highlighter: {
    color: HIGHLIGHTER_COLORS[0].value,
    width: HIGHLIGHTER_WIDTHS[1].value,
  },
};
