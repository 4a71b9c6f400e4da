import { useEffect, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { Sheet } from '../../../components/common/Sheet';
import { GAP } from '../../../theme/metrics';
import { OutlineRow } from './OutlineRow';
import { PageNumberForm } from './PageNumberForm';

/** The outline is read this long after the document opens, so that the sheet opens whole. */
const OUTLINE_PRELOAD_DELAY_MS = 1000;

/** An outline that cannot be read counts as none, since the page number still works. */
function useOutline(reader) {
  const [outline, setOutline] = useState([]);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => reader?.getOutline().then(setOutline, () => setOutline([])),
      OUTLINE_PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [reader]);
  return outline;
}

export function GoToPageSheet({ documentSession, isOpen, onClose }) {
  const { document, reader, pageNumber, goToPage } = documentSession;
  const outline = useOutline(reader);
  const currentEntry = outline.findLast(
    entry => entry.pageNumber <= pageNumber,
  );

  function choosePage(chosenPageNumber) {
    goToPage(chosenPageNumber);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Go to page"
      isScrollable={false}
      onClose={onClose}
    >
      <FlatList
        data={outline}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListHeaderComponent={
          <>
            <PageNumberForm
              pageNumber={pageNumber}
              pageCount={document.pageCount}
              onPreview={goToPage}
              onSubmit={choosePage}
            />
            {outline.length > 0 && (
              <SectionLabel tone="neutral" style={styles.label}>
                Contents
              </SectionLabel>
            )}
          </>
        }
        renderItem={({ item: entry }) => (
          <OutlineRow
            entry={entry}
            isCurrent={entry === currentEntry}
            onPress={() => choosePage(entry.pageNumber)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The top of the page stays visible while the slider turns it.
  list: { maxHeight: 440 },
  label: { marginTop: GAP, marginBottom: 6 },
});
