import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, Text, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { GAP } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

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
  const Row = rowProps.onPress ? Touchable : View;

  return (
    <Row style={[styles.row, hasDivider && styles.divider]} {...rowProps}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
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
      gap: GAP,
      paddingVertical: 9,
    },
    divider: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.border,
    },
    texts: { flex: 1, gap: 1 },
    title: { ...TYPOGRAPHY.rowTitle, color: colors.text },
    subtitle: { ...TYPOGRAPHY.subtitle, color: colors.textMuted },
    trailing: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  });
}
