import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {Banner} from '@/components/feedback/Banner';
import {Skeleton} from '@/components/feedback/Skeleton';
import {useSeason} from '@/hooks/catalog/useTitle';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {spacing} from '@/styles/tokens';
import {EpisodeCard, EpisodeCardSkeletons} from '../episodes/EpisodeCard';
import {SeasonSelector} from '../episodes/SeasonSelector';
import type {TitleSectionProps} from '../TitleProps';
import {TitleSection} from './TitleSection';

const PREVIEW_EPISODE_COUNT = 3;

export function EpisodesSection({
  title,
  isReached,
}: TitleSectionProps): ReactNode {
  const {t} = useTranslation(['title', 'common']);
  const navigation = useStackNavigation();
  const [seasonNumber, setSeasonNumber] = useState(
    title.seasons[0]?.seasonNumber ?? 1,
  );
  const query = useSeason(title.id, seasonNumber, isReached);

  function openSeason(): void {
    navigation.push('Season', {titleId: title.id, seasonNumber});
  }

  function renderEpisodes(): ReactNode {
    if (query.data === undefined) {
      return query.isError && !query.isFetching ? (
        <Banner
          message={t('seasons.loadFailed')}
          action={{label: t('common:retry'), onPress: query.refetch}}
        />
      ) : (
        <Skeleton>
          <EpisodeCardSkeletons count={PREVIEW_EPISODE_COUNT} />
        </Skeleton>
      );
    }
    const {episodes} = query.data;
    return (
      <>
        {episodes.slice(0, PREVIEW_EPISODE_COUNT).map(episode => (
          <EpisodeCard
            key={episode.episodeNumber}
            titleId={title.id}
            episode={episode}
            synopsisLineCount={3}
          />
        ))}
        {episodes.length === 0 && (
          <AppText color="secondaryText" style={styles.footer}>
            {t('seasons.empty')}
          </AppText>
        )}
        {episodes.length > PREVIEW_EPISODE_COUNT && (
          <Button
            label={t('seasons.seeAll', {episodeCount: episodes.length})}
            variant="secondary"
            isCompact
            onPress={openSeason}
            style={styles.footer}
          />
        )}
      </>
    );
  }

  return (
    <TitleSection heading={t('seasons.heading')} onSeeAll={openSeason}>
      <SeasonSelector
        seasons={title.seasons}
        selectedNumber={seasonNumber}
        onSelect={setSeasonNumber}
      />
      {renderEpisodes()}
    </TitleSection>
  );
}

const styles = StyleSheet.create({
  footer: {marginHorizontal: spacing.gutter, marginTop: spacing.sm},
});
