import { StatusBar } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';

const BAR_STYLES = { light: 'dark-content', dark: 'light-content' };

/** The default status bar. One that a screen mounts later overrides it. */
export function ThemedStatusBar() {
  const { colorScheme } = useAppearance();
  return <StatusBar barStyle={BAR_STYLES[colorScheme]} />;
}
