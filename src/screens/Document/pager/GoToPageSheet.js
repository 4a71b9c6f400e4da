import { useEffect, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { Sheet } from '../../../components/common/Sheet';
import { GAP } from '../../../theme/metrics';
import { OutlineRow } from './OutlineRow';
import { PageNumberForm } from './PageNumberForm';

/** An outline that cannot be read counts as none, since the page number still works. */
function useOutline(reader) {
  const [outline, setOutline] = useState([]);
  useEffect(() => {
    reader.getOutline().then(setOutline, () => setOutline([]));
  }, [reader]);
  return outline;
}

function PageChooser({ openDocument, onClose }) {
  const { reader, pageNumber, goToPage } = openDocument;
  const outline = useOutline(reader);
  const currentEntry = outline.findLast(
    entry => entry.pageNumber <= pageNumber,
  );

  function choosePage(chosenPageNumber) {
    goToPage(chosenPageNumber);
    onClose();
  }

  return (
    <FlatList
      data={outline}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      ListHeaderComponent={
        <>
          <PageNumberForm
            pageNumber={pageNumber}
            pageCount={reader.pageCount}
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
  );
}

export function GoToPageSheet({ openDocument, isOpen, onClose }) {
  return (
    <Sheet
      isOpen={isOpen}
      title="Go to page"
      isScrollable={false}
      onClose={onClose}
    >
      <PageChooser openDocument={openDocument} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The top of the page stays visible while the slider turns it.
  list: { maxHeight: 440 },
  label: { marginTop: GAP, marginBottom: 6 },
});
