import { useEffect } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Calls `onChange` with 'active', 'inactive' (iOS only) or 'background'. */
export function useAppStateChange(onChange) {
  const handleChange = useLatestCallback(onChange);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, [handleChange]);
}
