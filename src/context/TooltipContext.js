import { createContext, useContext } from 'react';

export const TooltipContext = createContext(null);

/** Returns `showTooltip({ label, x, y })`, in window coordinates. */
export function useTooltip() {
  return useContext(TooltipContext);
}
