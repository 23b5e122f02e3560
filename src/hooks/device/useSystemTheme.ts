import {useEffect} from 'react';
import {useAdapters} from '@/adapters/AdaptersContext';
import {useColors} from '@/styles/theme';
import {useThemePreference} from '../account/useAccount';

export function useSystemTheme(): void {
  const {applySystemTheme} = useAdapters();
  const preference = useThemePreference();
  const {background} = useColors();
  useEffect(
    () => applySystemTheme(preference, background),
    [applySystemTheme, preference, background],
  );
}
