import ScanText from 'lucide-react-native/icons/scan-text';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useStyles } from '../../hooks/useStyles';
import { GAP } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';

export function TranscribeBanner({ transcription }) {
  const styles = useStyles(createStyles);
  useBackHandler(true, () => transcription.setIsActive(false));

  return (
    <Card style={styles.banner}>
      <IconTile icon={ScanText} />
      <View style={styles.texts}>
        <Text
          role="heading"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          Transcribe
        </Text>
        <Text
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.subtitle}
        >
          Write, then tap Done to copy
        </Text>
      </View>
      <Button
        label="Done"
        isCompact
        isLoading={transcription.isReading}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={transcription.copyTranscript}
      />
    </Card>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    banner: {
      width: '100%',
      maxWidth: 420,
      alignSelf: 'center',
      flexDirection: 'row',
      alignItems: 'center',
      gap: GAP,
      padding: 8,
      paddingLeft: 10,
      boxShadow: colors.floatingShadow,
    },
    texts: { flex: 1 },
    title: { ...TYPOGRAPHY.rowTitle, color: colors.text },
    subtitle: { ...TYPOGRAPHY.subtitle, color: colors.textMuted },
  });
}
