import { DrawerStatusContext } from '@react-navigation/drawer';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Calls `onLeave` when the screen closes, or another screen or the drawer covers it. */
export function useScreenLeave(onLeave) {
  const handleLeave = useLatestCallback(onLeave);
  const isDrawerOpen = useContext(DrawerStatusContext) === 'open';

  useFocusEffect(
    useCallback(
      () => (isDrawerOpen ? undefined : handleLeave),
      [handleLeave, isDrawerOpen],
    ),
  );
}
