import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {spacing} from '@/styles/tokens';
import appConfig from '../../../app.json';

export function AppVersion(): ReactNode {
  const {t} = useTranslation('settings');
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      align="center"
      style={styles.version}>
      {t('version', {version: appConfig.expo.version})}
    </AppText>
  );
}

const styles = StyleSheet.create({version: {marginVertical: spacing.sm}});
