import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {IndexName} from '@/components/browse/indexNames';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {ScreenProps} from '@/navigation/routeTypes';
import {DramaIndex} from './DramaIndex';
import {FacetIndex} from './FacetIndex';
import {FranchiseIndex} from './FranchiseIndex';
import {IndexChips} from './IndexChips';

function IndexContent({indexName}: {indexName: IndexName}): ReactNode {
  switch (indexName) {
    case 'franchises':
      return <FranchiseIndex />;
    case 'dramas':
      return <DramaIndex />;
    default:
      return <FacetIndex facet={indexName} />;
  }
}

export function IndexesScreen({route}: ScreenProps<'Indexes'>): ReactNode {
  const {t} = useTranslation('browse');
  const navigation = useStackNavigation();
  return (
    <Screen glowColor="violet">
      <DetailHeader heading={t('heading')} />
      <IndexChips
        selectedName={route.params.index}
        onSelect={index => navigation.setParams({index})}
      />
      <IndexContent indexName={route.params.index} />
    </Screen>
  );
}
