import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Thumbnail} from '@/components/artwork/Thumbnail';
import {AppText} from '@/components/base/AppText';
import {Card} from '@/components/base/Card';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {Episode} from '@/services/api/generated/api';
import {radii, spacing} from '@/styles/tokens';
import {joinDetails} from '@/utils/joinDetails';

const STILL_WIDTH = {phone: 116, tablet: 208};
const CARD_PADDING = 10;
/** The gutter, and the card's padding and border. */
const CONTENT_INSET = spacing.gutter + CARD_PADDING + 1;
const SKELETON_HEIGHT = 88;

interface EpisodeCardProps {
  titleId: string;
  episode: Episode;
  /** The whole synopsis shows by default. */
  synopsisLineCount?: number;
}

export function EpisodeCard({
  titleId,
  episode,
  synopsisLineCount,
}: EpisodeCardProps): ReactNode {
  const {t} = useTranslation('title');
  const {formatDate, formatRuntime} = useFormatters();
  const {contentWidth, isTablet, isLargeText} = useScreenLayout();
  const isInline = isTablet || !isLargeText;
  const stillWidth = isInline
    ? STILL_WIDTH[isTablet ? 'tablet' : 'phone']
    : contentWidth - 2 * CONTENT_INSET;
  const {episodeNumber, name, synopsis, airDate, runtimeMinutes} = episode;
  const numberedName = t('seasons.episodeName', {episodeNumber});
  const details = joinDetails([
    airDate && formatDate(airDate, {dateStyle: 'medium'}),
    formatRuntime(runtimeMinutes ?? 0),
  ]);
  const synopsisText = synopsis !== null && (
    <AppText
      variant="caption"
      color="secondaryText"
      numberOfLines={synopsisLineCount}
      style={styles.synopsis}>
      {synopsis}
    </AppText>
  );
  return (
    <Card accessible style={styles.card}>
      <View style={[styles.summary, isInline && styles.inlineSummary]}>
        <Thumbnail
          path={episode.stillPath}
          kind="still"
          width={stillWidth}
          tintSeed={titleId}
          fallbackText={String(episodeNumber)}
        />
        <View style={isInline && styles.inlineTexts}>
          {name !== null && (
            <AppText variant="overline" color="accent">
              {numberedName}
            </AppText>
          )}
          <AppText variant="bodyStrong">{name ?? numberedName}</AppText>
          {details !== '' && (
            <AppText variant="caption" color="secondaryText">
              {details}
            </AppText>
          )}
          {isTablet && synopsisText}
        </View>
      </View>
      {!isTablet && synopsisText}
    </Card>
  );
}

export function EpisodeCardSkeletons({count}: {count: number}): ReactNode {
  return Array.from({length: count}, (_, index) => (
    <SkeletonBlock
      key={index}
      height={SKELETON_HEIGHT}
      borderRadius={radii.card}
      style={styles.card}
    />
  ));
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.sm,
    padding: CARD_PADDING,
  },
  summary: {gap: 12},
  inlineSummary: {flexDirection: 'row', alignItems: 'center'},
  inlineTexts: {flex: 1},
  synopsis: {marginTop: spacing.sm, marginBottom: 2},
});
