import { useNotebooksStore } from '../../context/StoresContext';
import { findPagePosition, selectNotebook } from '../../stores/notebooksStore';

/** Returns "Page 87", or null for a general note whose tablet page was deleted. */
export function useNotePageLabel(note) {
  const pageNumber = useNotebooksStore(
    state =>
      note.page ??
      findPagePosition(selectNotebook(state, note), note.tabletPageIndex) + 1,
  );
  return pageNumber > 0 ? `Page ${pageNumber}` : null;
}
