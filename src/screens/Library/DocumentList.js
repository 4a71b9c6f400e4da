import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { SearchField } from '../../components/common/SearchField';
import { useDocumentsStore } from '../../context/StoresContext';
import { useContentStyle } from '../../hooks/useContentStyle';
import { createTextFilter } from '../../services/textFilter';
import { GAP } from '../../theme/metrics';
import { DocumentOptionsSheet } from './DocumentOptionsSheet';
import { DocumentRow } from './DocumentRow';
import { useDocumentDeletion } from './useDocumentDeletion';

const filterDocuments = createTextFilter(({ title }) => title);

function compareByLastOpened(a, b) {
  return Date.parse(b.lastOpenedAt) - Date.parse(a.lastOpenedAt);
}

export function DocumentList() {
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const documents = useDocumentsStore(state => state.documents);
  const requestDeletion = useDocumentDeletion();
  const [query, setQuery] = useState('');
  const [visibleIds, setVisibleIds] = useState([]);
  const [selectedDocument, setSelectedDocument] = useState(null);

  const matchingDocuments = useMemo(
    () => [...filterDocuments(documents, query)].sort(compareByLastOpened),
    [documents, query],
  );
  const updateVisibleIds = useCallback(
    ({ viewableItems }) => setVisibleIds(viewableItems.map(({ key }) => key)),
    [],
  );
  const openDocument = useCallback(
    ({ id }) => {
      Keyboard.dismiss();
      navigation.navigate('Document', { documentId: id });
    },
    [navigation],
  );

  return (
    <>
      <View style={[contentStyle, styles.search]}>
        <SearchField
          placeholder="Search documents"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {matchingDocuments.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title="No matching documents"
          message="Check the spelling, or try another word from the title."
        />
      ) : (
        <FlatList
          data={matchingDocuments}
          renderItem={({ item }) => (
            <DocumentRow
              document={item}
              isVisible={visibleIds.includes(item.id)}
              onOpen={openDocument}
              onShowOptions={setSelectedDocument}
              onDelete={requestDeletion}
            />
          )}
          onViewableItemsChanged={updateVisibleIds}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, styles.list]}
        />
      )}
      {selectedDocument && (
        <DocumentOptionsSheet
          document={selectedDocument}
          onDelete={requestDeletion}
          onClose={() => setSelectedDocument(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: GAP / 2 },
  list: { paddingTop: GAP / 2, paddingBottom: GAP },
});
