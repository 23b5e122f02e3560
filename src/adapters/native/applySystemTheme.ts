import {setBackgroundColorAsync} from 'expo-system-ui';
import {Appearance} from 'react-native';
import type {ThemePreference} from '@/services/api/generated/api';

export function applySystemTheme(
  preference: ThemePreference,
  backgroundColor: string,
): void {
  Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
  void setBackgroundColorAsync(backgroundColor);
}
