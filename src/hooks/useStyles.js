import { useAppearance } from '../context/AppearanceContext';

const stylesByColorScheme = { light: new WeakMap(), dark: new WeakMap() };

/** Returns `createStyles(colors)`, computed once for each color scheme. */
export function useStyles(createStyles) {
  const { colors, colorScheme } = useAppearance();
  const stylesByFactory = stylesByColorScheme[colorScheme];
  if (!stylesByFactory.has(createStyles)) {
    stylesByFactory.set(createStyles, createStyles(colors));
  }
  return stylesByFactory.get(createStyles);
}
