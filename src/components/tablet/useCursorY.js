import { useInkStore, useStores } from '../../context/StoresContext';
import { findCursor } from '../../stores/questions/tabletPages';

/** Returns the top of the first free line of the page, below all its ink. */
export function useCursorY(pageRef, size) {
  const stores = useStores();
  return useInkStore(() => findCursor(stores, pageRef, size.answerArea).y);
}
