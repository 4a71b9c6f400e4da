import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { createTabletPageRef } from '../../services/storage/pageRefs';
import { createInkQuestionTracker } from '../../stores/questions/inkQuestionTracker';

/** Asks what is written on `pageRef` while `isEnabled`. Returns its `countdown` and pen handlers. */
export function useInkQuestion({ pageRef, isEnabled, getPageText }) {
  const { documentId, page, tabletPageIndex } = pageRef;
  const stores = useStores();
  const { recognizer } = useServices();
  const [countdown, setCountdown] = useState(null);
  const trackerRef = useRef(null);
  const readPageText = useLatestCallback(() => getPageText?.());

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    trackerRef.current = createInkQuestionTracker(stores, recognizer, {
      pageRef: createTabletPageRef({ documentId, page }, tabletPageIndex),
      getPageText: readPageText,
      onCountdown: setCountdown,
    });
    return () => {
      trackerRef.current.dispose();
      trackerRef.current = null;
    };
  }, [
    isEnabled,
    stores,
    recognizer,
    documentId,
    page,
    tabletPageIndex,
    readPageText,
  ]);

  return {
    countdown,
    handlePenDown: () => trackerRef.current?.handlePenDown(),
    handleStrokeAdded: stroke => trackerRef.current?.handleStrokeAdded(stroke),
    handlePenUp: () => trackerRef.current?.handlePenUp(),
  };
}
