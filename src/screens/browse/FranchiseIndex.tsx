import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFranchises} from '@/hooks/catalog/useBrowse';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {joinDetails} from '@/utils/joinDetails';
import {BackdropCard} from './BackdropCard';
import {IndexGrid} from './IndexGrid';

const MIN_BANNER_SIZE = {width: 280, height: 168};
const BANNER_HEIGHT_RATIO = 0.47;

export function FranchiseIndex(): ReactNode {
  const {t} = useTranslation('browse');
  const navigation = useStackNavigation();
  const query = useFranchises();
  return (
    <IndexGrid
      query={query}
      paging={query}
      items={query.data ?? []}
      minCellSize={MIN_BANNER_SIZE}
      renderCell={(
        {id, name, backdropPath, titleCount, startYear, endYear},
        width,
      ) => (
        <BackdropCard
          name={name}
          caption={joinDetails([
            t('titleCount', {count: titleCount}),
            startYear === endYear ? startYear : `${startYear}–${endYear}`,
          ])}
          backdropPath={backdropPath}
          width={width}
          height={Math.max(MIN_BANNER_SIZE.height, width * BANNER_HEIGHT_RATIO)}
          onPress={() =>
            navigation.push('TitleList', {heading: name, franchiseId: id})
          }
        />
      )}
    />
  );
}
