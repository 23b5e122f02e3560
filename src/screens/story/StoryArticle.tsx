import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Gradient} from '@/components/base/Gradient';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {Section} from '@/components/layout/Section';
import {PosterRow} from '@/components/titles/PosterRow';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import type {Story} from '@/services/api/generated/api';
import type {QueryState} from '@/services/cache/QueryState';
import {gradients, radii, spacing} from '@/styles/tokens';
import {toDeviceDate} from '@/utils/calendarDates';
import {joinDetails} from '@/utils/joinDetails';
import {StoryBody} from './StoryBody';
import {useCoverHeight} from './StoryCover';

/** About 70 characters per line. */
const MAX_COLUMN_WIDTH = 640;
const SKELETON_LINE_WIDTHS = [
  '100%',
  '94%',
  '98%',
  '90%',
  '96%',
  '55%',
] as const;

interface StoryArticleProps {
  story: Story;
  query: QueryState<Story>;
}

export function StoryArticle({story, query}: StoryArticleProps): ReactNode {
  const {t} = useTranslation('story');
  const {formatDate} = useFormatters();
  const publishedDate = toDeviceDate(new Date(story.publishedAt));
  return (
    <View style={[styles.column, styles.overCover]}>
      <View style={styles.header}>
        <AppText variant="overline" color="accent">
          {joinDetails([
            formatDate(publishedDate, {
              day: 'numeric',
              month: 'long',
              year: 'numeric',
            }),
            t('readingTime', {minutes: story.readingMinutes}),
          ])}
        </AppText>
        <AppText role="heading" variant="display">
          {story.title}
        </AppText>
        {story.summary !== null && (
          <AppText variant="article" color="secondaryText">
            {story.summary}
          </AppText>
        )}
        <Gradient colors={gradients.mark} style={styles.rule} />
      </View>
      <OutdatedTag query={query} />
      <View style={styles.body}>
        <StoryBody story={story} />
      </View>
      {story.titles.length > 0 && (
        <Section heading={t('mentionedTitles')}>
          <PosterRow titles={story.titles} />
        </Section>
      )}
    </View>
  );
}

export function StorySkeleton(): ReactNode {
  const coverHeight = useCoverHeight();
  return (
    <>
      <SkeletonBlock height={coverHeight - spacing.lg} borderRadius={0} />
      <View style={[styles.column, styles.skeletonText]}>
        <SkeletonBlock width={180} height={12} />
        <SkeletonBlock width="90%" height={28} />
        <SkeletonBlock width="60%" height={28} />
        {SKELETON_LINE_WIDTHS.map(width => (
          <SkeletonBlock key={width} width={width} height={14} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: {alignSelf: 'center', width: '100%', maxWidth: MAX_COLUMN_WIDTH},
  overCover: {marginTop: -spacing.sm},
  header: {gap: spacing.sm, paddingHorizontal: spacing.gutter},
  rule: {
    width: 48,
    height: 4,
    marginVertical: 12,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  body: {paddingHorizontal: spacing.gutter},
  skeletonText: {gap: 14, padding: spacing.gutter},
});
