import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/**
 * Returns `showToast({ title, message, icon, tone, action: { label, onPress } })`.
 * `tone` is 'accent', 'success', 'warning' or 'danger'. A toast replaces the last one.
 */
export function useToast() {
  return useContext(ToastContext);
}
