import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

/** Returns the result of createStores, without subscribing to any store. */
export function useStores() {
  return useContext(StoresContext);
}

export function useSettingsStore(selector) {
  return useStore(useStores().settings, selector);
}

export function useDocumentsStore(selector) {
  return useStore(useStores().documents, selector);
}

export function useModelFileStore(selector) {
  return useStore(useStores().modelFile, selector);
}

export function useNotesStore(selector) {
  return useStore(useStores().notes, selector);
}

export function useNotebooksStore(selector) {
  return useStore(useStores().notebooks, selector);
}

export function useInkStore(selector) {
  return useStore(useStores().ink, selector);
}

export function useStorageStatusStore(selector) {
  return useStore(useStores().storageStatus, selector);
}

export function useQuestionsStore(selector) {
  return useStore(useStores().questions, selector);
}
