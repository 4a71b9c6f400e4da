import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { SwipeToDelete } from '../common/SwipeToDelete';
import { Touchable } from '../common/Touchable';
import { getNoteTitle, NOTE_KINDS } from './noteTexts';
import { useNotePageLabel } from './useNotePageLabel';
import { WeatherCredit } from './WeatherCredit';

/** A tap turns to the note's page, or shows its details when that page was deleted. */
export const NoteRow = memo(function NoteRow({
  note,
  onShowPage,
  onShowDetails,
  onDelete,
}) {
  const { colors } = useAppearance();
  const styles = useStyles(createStyles);
  const pageLabel = useNotePageLabel(note);
  const { label, icon: Icon } = NOTE_KINDS[note.kind];

  function showDetails() {
    onShowDetails(note.id);
  }

  return (
    <SwipeToDelete onDelete={() => onDelete(note)}>
      <Card style={styles.card}>
        <Touchable
          onPress={pageLabel ? () => onShowPage(note) : showDetails}
          onLongPress={showDetails}
          style={styles.content}
        >
          <View style={styles.header}>
            <Icon size={14} color={colors.accentStrong} />
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.kind}
            >
              {label}
            </Text>
            {pageLabel && <Badge tone="neutral" label={pageLabel} />}
          </View>
          <Text numberOfLines={2} style={styles.title}>
            {getNoteTitle(note)}
          </Text>
          <Text numberOfLines={2} style={styles.answer}>
            {note.answerText.replace(/\s+/g, ' ')}
          </Text>
        </Touchable>
        {note.source === 'weather' && <WeatherCredit style={styles.credit} />}
        <IconButton
          icon={Ellipsis}
          label="Note details"
          onPress={showDetails}
          style={styles.detailsButton}
        />
      </Card>
    </SwipeToDelete>
  );
});

function createStyles(colors) {
  return StyleSheet.create({
    card: { padding: 0 },
    content: { gap: 4, paddingVertical: 13, paddingHorizontal: 14 },
    header: {
      minHeight: 23,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 4,
      marginRight: 32,
      marginBottom: 3,
    },
    kind: { ...TYPOGRAPHY.sectionLabel, flex: 1, color: colors.accentStrong },
    title: { ...TYPOGRAPHY.rowTitle, color: colors.text },
    answer: { ...TYPOGRAPHY.bodySmall, color: colors.textMuted },
    credit: { marginTop: -13, marginHorizontal: 14 },
    detailsButton: { position: 'absolute', top: 2, right: 2 },
  });
}
