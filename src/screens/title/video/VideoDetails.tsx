import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Button} from '@/components/base/Button';
import {ExpandableText} from '@/components/base/ExpandableText';
import {LinkCard} from '@/components/base/LinkCard';
import {Section} from '@/components/layout/Section';
import {Poster} from '@/components/titles/Poster';
import {useOpenWebPage} from '@/hooks/navigation/useOpenWebPage';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import type {Video} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';
import {useTitleCaption} from '../hero/useTitleCaption';
import type {TitleProps} from '../TitleProps';
import {VideoRow} from './VideoRow';

const YOUTUBE_WATCH_URL = 'https://www.youtube.com/watch?v=';

interface VideoDetailsProps extends TitleProps {
  video: Video;
  onSelect(youtubeKey: string): void;
}

export function VideoDetails({
  title,
  video,
  onSelect,
}: VideoDetailsProps): ReactNode {
  const {t} = useTranslation('title');
  const navigation = useStackNavigation();
  const openWebPage = useOpenWebPage();
  const caption = useTitleCaption(title);
  const otherVideos = title.videos.filter(otherVideo => otherVideo !== video);
  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.name}>
          {video.name}
        </AppText>
        <Button
          label={t('videos.openInYouTube')}
          variant="secondary"
          isCompact
          onPress={() =>
            openWebPage(
              YOUTUBE_WATCH_URL + encodeURIComponent(video.youtubeKey),
            )
          }
        />
      </View>
      {otherVideos.length > 0 && (
        <Section heading={t('videos.more')}>
          <VideoRow title={title} videos={otherVideos} onSelect={onSelect} />
        </Section>
      )}
      <View style={styles.title}>
        <LinkCard
          leading={<Poster title={title} width={48} />}
          heading={title.name}
          caption={caption}
          onPress={() => navigation.popTo('Title', {titleId: title.id})}
        />
        {title.synopsis !== null && <ExpandableText text={title.synopsis} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  name: {flexGrow: 1, flexShrink: 1},
  title: {gap: 12, padding: spacing.gutter},
});
