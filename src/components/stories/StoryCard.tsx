import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {StorySummary} from '@/services/api/generated/api';
import {ArtworkCard} from '../artwork/ArtworkCard';
import {AppText} from '../base/AppText';

export const STORY_CARD_HEIGHT = 300;

interface StoryCardProps {
  story: StorySummary;
  width: number;
  /** Uses a smaller heading and omits the summary. */
  isCompact?: boolean;
}

export function StoryCard({
  story,
  width,
  isCompact,
}: StoryCardProps): ReactNode {
  const {t} = useTranslation('story');
  const navigation = useStackNavigation();
  const {isLargeText} = useScreenLayout();
  const readingTime = t('readingTime', {minutes: story.readingMinutes});
  return (
    <ArtworkCard
      label={`${story.title}, ${readingTime}`}
      backdropPath={story.coverPath}
      width={width}
      minHeight={STORY_CARD_HEIGHT}
      onPress={() => navigation.push('Story', {storyId: story.id})}>
      <AppText variant="overline" color="onColor">
        {readingTime}
      </AppText>
      <AppText
        variant={isCompact ? 'section' : 'headline'}
        color="onColor"
        numberOfLines={isLargeText ? 5 : 3}>
        {story.title}
      </AppText>
      {!isCompact && story.summary !== null && (
        <AppText
          variant="caption"
          color="onColor"
          numberOfLines={isLargeText ? 4 : 2}>
          {story.summary}
        </AppText>
      )}
    </ArtworkCard>
  );
}
