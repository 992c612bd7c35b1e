import { useAppTheme } from '../context/ThemeContext';

const styleCaches = { light: new WeakMap(), dark: new WeakMap() };

/** Returns `createStyles(theme)`, computed once per theme for all instances of a component. */
export function useThemedStyles(createStyles) {
  const theme = useAppTheme();
  const styleCache = styleCaches[theme.scheme];
  if (!styleCache.has(createStyles)) styleCache.set(createStyles, createStyles(theme));
  return styleCache.get(createStyles);
}
