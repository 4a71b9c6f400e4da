import { useEffect } from 'react';

import { useInkStore } from '../../context/StoresContext';
import { selectInkPage } from '../../stores/inkStore';

/** Loads the ink of `pageRef`, keeps it in memory while it is shown, and returns it. */
export function useInkPage(pageRef) {
  const { documentId, page, surface, tabletPageIndex } = pageRef;
  const retainPage = useInkStore(state => state.retainPage);

  useEffect(
    () => retainPage({ documentId, page, surface, tabletPageIndex }),
    [retainPage, documentId, page, surface, tabletPageIndex],
  );
  return useInkStore(state => selectInkPage(state, pageRef));
}
