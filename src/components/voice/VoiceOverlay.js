import Check from 'lucide-react-native/icons/check';
import { StyleSheet, Text, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useEntryStyle } from '../../hooks/useEntryStyle';
import { useStyles } from '../../hooks/useStyles';
import { GAP, GUTTER, RADII } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { describeDictationFailure } from './dictationFailures';
import { LevelBars } from './LevelBars';

/** The card at the bottom of its parent while `dictation` (from useDictation) is active. */
export function VoiceOverlay({ dictation, confirmLabel }) {
  useBackHandler(dictation.isActive, dictation.cancelDictation);
  return dictation.isActive ? (
    <VoiceCard dictation={dictation} confirmLabel={confirmLabel} />
  ) : null;
}

function VoiceCard({ dictation, confirmLabel }) {
  const { phase, partialText, errorCode, level } = dictation;
  const styles = useStyles(createStyles);
  const entryStyle = useEntryStyle();
  const bottom = Math.max(useSafeAreaInsets().bottom, GAP);
  const hasFailed = phase === 'failed';

  return (
    <View style={[styles.anchor, { bottom }]}>
      <Animated.View style={[styles.column, entryStyle]}>
        <Card role="dialog" aria-label="Dictation" style={styles.card}>
          {hasFailed ? (
            <FailureNotice
              {...describeDictationFailure(errorCode, partialText)}
            />
          ) : (
            <>
              <ListeningHeader isStarting={phase === 'starting'} />
              <LevelBars level={level} />
            </>
          )}
          <View style={styles.buttons}>
            <Button
              label="Cancel"
              variant="plain"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              onPress={dictation.cancelDictation}
              style={styles.flexible}
            />
            {hasFailed && partialText === '' ? (
              <Button
                label="Try again"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                onPress={dictation.startListening}
                style={styles.flexible}
              />
            ) : (
              <Button
                label={confirmLabel}
                icon={Check}
                disabled={phase === 'starting'}
                isLoading={phase === 'stopping'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                onPress={dictation.confirmDictation}
                style={styles.flexible}
              />
            )}
          </View>
        </Card>
      </Animated.View>
    </View>
  );
}

/** It is not announced, because the microphone would hear the screen reader. */
function ListeningHeader({ isStarting }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <View style={styles.halo}>
        <View style={styles.dot} />
      </View>
      <Text
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.status}
      >
        {isStarting ? 'Starting…' : 'Listening…'}
      </Text>
      <Badge label="On this device" tone="success" />
    </View>
  );
}

function FailureNotice({ icon, title, message }) {
  const styles = useStyles(createStyles);
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={styles.notice}>
      <IconTile icon={icon} tone="warning" />
      <View style={styles.flexible}>
        <Text
          role="heading"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <Text
          numberOfLines={7}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    anchor: {
      position: 'absolute',
      left: GUTTER,
      right: GUTTER,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    column: { width: '100%', maxWidth: 400 },
    card: { gap: 14, boxShadow: colors.floatingShadow },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 8,
    },
    halo: {
      padding: 4,
      borderRadius: RADII.pill,
      backgroundColor: colors.dangerTint,
    },
    dot: {
      width: 9,
      height: 9,
      borderRadius: RADII.pill,
      backgroundColor: colors.dangerStrong,
    },
    status: { ...TYPOGRAPHY.title, flexGrow: 1, color: colors.text },
    notice: { flexDirection: 'row', gap: GAP },
    title: { ...TYPOGRAPHY.rowTitle, color: colors.text },
    message: { ...TYPOGRAPHY.bodySmall, color: colors.textMuted },
    buttons: { flexDirection: 'row', gap: 10 },
    flexible: { flex: 1 },
  });
}
