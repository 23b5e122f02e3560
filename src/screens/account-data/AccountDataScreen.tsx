import {ImportIcon} from '@solar-icons/react-native/bold/import';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {SettingsGroup} from '@/components/base/SettingsGroup';
import {SettingsRow} from '@/components/base/SettingsRow';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {spacing} from '@/styles/tokens';
import {ExportRow} from './ExportRow';
import {StoredDataGroup} from './StoredDataGroup';

export function AccountDataScreen(): ReactNode {
  const {t} = useTranslation('history');
  const navigation = useStackNavigation();
  return (
    <Screen glowColor="blue">
      <DetailHeader heading={t('accountData.heading')} />
      <ScrollContent>
        <View style={styles.introduction}>
          <AppText variant="headline">{t('accountData.headline')}</AppText>
          <AppText color="secondaryText">{t('accountData.caption')}</AppText>
        </View>
        <StoredDataGroup />
        <SettingsGroup heading={t('export.heading')}>
          <ExportRow format="csv" />
          <ExportRow format="json" />
        </SettingsGroup>
        <SettingsGroup>
          <SettingsRow
            icon={ImportIcon}
            label={t('heading')}
            description={t('accountData.importDescription')}
            onPress={() => navigation.push('HistoryImport')}
          />
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    gap: 6,
    paddingHorizontal: spacing.gutter + spacing.xs,
    paddingVertical: spacing.sm,
  },
});
