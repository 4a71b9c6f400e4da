import NotebookText from 'lucide-react-native/icons/notebook-text';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/common/IconButton';
import { TitleBar } from '../../components/common/TitleBar';
import { useDocumentsStore } from '../../context/StoresContext';
import { selectDocument } from '../../stores/documentsStore';
import { ExportSheet } from './export/ExportSheet';
import { OpeningStatus } from './OpeningStatus';
import { DocumentPager } from './pager/DocumentPager';
import { GoToPageSheet } from './pager/GoToPageSheet';
import { SearchSheet } from './search/SearchSheet';
import { useDocumentSearch } from './search/useDocumentSearch';
import { useDocumentSession } from './useDocumentSession';
import { Workspace } from './Workspace';
import { getColumnLayout } from './workspaceLayout';

export function DocumentScreen({ navigation, route }) {
  const document = useDocumentsStore(state =>
    selectDocument(state, route.params.documentId),
  );
  return document ? (
    <DocumentContent
      key={document.id}
      document={document}
      navigation={navigation}
    />
  ) : null;
}

function DocumentContent({ document, navigation }) {
  const documentSession = useDocumentSession(document);
  const { reader, error, retryOpening } = documentSession;
  const search = useDocumentSearch(documentSession);
  const [isGoToPageOpen, setIsGoToPageOpen] = useState(false);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { pagerPlacement } = getColumnLayout(
    useWindowDimensions().width,
    useSafeAreaInsets(),
  );

  const pager = (
    <DocumentPager
      documentSession={documentSession}
      isFloating={pagerPlacement !== 'titleBar'}
      onLabelPress={() => setIsGoToPageOpen(true)}
    />
  );

  return (
    <View style={styles.screen}>
      <TitleBar
        title={document.title}
        subtitle={`Page ${document.lastPage} of ${document.pageCount}`}
      >
        {reader && pagerPlacement === 'titleBar' && pager}
        <IconButton
          icon={Search}
          label="Search"
          disabled={!reader}
          onPress={search.openSheet}
        />
        <IconButton
          icon={NotebookText}
          label="Notes"
          onPress={() => navigation.openDrawer()}
        />
        <IconButton
          icon={Share}
          label="Export"
          disabled={!reader}
          onPress={() => setIsExportOpen(true)}
        />
      </TitleBar>
      {reader ? (
        <Workspace
          documentSession={documentSession}
          search={search}
          pager={pager}
        />
      ) : (
        <OpeningStatus error={error} onRetry={retryOpening} />
      )}
      <SearchSheet search={search} pageCount={document.pageCount} />
      <GoToPageSheet
        documentSession={documentSession}
        isOpen={isGoToPageOpen}
        onClose={() => setIsGoToPageOpen(false)}
      />
      <ExportSheet
        document={document}
        isOpen={isExportOpen}
        onClose={() => setIsExportOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
