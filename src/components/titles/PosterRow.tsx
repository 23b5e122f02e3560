import type {ReactNode} from 'react';
import {useCardWidth} from '@/hooks/layout/useCardWidth';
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
  const width = useCardWidth(ROW_POSTER_WIDTH);
  return (
    <HorizontalList
      data={titles}
      keyExtractor={title => title.id}
      renderItem={({item}) => (
        <PosterCard title={item} width={width} caption={getCaption?.(item)} />
      )}
    />
  );
}
