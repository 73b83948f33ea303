import { StatusBar } from 'expo-status-bar';
import { createContext, useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function ThemeProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const { systemUi } = useServices();
  const { settings } = useSettings();
  const systemScheme = useColorScheme();
  const forcedScheme = settings.theme === 'system' ? null : settings.theme;
  const theme = (forcedScheme ?? systemScheme) === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    systemUi.applyTheme(forcedScheme, theme.colors.background);
  }, [systemUi, forcedScheme, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
