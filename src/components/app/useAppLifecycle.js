import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';

/** Lets the first screen paint before the models occupy the JavaScript thread. */
const PRELOAD_DELAY_MS = 300;

/**
 * After launch, preloads the models and deletes old exports. On leaving the app,
 * writes the pending changes and frees the language model's memory.
 */
export function useAppLifecycle() {
  const { recognizer, assistant, pdf } = useServices();
  const { flushWrites } = useStores();

  useEffect(() => {
    const timer = setTimeout(() => {
      // A failed load is repeated, and reported, by the first call that needs it.
      Promise.allSettled([
        recognizer.load(),
        assistant.load(),
        pdf.deleteExports(),
      ]);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [assistant, pdf, recognizer]);

  useAppStateChange(appState => {
    // iOS can end an inactive app from the app switcher without a further event.
    if (appState !== 'active') {
      flushWrites();
    }
    if (appState === 'background') {
      assistant.releaseMemory();
    }
  });
}
