import { createContext, useContext, useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { darkTheme, lightTheme, type Theme } from './colors';

/** Fixes the theme of a subtree. The players provide `playerTheme`. */
export const ThemeOverrideContext = createContext<Theme | null>(null);

// One system subscription serves every text, so a change of scheme is one render.
// `useColorScheme` would subscribe once per component.
const listeners = new Set<() => void>();
let isSystemDark = Appearance.getColorScheme() === 'dark';
Appearance.addChangeListener(({ colorScheme }) => {
  isSystemDark = colorScheme === 'dark';
  listeners.forEach(listener => listener());
});

function subscribeToScheme(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function getSystemTheme(): Theme {
  return isSystemDark ? darkTheme : lightTheme;
}

export function useTheme(): Theme {
  const systemTheme = useSyncExternalStore(subscribeToScheme, getSystemTheme);
  return useContext(ThemeOverrideContext) ?? systemTheme;
}
