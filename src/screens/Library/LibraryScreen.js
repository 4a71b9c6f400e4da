import { Screen } from '../../components/common/Screen';
import { useDocumentsStore } from '../../context/StoresContext';
import { formatCount } from '../../services/formatCount';
import { DocumentList } from './DocumentList';
import { EmptyLibrary } from './EmptyLibrary';
import { ImportBar } from './ImportBar';
import { useDocumentImport } from './useDocumentImport';

export function LibraryScreen() {
  const documentCount = useDocumentsStore(({ documents }) => documents.length);
  const { activeImport, lastImportedId, importPickedFile, importSample } =
    useDocumentImport();

  if (documentCount === 0) {
    return (
      <Screen title="Library">
        <EmptyLibrary
          activeImport={activeImport}
          onImport={importPickedFile}
          onImportSample={importSample}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Library" subtitle={formatCount(documentCount, 'document')}>
      {/* The key resets the search and the scroll offset, so that a new document is in view. */}
      <DocumentList key={lastImportedId} />
      <ImportBar activeImport={activeImport} onImport={importPickedFile} />
    </Screen>
  );
}
