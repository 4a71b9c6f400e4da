import { useRef, useState } from 'react';
import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useDocumentsStore } from '../../context/StoresContext';
import { useToast } from '../../context/ToastContext';
import { getImportErrorText } from './libraryTexts';

const SAMPLE_ASSET_NAME = 'sample.pdf';
const SAMPLE_FILE_NAME = 'How leaves catch light.pdf';

/** `activeImport` is { fileName, progress } while a file is copied and checked, or null. */
export function useDocumentImport() {
  const { assetReader, filePicker, fileSystem } = useServices();
  const importDocument = useDocumentsStore(state => state.importDocument);
  const { showDialog } = useDialog();
  const { showToast } = useToast();
  const [activeImport, setActiveImport] = useState(null);
  const [lastImportedId, setLastImportedId] = useState(null);
  const isImportingRef = useRef(false);

  function reportProgress(progress) {
    setActiveImport(current => current && { ...current, progress });
  }

  async function importFile(source) {
    setActiveImport({ fileName: source.fileName, progress: 0 });
    const { id, title } = await importDocument(source);
    setLastImportedId(id);
    showToast({ tone: 'success', title: `Imported “${title}”` });
  }

  async function importPickedFile() {
    const file = await filePicker.pickFile('pdf');
    if (file) {
      await importFile({
        fileName: file.name,
        byteLength: file.byteLength,
        copyFile: path =>
          filePicker.copyPickedFile(file, path, { onProgress: reportProgress }),
      }).finally(() => filePicker.discardPickedFile(file));
    }
  }

  async function importSample() {
    const bytes = await assetReader.readAsset(SAMPLE_ASSET_NAME);
    await importFile({
      fileName: SAMPLE_FILE_NAME,
      byteLength: bytes.length,
      async copyFile(path) {
        await fileSystem.writeFile(path, bytes);
        reportProgress(1);
      },
    });
  }

  /** Runs one import at a time, and tells the user why it failed. */
  async function runImport(performImport) {
    if (isImportingRef.current) {
      return;
    }
    isImportingRef.current = true;
    try {
      await performImport();
    } catch (error) {
      showDialog({ ...getImportErrorText(error), cancelLabel: null });
    }
    isImportingRef.current = false;
    setActiveImport(null);
  }

  return {
    activeImport,
    lastImportedId,
    importPickedFile: () => runImport(importPickedFile),
    importSample: () => runImport(importSample),
  };
}
