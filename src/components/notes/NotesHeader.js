import NotebookText from 'lucide-react-native/icons/notebook-text';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDocumentsStore, useNotesStore } from '../../context/StoresContext';
import { useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../services/formatCount';
import { selectDocument } from '../../stores/documentsStore';
import { selectNoteCount } from '../../stores/notesStore';
import { GAP, GUTTER } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';

const BAR_TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

export function NotesHeader({ documentId, onClose }) {
  const { top, left } = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  const documentTitle = useDocumentsStore(
    state => selectDocument(state, documentId)?.title,
  );
  const noteCount = useNotesStore(state => selectNoteCount(state, documentId));

  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left }]}>
      <View style={styles.row}>
        <IconTile icon={NotebookText} tone="solid" />
        <View style={styles.texts}>
          <Text role="heading" {...BAR_TEXT_PROPS} style={styles.title}>
            Notes
          </Text>
          {/* Two Texts, so that a long title is truncated and the count is not. */}
          <View style={styles.subtitleRow}>
            <Text
              {...BAR_TEXT_PROPS}
              style={[styles.subtitle, styles.shrinkable]}
            >
              {documentTitle ?? 'General'}
            </Text>
            {noteCount > 0 && (
              <Text {...BAR_TEXT_PROPS} style={styles.subtitle}>
                · {formatCount(noteCount, 'note')}
              </Text>
            )}
          </View>
        </View>
        <IconButton icon={X} label="Close notes" onPress={onClose} />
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
      height: 66,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: GUTTER,
      paddingRight: 8,
    },
    texts: { flex: 1, marginLeft: GAP },
    title: { ...TYPOGRAPHY.title, color: colors.text },
    subtitleRow: { flexDirection: 'row', gap: 4 },
    subtitle: {
      ...TYPOGRAPHY.subtitle,
      flexShrink: 0,
      color: colors.textMuted,
    },
    shrinkable: { flexShrink: 1 },
  });
}
