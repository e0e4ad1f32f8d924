// Supplies the colour scheme, which follows the system unless a screen fixes it.
import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PALETTES, type ColorScheme } from '../theme/palettes';

const AppearanceContext = createContext<ColorScheme>('light');

interface AppearanceProviderProps {
  scheme?: ColorScheme;
  children: ReactNode;
}

export function AppearanceProvider({ scheme, children }: AppearanceProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <AppearanceContext value={scheme ?? systemScheme}>{children}</AppearanceContext>;
}

export function useAppearance() {
  const scheme = useContext(AppearanceContext);
  const palette = PALETTES[scheme];
  return { scheme, palette, floatingShadow: { boxShadow: `0 2px 12px ${palette.shadow}` } };
}
