import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES } from '../theme/colors';
import { getPageColors } from '../theme/looks';
import { useSettingsStore } from './StoresContext';

const AppearanceContext = createContext(null);

/** Combines the system's color scheme with the look chosen in Settings. */
export function AppearanceProvider({ children }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const lookId = useSettingsStore(state => state.look);
  const appearance = useMemo(
    () => ({
      colors: PALETTES[colorScheme],
      colorScheme,
      lookId,
      pageColors: getPageColors(lookId, colorScheme),
    }),
    [colorScheme, lookId],
  );

  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

export function useAppearance() {
  return useContext(AppearanceContext);
}
