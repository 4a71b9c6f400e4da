import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanText from 'lucide-react-native/icons/scan-text';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useEntryStyle } from '../../hooks/useEntryStyle';
import { useStyles } from '../../hooks/useStyles';
import { GAP, GUTTER } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { CandidateChips } from './CandidateChips';
import { describeFailure, isQuestionEditable } from './questionFailures';

/** A larger title would break inside a word on the narrowest phone. */
const MAX_TITLE_FONT_SCALE = 1.7;

/** Says why the question of `failure` has no answer, and offers the next step. */
export function FailureCard({ failure, onAsk, onEdit, onDismiss }) {
  const { code, question } = failure;
  const { title, message, action } = describeFailure(code);
  const isEditable = isQuestionEditable(question);
  const styles = useStyles(createStyles);
  const entryStyle = useEntryStyle();
  const navigation = useNavigation();
  useAnnouncement(`${title}. ${message}`);
  useBackHandler(true, onDismiss);

  return (
    <Animated.View role="alert" style={[styles.frame, entryStyle]}>
      <Card style={styles.card}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <View style={styles.header}>
            {action === 'choose' ? (
              <IconTile icon={ScanText} />
            ) : (
              <IconTile icon={CircleAlert} tone="warning" />
            )}
            <View style={styles.texts}>
              <Text
                role="heading"
                maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </Text>
              <Text style={styles.message}>{message}</Text>
            </View>
          </View>
          {action !== 'choose' &&
            isEditable &&
            question.questionText !== '' && (
              <Text numberOfLines={2} style={styles.question}>
                You asked “{question.questionText}”
              </Text>
            )}
          {action === 'choose' && (
            <CandidateChips
              candidates={[question.questionText, ...question.candidates]}
              onSelect={onAsk}
            />
          )}
          {(action || isEditable) && (
            <View style={styles.buttons}>
              {action === 'setUp' && (
                <Button
                  label="Set up assistant"
                  isCompact
                  style={styles.button}
                  onPress={() => navigation.navigate('Assistant')}
                />
              )}
              {action === 'retry' && (
                <Button
                  label="Ask again"
                  isCompact
                  style={styles.button}
                  onPress={() => onAsk(question.questionText)}
                />
              )}
              {isEditable && (
                <Button
                  label="Edit question"
                  variant="plain"
                  isCompact
                  style={styles.button}
                  onPress={onEdit}
                />
              )}
            </View>
          )}
          <IconButton
            icon={X}
            label="Dismiss"
            onPress={onDismiss}
            style={styles.dismiss}
          />
        </ScrollView>
      </Card>
    </Animated.View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    frame: { width: '100%', maxWidth: 380, maxHeight: '100%' },
    card: { flexShrink: 1, padding: 0, boxShadow: colors.floatingShadow },
    content: { gap: GAP, padding: GUTTER },
    header: { flexDirection: 'row', gap: GAP },
    texts: { flex: 1, gap: 2 },
    title: { ...TYPOGRAPHY.rowTitle, paddingRight: 28, color: colors.text },
    message: { ...TYPOGRAPHY.bodySmall, color: colors.textMuted },
    question: {
      ...TYPOGRAPHY.subtitle,
      fontWeight: '600',
      color: colors.textMuted,
    },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    button: { flexGrow: 1 },
    dismiss: { position: 'absolute', top: 4, right: 4 },
  });
}
