import { format } from 'date-fns/format';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, Text, View } from 'react-native';
import { ANSWER_SOURCE_LABELS } from '../../constants/answerSources';
import { useAnswerCopy } from '../../hooks/useAnswerCopy';
import { useStyles } from '../../hooks/useStyles';
import { GAP } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { getNoteTitle, NOTE_KINDS } from './noteTexts';
import { useNotePageLabel } from './useNotePageLabel';
import { WeatherCredit } from './WeatherCredit';

/** The whole question and answer of `note`, with Copy and Delete. */
export function NoteDetailsSheet({ note, onDelete, onClose }) {
  const copyAnswer = useAnswerCopy();
  const styles = useStyles(createStyles);
  const pageLabel = useNotePageLabel(note);
  const dateLabel = format(note.createdAt, 'PPp');

  function closeAndDelete() {
    onClose();
    onDelete(note);
  }

  return (
    <Sheet isOpen title={NOTE_KINDS[note.kind].label} onClose={onClose}>
      <View style={styles.heading}>
        <Text selectable style={styles.title}>
          {getNoteTitle(note)}
        </Text>
        <Text style={styles.details}>
          {pageLabel ? `${pageLabel} · ${dateLabel}` : dateLabel}
        </Text>
      </View>
      <Text selectable style={styles.answer}>
        {note.answerText}
      </Text>
      {note.source === 'weather' ? (
        <WeatherCredit style={styles.credit} />
      ) : (
        <Text style={styles.details}>
          Answered by {ANSWER_SOURCE_LABELS[note.source]}
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          variant="plain"
          icon={Trash}
          label="Delete note"
          onPress={closeAndDelete}
          style={styles.action}
        />
        <Button
          variant="tinted"
          icon={Copy}
          label="Copy answer"
          onPress={() => copyAnswer(note.answerText)}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    heading: { gap: 3 },
    title: { ...TYPOGRAPHY.rowTitle, color: colors.text },
    details: { ...TYPOGRAPHY.subtitle, color: colors.textMuted },
    answer: { ...TYPOGRAPHY.body, color: colors.text },
    // The link's touch target already holds the space around its text.
    credit: { marginVertical: -GAP },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, marginTop: 4 },
    action: { flexGrow: 1 },
  });
}
