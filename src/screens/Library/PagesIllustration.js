import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useStyles } from '../../hooks/useStyles';
import { PALETTES } from '../../theme/colors';
import { DEFAULT_TOOL_OPTIONS } from '../../theme/inkPalette';
import { getPageColors } from '../../theme/looks';

// A PDF page is white in both color schemes, so its content uses the light colors.
const PAGE_COLORS = PALETTES.light;
const ANSWER_COLOR = getPageColors('paper', 'light').answerInk;

const PAGE_WIDTH = 112;
const PAGE_HEIGHT = 144;

/** The width of each line of text, top to bottom. Null is the gap between paragraphs. */
const LINE_WIDTHS = [
  66,
  62,
  66,
  38,
  null,
  64,
  66,
  60,
  66,
  44,
  null,
  66,
  63,
  52,
  null,
  65,
  30,
];

const TEXT_PATH = LINE_WIDTHS.map((width, index) =>
  width ? `M12 ${33 + 6 * index}h${width}` : '',
).join('');

/** Three lines of loops that read as handwriting. */
const ANSWER_PATH = [66, 74, 82]
  .map(y => `M89 ${y}q2-6 3-1t3-1 3 0 3-1 3 0`)
  .join('');

function IllustratedPage({ style, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.page, style]}>
      <Svg width={PAGE_WIDTH} height={PAGE_HEIGHT}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M12 13h20" stroke={PAGE_COLORS.accent} strokeWidth={2} />
          <Path d="M13 21h46" stroke={PAGE_COLORS.text} strokeWidth={4.5} />
          <Path d={TEXT_PATH} stroke={PAGE_COLORS.handle} strokeWidth={2} />
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** Two pages, the upper one with a circled passage, a highlight and a margin answer. */
export function PagesIllustration() {
  const styles = useStyles(createStyles);
  const { pen, highlighter } = DEFAULT_TOOL_OPTIONS;

  return (
    <View aria-hidden style={styles.illustration}>
      <IllustratedPage style={styles.lowerPage} />
      <IllustratedPage style={styles.upperPage}>
        <Path
          d="M13 105h46"
          stroke={highlighter.color}
          strokeOpacity={0.45}
          strokeWidth={6}
        />
        <Path
          d="M50 63C28 61 7 64 7 70s22 7 38 6 28-3 27-8-18-7-36-5"
          stroke={pen.color}
          strokeWidth={1.4}
        />
        <Path d="M85 60v26" stroke={ANSWER_COLOR} strokeOpacity={0.35} />
        <Path d={ANSWER_PATH} stroke={ANSWER_COLOR} />
      </IllustratedPage>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    illustration: { width: 176, height: 162 },
    page: {
      position: 'absolute',
      borderWidth: 1,
      borderColor: PAGE_COLORS.border,
      borderRadius: 8,
      backgroundColor: PAGE_COLORS.surface,
      boxShadow: colors.floatingShadow,
    },
    lowerPage: {
      top: 10,
      left: 12,
      transform: [{ rotate: '-9deg' }, { scale: 0.95 }],
    },
    upperPage: { top: 2, left: 56, transform: [{ rotate: '6deg' }] },
  });
}
