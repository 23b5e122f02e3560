import type {ReactNode} from 'react';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {StoryCard} from '@/components/stories/StoryCard';
import {spacing} from '@/styles/tokens';
import type {HomeProps} from '../HomeProps';

const CARD_WIDTH = 250;

export function StoryRow({home}: HomeProps): ReactNode {
  return (
    <HorizontalList
      data={home.stories}
      keyExtractor={story => story.id}
      snapToInterval={CARD_WIDTH + spacing.sm}
      decelerationRate="fast"
      renderItem={({item}) => (
        <StoryCard story={item} width={CARD_WIDTH} isCompact />
      )}
    />
  );
}
