import { useEffect, useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../context/ServicesContext';
import { useDocumentsStore } from '../../context/StoresContext';
import { getDocumentPath } from '../../services/storage/documentFiles';
import { usePdfReader } from './usePdfReader';

/** Opens `document`, and returns what the parts of the screen need of it and its current page. */
export function useOpenDocument(document) {
  const { id: documentId, lastPage: pageNumber } = document;
  const path = getDocumentPath(useServices().fileSystem, document);
  const { reader, error, retryOpening } = usePdfReader(path);
  const recordOpenedPage = useDocumentsStore(state => state.recordOpenedPage);

  const recordOpening = useLatestCallback(() => {
    recordOpenedPage(documentId, pageNumber);
  });
  useEffect(recordOpening, [recordOpening]);

  // A question keeps these two, so it concerns this page even after a page turn.
  const questionContext = useMemo(
    () => ({
      notebookRef: { documentId, page: pageNumber },
      getPageText: async () => (await reader.getPageContent(pageNumber)).text,
    }),
    [documentId, pageNumber, reader],
  );

  return {
    document,
    path,
    reader,
    error,
    retryOpening,
    pageNumber,
    goToPage: nextPageNumber => recordOpenedPage(documentId, nextPageNumber),
    questionContext,
  };
}
