import {ClapperboardPlayIcon} from '@solar-icons/react-native/bold/clapperboard-play';
import {PlayIcon} from '@solar-icons/react-native/bold/play';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Thumbnail} from '@/components/artwork/Thumbnail';
import {AppText} from '@/components/base/AppText';
import {Touchable} from '@/components/base/Touchable';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import type {TitleProps} from '../TitleProps';
import {useBackdropLayout} from './useBackdropLayout';

export function HeroBackdrop({title}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  const styles = useStyles();
  const colors = useColors();
  const navigation = useStackNavigation();
  const layout = useBackdropLayout();
  const trailer = title.videos.find(
    ({type}) => type === 'trailer' || type === 'teaser',
  );
  return (
    <Thumbnail
      path={title.backdropPath}
      width={layout.width}
      tintSeed={title.name}
      style={layout}>
      {title.backdropPath === null && (
        <View aria-hidden style={styles.watermark}>
          <ClapperboardPlayIcon size={layout.height} color={colors.onColor} />
        </View>
      )}
      {trailer && (
        <Touchable
          label={t('playTrailer')}
          onPress={() =>
            navigation.push('Video', {
              titleId: title.id,
              youtubeKey: trailer.youtubeKey,
            })
          }
          style={styles.trailerTarget}>
          <View style={styles.pill}>
            <PlayIcon size={13} color={colors.text} />
            <AppText variant="captionStrong">
              {t('videos.type.trailer')}
            </AppText>
          </View>
        </Touchable>
      )}
    </Thumbnail>
  );
}

const useStyles = createThemedStyles(colors => ({
  watermark: {
    opacity: 0.12,
    transform: [{translateX: 30}, {translateY: 20}, {rotate: '-12deg'}],
  },
  trailerTarget: {position: 'absolute', right: 0, bottom: 0, padding: 12},
  pill: {
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
}));
