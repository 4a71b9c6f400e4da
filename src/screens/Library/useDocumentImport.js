import { useRef, useState } from 'react';
import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useToast } from '../../context/ToastContext';
import { getImportErrorText } from './libraryTexts';

const SAMPLE_ASSET_NAME = 'sample.pdf';
const SAMPLE_FILE_NAME = 'How leaves catch light.pdf';

/** `activeImport` is { fileName, progress } while a file is copied and checked, or null. */
export function useDocumentImport() {
  const { assetReader, filePicker, fileSystem } = useServices();
  const stores = useStores();
  const { showDialog } = useDialog();
  const { showToast } = useToast();
  const [activeImport, setActiveImport] = useState(null);
  const [lastImportedId, setLastImportedId] = useState(null);
  const isImportingRef = useRef(false);

  function reportProgress(progress) {
    setActiveImport(current => current && { ...current, progress });
  }

  async function pickSource() {
    const file = await filePicker.pickFile('pdf');
    return (
      file && {
        fileName: file.name,
        byteLength: file.byteLength,
        copyFile: path =>
          filePicker.copyPickedFile(file, path, { onProgress: reportProgress }),
      }
    );
  }

  async function readSampleSource() {
    const bytes = await assetReader.readAsset(SAMPLE_ASSET_NAME);
    return {
      fileName: SAMPLE_FILE_NAME,
      byteLength: bytes.length,
      async copyFile(path) {
        await fileSystem.writeFile(path, bytes);
        reportProgress(1);
      },
    };
  }

  /** `getSource` resolves to the argument of importDocument, or to null when cancelled. */
  async function runImport(getSource) {
    if (isImportingRef.current) {
      return;
    }
    isImportingRef.current = true;
    try {
      const source = await getSource();
      if (source) {
        setActiveImport({ fileName: source.fileName, progress: 0 });
        const { id, title } = await stores.documents
          .getState()
          .importDocument(source);
        setLastImportedId(id);
        showToast({ tone: 'success', title: `Imported “${title}”` });
      }
    } catch (error) {
      showDialog({ ...getImportErrorText(error), cancelLabel: null });
    }
    isImportingRef.current = false;
    setActiveImport(null);
  }

  return {
    activeImport,
    lastImportedId,
    importPickedFile: () => runImport(pickSource),
    importSample: () => runImport(readSampleSource),
  };
}
