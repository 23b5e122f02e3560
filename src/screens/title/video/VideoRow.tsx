import {PlayIcon} from '@solar-icons/react-native/bold/play';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Thumbnail} from '@/components/artwork/Thumbnail';
import {AppText} from '@/components/base/AppText';
import {Touchable} from '@/components/base/Touchable';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {useCardWidth} from '@/hooks/layout/useCardWidth';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {Video} from '@/services/api/generated/api';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import {joinDetails} from '@/utils/joinDetails';
import type {TitleProps} from '../TitleProps';

const CARD_WIDTH = 240;
const MAX_SINGLE_CARD_WIDTH = 400;

interface VideoRowProps extends TitleProps {
  videos: Video[];
  onSelect(youtubeKey: string): void;
}

/** Each card shows one of the title's images, so that YouTube gets no request before a video is played. */
export function VideoRow({title, videos, onSelect}: VideoRowProps): ReactNode {
  const {t} = useTranslation('title');
  const styles = useStyles();
  const colors = useColors();
  const {contentWidth, isLargeText} = useScreenLayout();
  const cardWidth = useCardWidth(CARD_WIDTH);
  const rowWidth = contentWidth - 2 * spacing.gutter;
  const width =
    videos.length > 1 ? cardWidth : Math.min(rowWidth, MAX_SINGLE_CARD_WIDTH);
  return (
    <HorizontalList
      data={videos}
      keyExtractor={video => video.youtubeKey}
      renderItem={({item: video}) => (
        <Touchable
          label={video.name}
          onPress={() => onSelect(video.youtubeKey)}
          style={{width}}>
          <Thumbnail
            path={
              title.galleryPaths[title.videos.indexOf(video)] ??
              title.backdropPath
            }
            width={width}
            tintSeed={title.name}
            style={styles.thumbnail}>
            <View style={styles.playMark}>
              <PlayIcon size={20} color={colors.onColor} />
            </View>
          </Thumbnail>
          <AppText variant="captionStrong" numberOfLines={isLargeText ? 2 : 1}>
            {video.name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {joinDetails([
              t(`videos.type.${video.type}`),
              video.language.toUpperCase(),
            ])}
          </AppText>
        </Touchable>
      )}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: {marginBottom: 6, borderRadius: radii.card},
  playMark: {
    padding: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.onColor,
    backgroundColor: colors.scrim,
  },
}));
