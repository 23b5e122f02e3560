import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Touchable} from '@/components/base/Touchable';
import {
  useThemePreference,
  useUpdateSettings,
} from '@/hooks/account/useAccount';
import type {ThemePreference} from '@/services/api/generated/api';
import {createThemedStyles, ThemeContext} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {playSelectionHaptic} from '@/utils/haptics';
import {ThemeThumbnail} from './ThemeThumbnail';

const THEMES: ThemePreference[] = ['light', 'dark', 'system'];

function ThemeOption({theme}: {theme: ThemePreference}): ReactNode {
  const {t} = useTranslation('settings');
  const styles = useStyles();
  const updateSettings = useUpdateSettings();
  const isSelected = useThemePreference() === theme;

  function selectTheme(): void {
    playSelectionHaptic();
    updateSettings({theme});
  }

  return (
    <Touchable
      role="radio"
      label={t(`theme.${theme}`)}
      aria-checked={isSelected}
      onPress={selectTheme}
      style={styles.option}>
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <ThemeContext value={theme === 'dark' ? 'dark' : 'light'}>
          <ThemeThumbnail />
        </ThemeContext>
        {theme === 'system' && (
          <View style={styles.rightHalf}>
            <View style={styles.rightHalfContent}>
              <ThemeContext value="dark">
                <ThemeThumbnail />
              </ThemeContext>
            </View>
          </View>
        )}
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'accent' : 'secondaryText'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit>
        {t(`theme.${theme}`)}
      </AppText>
    </Touchable>
  );
}

export function ThemePicker(): ReactNode {
  const {t} = useTranslation('settings');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('theme.label')} style={styles.picker}>
      {THEMES.map(theme => (
        <ThemeOption key={theme} theme={theme} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  picker: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    gap: 12,
    padding: 14,
  },
  option: {flex: 1, maxWidth: 130, gap: spacing.sm},
  frame: {
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  selectedFrame: {borderColor: colors.accent},
  rightHalf: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: '50%',
    overflow: 'hidden',
  },
  rightHalfContent: {width: '200%', alignSelf: 'flex-end'},
}));
