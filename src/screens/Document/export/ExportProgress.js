import { StyleSheet, Text, View } from 'react-native';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStyles } from '../../../hooks/useStyles';
import { GAP } from '../../../theme/metrics';
import { TYPOGRAPHY } from '../../../theme/typography';

const TITLE = 'Making your copy…';

export function ExportProgress({ progress }) {
  const styles = useStyles(createStyles);
  useAnnouncement(TITLE);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text style={styles.title}>{TITLE}</Text>
        <Text style={styles.percentage}>{Math.round(progress * 100)}%</Text>
      </View>
      <ProgressBar progress={progress} label="Export" style={styles.bar} />
      <Text style={styles.hint}>
        Keep Quillback open until it’s ready to share.
      </Text>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    container: { gap: 10 },
    row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
    title: { ...TYPOGRAPHY.rowTitle, flex: 1, color: colors.text },
    percentage: {
      ...TYPOGRAPHY.rowTitle,
      fontVariant: ['tabular-nums'],
      color: colors.accentStrong,
    },
    bar: { height: 8 },
    hint: { ...TYPOGRAPHY.subtitle, color: colors.textMuted },
  });
}
