import {TvIcon} from '@solar-icons/react-native/bold/tv';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {SectionHeader} from '@/components/layout/Section';
import {VerticalList} from '@/components/layout/VerticalList';
import {useSeason, useTitle} from '@/hooks/catalog/useTitle';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {ScreenProps} from '@/navigation/routeTypes';
import {EpisodeCard, EpisodeCardSkeletons} from './episodes/EpisodeCard';
import {SeasonSelector} from './episodes/SeasonSelector';
import {MissingContent} from './MissingContent';

const SKELETON_CARD_COUNT = 7;

export function SeasonScreen({route}: ScreenProps<'Season'>): ReactNode {
  const {titleId, seasonNumber} = route.params;
  const {t} = useTranslation('title');
  const navigation = useStackNavigation();
  const title = useTitle(titleId).data;
  const query = useSeason(titleId, seasonNumber);
  return (
    <Screen glowColor="violet">
      <DetailHeader heading={title?.name ?? t('seasons.heading')} />
      {title && (
        <SeasonSelector
          seasons={title.seasons}
          selectedNumber={seasonNumber}
          onSelect={selectedNumber =>
            navigation.setParams({seasonNumber: selectedNumber})
          }
        />
      )}
      <OutdatedTag query={query} />
      <QueryContent
        query={query}
        skeleton={<EpisodeCardSkeletons count={SKELETON_CARD_COUNT} />}>
        {({episodes, airDate}) =>
          episodes.length > 0 ? (
            <VerticalList
              key={seasonNumber}
              data={episodes}
              ListHeaderComponent={
                <SectionHeader
                  heading={t('seasons.episodeCount', {count: episodes.length})}
                  caption={airDate?.slice(0, 4)}
                />
              }
              renderItem={({item}) => (
                <EpisodeCard titleId={titleId} episode={item} />
              )}
              showsVerticalScrollIndicator
            />
          ) : (
            <MissingContent
              titleId={titleId}
              icon={TvIcon}
              message={t('seasons.empty')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
