import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function of constant identity that calls the latest `callback`.
 * React 19.2's useEffectEvent keeps the first callback inside a memo component.
 */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);

  useLayoutEffect(() => {
    callbackRef.current = callback;
  });

  return useCallback((...args) => callbackRef.current(...args), []);
}
