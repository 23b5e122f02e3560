import {ClapperboardIcon} from '@solar-icons/react-native/bold/clapperboard';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useOpenTab} from '@/hooks/navigation/useStackNavigation';
import {Button} from '../base/Button';
import {EmptyState} from '../feedback/EmptyState';

export function NoTitles({message}: {message?: string}): ReactNode {
  const {t} = useTranslation('browse');
  const openTab = useOpenTab();
  return (
    <EmptyState icon={ClapperboardIcon} message={message ?? t('empty')}>
      <Button label={t('searchCatalog')} onPress={() => openTab('SearchTab')} />
    </EmptyState>
  );
}
