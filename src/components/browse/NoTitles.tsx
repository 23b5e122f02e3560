import {ClapperboardIcon} from '@solar-icons/react-native/bold/clapperboard';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../base/Button';
import {EmptyState} from '../feedback/EmptyState';
import {useStackNavigation} from '@/hooks/useStackNavigation';

export function NoTitles({message}: {message?: string}): ReactNode {
  const {t} = useTranslation('browse');
  const navigation = useStackNavigation();
  return (
    <EmptyState icon={ClapperboardIcon} message={message ?? t('empty')}>
      <Button
        label={t('searchCatalog')}
        onPress={() =>
          navigation.navigate('SearchTab', {screen: 'Search', pop: true})
        }
      />
    </EmptyState>
  );
}
