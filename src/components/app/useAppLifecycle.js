import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';

/** Lets the first screen paint before the models occupy the JavaScript thread. */
const PRELOAD_DELAY_MS = 300;

/** Preloads the models after launch, and saves and frees memory on leaving the app. */
export function useAppLifecycle() {
  const { recognizer, assistant } = useServices();
  const { flushWrites } = useStores();

  useEffect(() => {
    const timer = setTimeout(() => {
      // A failed load is repeated, and reported, by the first call that needs it.
      Promise.allSettled([recognizer?.load(), assistant?.load()]);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [assistant, recognizer]);

  useAppStateChange(appState => {
    // iOS can end an inactive app from the app switcher without a further event.
    if (appState !== 'active') {
      flushWrites();
    }
    if (appState === 'background') {
      assistant?.releaseMemory();
    }
  });
}
