import { createContext, useContext, useState } from 'react';
import { createStore, useStore } from 'zustand';

const OverlayContext = createContext(null);

/** Holds the sheets and dialogs on screen, from the bottom one to the top one. */
function createOverlayStore() {
  return createStore((set, get) => ({
    overlays: [],

    /** Adds `overlay` on top, or updates the one that has its id. */
    saveOverlay(overlay) {
      const { overlays } = get();
      const isNew = overlays.every(({ id }) => id !== overlay.id);
      set({
        overlays: isNew
          ? [...overlays, overlay]
          : overlays.map(entry =>
              entry.id === overlay.id ? { ...entry, ...overlay } : entry,
            ),
      });
    },

    removeOverlay(overlayId) {
      set({ overlays: get().overlays.filter(({ id }) => id !== overlayId) });
    },
  }));
}

export function OverlayProvider({ children }) {
  const [store] = useState(createOverlayStore);
  return <OverlayContext value={store}>{children}</OverlayContext>;
}

export function useOverlayStore(selector) {
  return useStore(useContext(OverlayContext), selector);
}

/** Returns the id of the topmost open overlay, or null. */
export function selectTopOverlayId(state) {
  return state.overlays.findLast(({ isOpen }) => isOpen)?.id ?? null;
}
