import type {ReactNode} from 'react';
import {useFormatters} from '@/hooks/useFormatters';
import {useOpenTitle} from '@/hooks/useStackNavigation';
import type {TitleSummary} from '@/services/api/generated/api';
import {BackdropCard} from '../artwork/BackdropCard';
import {HorizontalList} from '../layout/HorizontalList';

const CARD_SIZE = {width: 248, height: 148};

export function BackdropRow({titles}: {titles: TitleSummary[]}): ReactNode {
  const {formatTypeAndYear} = useFormatters();
  const openTitle = useOpenTitle();
  return (
    <HorizontalList
      data={titles}
      keyExtractor={title => title.id}
      renderItem={({item: title}) => (
        <BackdropCard
          name={title.name}
          caption={formatTypeAndYear(title)}
          backdropPath={title.backdropPath}
          onPress={() => openTitle(title.id)}
          {...CARD_SIZE}
        />
      )}
    />
  );
}
