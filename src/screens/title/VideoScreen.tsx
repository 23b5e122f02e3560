import {ClapperboardPlayIcon} from '@solar-icons/react-native/bold/clapperboard-play';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmbientBackdrop} from '@/components/artwork/AmbientBackdrop';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {ScrollContent} from '@/components/layout/ScrollContent';
import {useTitle} from '@/hooks/catalog/useTitle';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {ScreenProps} from '@/navigation/routeTypes';
import type {TitleDetails} from '@/services/api/generated/api';
import {radii, spacing} from '@/styles/tokens';
import {MissingContent} from './MissingContent';
import {usePlayerFrame} from './video/usePlayerFrame';
import {VideoDetails} from './video/VideoDetails';
import {VideoPlayer} from './video/VideoPlayer';

function VideoSkeleton(): ReactNode {
  const frame = usePlayerFrame();
  return (
    <>
      <SkeletonBlock height={frame.height} style={frame} />
      <View style={styles.skeletonDetails}>
        <SkeletonBlock width="60%" height={24} />
        <SkeletonBlock height={98} borderRadius={radii.card} />
      </View>
    </>
  );
}

export function VideoScreen({route}: ScreenProps<'Video'>): ReactNode {
  const {t} = useTranslation('title');
  const navigation = useStackNavigation();
  const query = useTitle(route.params.titleId);

  function playVideo(youtubeKey: string): void {
    navigation.setParams({youtubeKey});
  }

  function renderVideo(title: TitleDetails): ReactNode {
    const {videos} = title;
    // A deep link cannot play a video that is not the title's own.
    const video =
      videos.find(({youtubeKey}) => youtubeKey === route.params.youtubeKey) ??
      videos[0];
    if (!video) {
      return (
        <MissingContent
          titleId={title.id}
          icon={ClapperboardPlayIcon}
          message={t('videos.empty')}
        />
      );
    }
    const nextVideo = videos[videos.indexOf(video) + 1];
    return (
      <>
        <VideoPlayer
          key={video.youtubeKey}
          title={title}
          youtubeKey={video.youtubeKey}
          onEnd={() => nextVideo && playVideo(nextVideo.youtubeKey)}
        />
        <ScrollContent>
          <OutdatedTag query={query} />
          <VideoDetails title={title} video={video} onSelect={playVideo} />
        </ScrollContent>
      </>
    );
  }

  return (
    <Screen
      glowColor={query.data?.backdropPath ? undefined : 'violet'}
      background={<AmbientBackdrop path={query.data?.backdropPath} />}>
      <DetailHeader heading={query.data?.name ?? t('videos.heading')} />
      <QueryContent query={query} skeleton={<VideoSkeleton />}>
        {renderVideo}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletonDetails: {
    gap: spacing.lg,
    padding: spacing.gutter,
    paddingTop: spacing.lg,
  },
});
