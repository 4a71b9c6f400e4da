import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { IconButton } from './IconButton';

/** The bar under the status bar: Back, the title, and `children` as actions. */
export function TitleBar({ title, subtitle, children }) {
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const styles = useStyles(createStyles);

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Back"
          onPress={() => navigation.goBack()}
        />
        <View style={styles.texts}>
          <Text
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.subtitle}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    bar: {
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    row: {
      height: 56,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: 5,
    },
    texts: { flex: 1, paddingRight: 8 },
    title: { ...TYPOGRAPHY.title, color: colors.text },
    subtitle: { ...TYPOGRAPHY.subtitle, color: colors.textMuted },
  });
}
