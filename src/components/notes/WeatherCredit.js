import { Linking, StyleSheet, Text } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { TOUCH_BLOCKER_STYLE, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { Touchable } from '../common/Touchable';

export function openWeatherProvider() {
  Linking.openURL('https://open-meteo.com/');
}

/** The link that Open-Meteo's licence requires beside its data. */
export function WeatherCredit({ color, style }) {
  const { colors } = useAppearance();
  return (
    <Touchable
      role="link"
      onPress={openWeatherProvider}
      style={[styles.link, style]}
    >
      <Text
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.label, { color: color ?? colors.textMuted }]}
      >
        Weather data by Open-Meteo.com
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_TARGET_SIZE,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    ...TOUCH_BLOCKER_STYLE,
  },
  label: { ...TYPOGRAPHY.subtitle, textDecorationLine: 'underline' },
});
