import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * Returns `showDialog({ title, message, confirmLabel, cancelLabel, isDestructive })`,
 * which resolves to true when the user confirms. `cancelLabel: null` omits that button.
 */
export function useDialog() {
  return useContext(DialogContext);
}
