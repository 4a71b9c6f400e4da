import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useDialog } from '../../context/DialogContext';
import { useNotebooksStore, useStores } from '../../context/StoresContext';
import { selectNotebook } from '../../stores/notebooksStore';
import { Pager } from '../common/Pager';

/** Turns and adds the pages of a notebook. Its label deletes the current page. */
export function TabletPager({ notebookRef }) {
  const { showDialog } = useDialog();
  const { addPage, showPage, deletePage } = useStores().notebooks.getState();
  const { pages, currentIndex } = useNotebooksStore(state =>
    selectNotebook(state, notebookRef),
  );
  const position = pages.findIndex(({ index }) => index === currentIndex);
  const nextPage = pages[position + 1];
  const pageNumber = position + 1;

  async function confirmDeletion() {
    const isConfirmed = await showDialog({
      title: `Delete page ${pageNumber}?`,
      message:
        'Everything written on it is deleted. Its answers stay in your notes.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletePage(notebookRef, currentIndex);
    }
  }

  return (
    <Pager
      aria-label="Tablet pages"
      pageNumber={pageNumber}
      pageCount={pages.length}
      previousButton={{
        label: 'Previous tablet page',
        onPress: () => showPage(notebookRef, pages[position - 1].index),
      }}
      labelButton={{
        label: `Delete tablet page ${pageNumber} of ${pages.length}`,
        onPress: confirmDeletion,
      }}
      nextButton={{
        icon: nextPage ? ChevronRight : Plus,
        label: nextPage ? 'Next tablet page' : 'Add tablet page',
        onPress: () =>
          showPage(notebookRef, nextPage?.index ?? addPage(notebookRef)),
      }}
    />
  );
}
