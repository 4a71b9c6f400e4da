import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { ProgressBar } from '../../components/common/ProgressBar';
import { useAppearance } from '../../context/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStyles } from '../../hooks/useStyles';
import { GAP } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';

/** `progress` is the copied fraction of the file. At 1, the file is being validated. */
export function ImportProgress({ fileName, progress }) {
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);
  useAnnouncement(`Importing ${fileName}`);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text numberOfLines={1} style={styles.fileName}>
            {fileName}
          </Text>
          <Text style={styles.status}>
            {progress < 1
              ? `Copying… ${Math.floor(progress * 100)}%`
              : 'Checking the file…'}
          </Text>
        </View>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </View>
      <ProgressBar progress={progress} label="Import progress" />
    </Card>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    card: { gap: GAP },
    row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
    texts: { flex: 1, gap: 1 },
    fileName: { ...TYPOGRAPHY.rowTitle, color: colors.text },
    status: { ...TYPOGRAPHY.subtitle, color: colors.textMuted },
  });
}
