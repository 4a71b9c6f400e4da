import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { DocumentThumbnail } from '../../components/common/DocumentThumbnail';
import { IconButton } from '../../components/common/IconButton';
import { ProgressBar } from '../../components/common/ProgressBar';
import { SwipeToDelete } from '../../components/common/SwipeToDelete';
import { Touchable } from '../../components/common/Touchable';
import { useNotesStore } from '../../context/StoresContext';
import { useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../services/formatCount';
import { selectNoteCount } from '../../stores/notesStore';
import { GAP } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { describeDocument, getReadingProgress } from './libraryTexts';

export const DocumentRow = memo(function DocumentRow({
  document,
  isVisible,
  onOpen,
  onShowOptions,
  onDelete,
}) {
  const styles = useStyles(createStyles);
  const { id, title } = document;
  const noteCount = useNotesStore(state => selectNoteCount(state, id));
  const noteCountText = formatCount(noteCount, 'note');
  const description = describeDocument(document);

  return (
    <SwipeToDelete onDelete={() => onDelete(document)}>
      <Card style={styles.card}>
        <Touchable
          aria-label={`${title}, ${description}, ${noteCountText}`}
          onPress={() => onOpen(document)}
          onLongPress={() => onShowOptions(document)}
          style={styles.content}
        >
          <DocumentThumbnail document={document} isVisible={isVisible} />
          <View style={styles.texts}>
            <Text numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <Text style={styles.description}>{description}</Text>
            <View style={styles.status}>
              <ProgressBar
                progress={getReadingProgress(document)}
                label="Reading progress"
                style={styles.progress}
              />
              {noteCount > 0 && <Badge label={noteCountText} />}
            </View>
          </View>
        </Touchable>
        <IconButton
          icon={Ellipsis}
          label={`Options for ${title}`}
          onPress={() => onShowOptions(document)}
        />
      </Card>
    </SwipeToDelete>
  );
});

function createStyles(colors) {
  return StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      paddingVertical: GAP,
      paddingLeft: GAP,
    },
    texts: { flex: 1, gap: 1 },
    title: { ...TYPOGRAPHY.rowTitle, color: colors.text },
    description: { ...TYPOGRAPHY.subtitle, color: colors.textMuted },
    status: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      marginTop: 7,
    },
    progress: { flex: 1 },
  });
}
