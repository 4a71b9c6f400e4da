import { useDrawerStatus } from '@react-navigation/drawer';
import { useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NoteList } from './NoteList';
import { NotesHeader } from './NotesHeader';
import { useNoteNavigation } from './useNoteNavigation';

/** Longer than the drawer's closing spring takes to leave the screen. */
const UNMOUNT_DELAY_MS = 500;

/** Returns true while the drawer is open or closing. */
function useIsDrawerVisible() {
  const isOpen = useDrawerStatus() === 'open';
  const [wasOpen, setWasOpen] = useState(false);
  if (isOpen && !wasOpen) {
    setWasOpen(true);
  }

  const isClosing = wasOpen && !isOpen;
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    Keyboard.dismiss();
    const timer = setTimeout(() => setWasOpen(false), UNMOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return wasOpen;
}

/**
 * The drawer's content: the notes of the open document, or the general notes.
 * While closed it renders nothing, so a growing answer costs it no work.
 */
export function NotesPanel({ state, navigation }) {
  const { left } = useSafeAreaInsets();
  const isVisible = useIsDrawerVisible();
  const [stackRoute] = state.routes;
  const documentId = stackRoute.state?.routes.at(-1).params?.documentId ?? null;
  const showNotePage = useNoteNavigation(navigation, stackRoute.name);

  if (!isVisible) {
    return null;
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <NotesHeader
        documentId={documentId}
        onClose={() => navigation.closeDrawer()}
      />
      <View style={[styles.fill, { paddingLeft: left }]}>
        <NoteList
          key={documentId}
          documentId={documentId}
          onShowPage={showNotePage}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
