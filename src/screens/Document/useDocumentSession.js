import { useEffect, useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { getDocumentPath } from '../../services/storage/documentFiles';
import { usePdfReader } from './usePdfReader';

/** Opens `document`, and returns what the parts of the screen need of it and its current page. */
export function useDocumentSession(document) {
  const { id: documentId, lastPage: pageNumber } = document;
  const path = getDocumentPath(useServices().fileSystem, document);
  const { reader, error, retryOpening } = usePdfReader(path);
  const stores = useStores();
  const { recordOpenedPage } = stores.documents.getState();
  const { askQuestion, finishAnswer } = stores.questions.getState();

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

  // An answer that nobody sees being written must not delay the next page's questions.
  useEffect(() => finishAnswer, [finishAnswer, pageNumber]);

  /** Skips the rest of the current answer's animation, so that a tap has an effect at once. */
  function askAboutPage(question) {
    finishAnswer();
    return askQuestion({ ...questionContext, ...question });
  }

  return {
    document,
    path,
    reader,
    error,
    retryOpening,
    pageNumber,
    goToPage: nextPageNumber => recordOpenedPage(documentId, nextPageNumber),
    questionContext,
    askAboutPage,
  };
}
