export { LINE_HEIGHT } from './fonts';
export {
  getAnswerBox,
  layoutAnswerInk,
  MARGIN_RULE_GAP_RATIO,
} from './layoutAnswerInk';
export { getGlyphPolylines, getSystemTextRuns, layoutText } from './layoutText';
export { getRevealedCount, traceLine } from './reveal';
export { wrapText } from './wrapText';
