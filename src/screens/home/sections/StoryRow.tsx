import type {ReactNode} from 'react';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {StoryCard} from '@/components/stories/StoryCard';
import {useCardWidth} from '@/hooks/layout/useCardWidth';
import {spacing} from '@/styles/tokens';
import type {HomeProps} from '../HomeProps';

const CARD_WIDTH = 250;

export function StoryRow({home}: HomeProps): ReactNode {
  const width = useCardWidth(CARD_WIDTH);
  return (
    <HorizontalList
      data={home.stories}
      keyExtractor={story => story.id}
      snapToInterval={width + spacing.sm}
      decelerationRate="fast"
      renderItem={({item}) => (
        <StoryCard story={item} width={width} isCompact />
      )}
    />
  );
}
