import type {ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useThemePreference} from '@/hooks/account/useAccount';
import {ThemeContext} from './theme';

export function ThemeProvider({children}: {children: ReactNode}): ReactNode {
  const preference = useThemePreference();
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = preference === 'system' ? systemThemeName : preference;
  return (
    <ThemeContext value={themeName}>
      <StatusBar
        barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}
