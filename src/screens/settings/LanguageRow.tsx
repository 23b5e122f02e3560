import {EarthIcon} from '@solar-icons/react-native/bold/earth';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SettingsRow} from '@/components/base/SettingsRow';
import {OptionSheet} from '@/components/feedback/OptionSheet';
import {useLocale, useUpdateSettings} from '@/hooks/account/useAccount';
import {LOCALES} from '@/i18n/getDeviceLocale';
import type {Locale} from '@/services/api/generated/api';

/** Each name is in its own language, so that its speakers find it whichever one is selected. */
const LANGUAGE_NAMES: Record<Locale, string> = {
  pt: 'Português',
  en: 'English',
  es: 'Español',
};

export function LanguageRow(): ReactNode {
  const {t} = useTranslation('settings');
  const selectedLocale = useLocale();
  const updateSettings = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={EarthIcon}
        iconColor="blue"
        label={t('language')}
        value={LANGUAGE_NAMES[selectedLocale]}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        heading={t('language')}
        options={LOCALES.map(value => ({value, label: LANGUAGE_NAMES[value]}))}
        selectedValue={selectedLocale}
        onSelect={locale => updateSettings({locale})}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
