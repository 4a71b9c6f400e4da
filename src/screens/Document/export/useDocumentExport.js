import { useEffect, useRef, useState } from 'react';
import { useAppearance } from '../../../context/AppearanceContext';
import { useServices } from '../../../context/ServicesContext';
import { useInkStore } from '../../../context/StoresContext';
import { getDocumentPath } from '../../../services/storage/documentFiles';

/**
 * Exports `document` and opens the share sheet. `progress` is null unless an
 * export is running, and `error` is the last failure. Unmounting cancels.
 */
export function useDocumentExport(document, onShared) {
  const { fileSystem, pdf, shareSheet } = useServices();
  const { lookId } = useAppearance();
  const readDocumentInk = useInkStore(state => state.readDocumentInk);
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function writeCopy(includesTabletPages, signal) {
    const { pdfPages, tabletPages } = await readDocumentInk(document.id);
    const request = {
      path: getDocumentPath(fileSystem, document),
      title: document.title,
      lookId,
      pdfPages,
      tabletPages: includesTabletPages ? tabletPages : [],
    };
    // Whole percentages keep a large file from rendering once per chunk.
    const onProgress = fraction =>
      setProgress(Math.round(fraction * 100) / 100);
    return pdf.exportDocument(request, { signal, onProgress });
  }

  async function startExport({ includesTabletPages }) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setError(null);
    setProgress(0);
    try {
      await shareSheet.sharePdf(await writeCopy(includesTabletPages, signal));
      onShared();
    } catch (exportError) {
      if (!signal.aborted) {
        setError(exportError);
        setProgress(null);
      }
    }
  }

  function cancelExport() {
    controllerRef.current.abort();
    setProgress(null);
  }

  return { progress, error, startExport, cancelExport };
}
