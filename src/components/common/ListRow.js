import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { GAP } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** In pt, at the default text size. */
const TITLE_LETTER_WIDTH = 8.2;
const MAX_RESERVED_TITLE_WIDTH = 200;

/** Returns the width below which a word of `title` would break, so the trailing part wraps instead. */
function getMinTitleWidth(title, fontScale) {
  const letterCount = Math.max(...title.split(' ').map(word => word.length));
  return Math.min(
    MAX_RESERVED_TITLE_WIDTH,
    (letterCount + 1) * TITLE_LETTER_WIDTH * fontScale,
  );
}

/**
 * An icon tile, a title and a subtitle, with `children` at the trailing edge. It
 * is a button when it has `onPress`. `hasDivider` draws a line above it.
 */
export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  hasChevron = false,
  hasDivider = false,
  children,
  ...rowProps
}) {
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);
  const flexBasis = getMinTitleWidth(title, useWindowDimensions().fontScale);
  const Row = rowProps.onPress ? Touchable : View;

  return (
    <Row style={[styles.row, hasDivider && styles.divider]} {...rowProps}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={[styles.texts, { flexBasis }]}>
        <Text style={styles.title}>{title}</Text>
        {subtitle ? <Text style={styles.subtitle}>{subtitle}</Text> : null}
      </View>
      <View style={styles.trailing}>
        {children}
        {hasChevron && <ChevronRight size={18} color={colors.iconMuted} />}
      </View>
    </Row>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    row: {
      minHeight: 62,
      flexDirection: 'row',
      alignItems: 'center',
      flexWrap: 'wrap',
      alignContent: 'center',
      columnGap: GAP,
      paddingVertical: 9,
    },
    divider: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
    },
    texts: { flexGrow: 1, flexShrink: 1, gap: 1 },
    title: { ...TYPOGRAPHY.rowTitle, color: colors.text },
    subtitle: { ...TYPOGRAPHY.subtitle, color: colors.textMuted },
    trailing: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      marginLeft: 'auto',
    },
  });
}
