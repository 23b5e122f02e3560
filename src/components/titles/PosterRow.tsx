import type {ReactNode} from 'react';
import type {TitleSummary} from '@/services/api/generated/api';
import {HorizontalList} from '../layout/HorizontalList';
import {PosterCard} from './PosterCard';

export const ROW_POSTER_WIDTH = 130;

interface PosterRowProps<Title> {
  titles: Title[];
  getCaption?(title: Title): string | undefined;
}

export function PosterRow<Title extends TitleSummary>({
  titles,
  getCaption,
}: PosterRowProps<Title>): ReactNode {
  return (
    <HorizontalList
      data={titles}
      keyExtractor={title => title.id}
      renderItem={({item}) => (
        <PosterCard
          title={item}
          width={ROW_POSTER_WIDTH}
          caption={getCaption?.(item)}
        />
      )}
    />
  );
}
