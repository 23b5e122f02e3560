import {ClapperboardIcon} from '@solar-icons/react-native/bold/clapperboard';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/base/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useOpenTab} from '@/hooks/navigation/useStackNavigation';
import {spacing} from '@/styles/tokens';

export function EmptyCatalog(): ReactNode {
  const {t} = useTranslation('home');
  const openTab = useOpenTab();
  const {isShortScreen, isLargeText} = useScreenLayout();
  const paddingTop = isShortScreen || isLargeText ? spacing.sm : spacing.xxl;
  return (
    <View style={{paddingTop}}>
      <EmptyState
        icon={ClapperboardIcon}
        message={t('empty.message')}
        caption={t('empty.caption')}>
        <Button label={t('empty.action')} onPress={() => openTab('PlayTab')} />
      </EmptyState>
    </View>
  );
}
