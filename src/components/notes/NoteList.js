import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNotesStore, useStores } from '../../context/StoresContext';
import { useToast } from '../../context/ToastContext';
import { formatDay } from '../../services/formatDay';
import { selectNoteList } from '../../stores/notesStore';
import { GUTTER } from '../../theme/metrics';
import { EmptyState } from '../common/EmptyState';
import { SearchField } from '../common/SearchField';
import { SectionLabel } from '../common/SectionLabel';
import { NoteDetailsSheet } from './NoteDetailsSheet';
import { getNoteListItems } from './noteListItems';
import { NoteListPlaceholder } from './NoteListPlaceholder';
import { NoteRow } from './NoteRow';

/** Returns a function that deletes a note and offers to restore it. */
function useNoteDeletion() {
  const stores = useStores();
  const { showToast } = useToast();

  return useCallback(
    note => {
      const { addNote, deleteNote } = stores.notes.getState();
      deleteNote(note);
      showToast({
        icon: Trash,
        title: 'Note deleted',
        action: { label: 'Undo', onPress: () => addNote(note) },
      });
    },
    [showToast, stores],
  );
}

export function NoteList({ documentId, onShowPage }) {
  const { bottom } = useSafeAreaInsets();
  const { status, notes } = useNotesStore(state =>
    selectNoteList(state, documentId),
  );
  const loadNotes = useNotesStore(state => state.loadNotes);
  const deleteNote = useNoteDeletion();
  const [query, setQuery] = useState('');
  const [selectedNoteId, setSelectedNoteId] = useState(null);

  // Typing is rendered before the list is filtered.
  const listQuery = useDeferredValue(query);
  const items = useMemo(
    () => getNoteListItems(notes, listQuery),
    [notes, listQuery],
  );
  const selectedNote =
    selectedNoteId && notes.find(({ id }) => id === selectedNoteId);

  useEffect(() => {
    loadNotes(documentId);
  }, [documentId, loadNotes]);

  function renderItem({ item: { day, note } }) {
    return note ? (
      <NoteRow
        note={note}
        onShowPage={onShowPage}
        onShowDetails={setSelectedNoteId}
        onDelete={deleteNote}
      />
    ) : (
      <SectionLabel tone="neutral" style={styles.day}>
        {formatDay(day)}
      </SectionLabel>
    );
  }

  if (status !== 'ready' || notes.length === 0) {
    return (
      <NoteListPlaceholder
        status={status}
        documentId={documentId}
        onRetry={() => loadNotes(documentId)}
      />
    );
  }
  return (
    <>
      <SearchField
        placeholder="Search notes"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {items.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title="No matching notes"
          message="Try another word from the question or its answer."
        />
      ) : (
        <FlatList
          data={items}
          renderItem={renderItem}
          initialNumToRender={8}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.list,
            { paddingBottom: GUTTER + bottom },
          ]}
        />
      )}
      {selectedNote && (
        <NoteDetailsSheet
          note={selectedNote}
          onDelete={deleteNote}
          onClose={() => setSelectedNoteId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginTop: 14, marginBottom: 4, marginHorizontal: 14 },
  list: { gap: 10, paddingHorizontal: 14 },
  day: { marginTop: 6 },
});
