import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PageFade} from '@/components/artwork/PageFade';
import {RemoteImage} from '@/components/artwork/RemoteImage';
import {AppText} from '@/components/base/AppText';
import {CANVAS_WIDTH} from '@/components/sharing/ShareCanvas';
import {Poster} from '@/components/titles/Poster';
import {StarRating} from '@/components/titles/StarRating';
import {darkColors, spacing} from '@/styles/tokens';
import {ReadersAverage} from './hero/ReadersAverage';
import {useTitleCaption} from './hero/useTitleCaption';
import type {TitleProps} from './TitleProps';

const POSTER_WIDTH = 216;

/** Shows the user's stars, or else the readers' average. The review is private and never appears. */
export function TitleShareCard({title}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  const caption = useTitleCaption(title);
  const {rating} = title.viewer;
  return (
    <View
      style={[styles.card, title.backdropPath !== null && styles.opaqueCard]}>
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <RemoteImage
          path={title.backdropPath}
          kind="backdrop"
          width={CANVAS_WIDTH}
          contentPosition="left"
          blurRadius={24}
        />
      </View>
      <PageFade start={0.15} />
      <Poster title={title} width={POSTER_WIDTH} style={styles.poster} />
      <AppText
        variant="headline"
        align="center"
        numberOfLines={2}
        allowFontScaling={false}>
        {title.name}
      </AppText>
      <AppText
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        allowFontScaling={false}>
        {caption}
      </AppText>
      {rating ? (
        <View style={styles.rating}>
          <AppText variant="overline" allowFontScaling={false}>
            {t('share.ownRating')}
          </AppText>
          <StarRating stars={rating.stars} size={22} />
        </View>
      ) : (
        <ReadersAverage
          aggregate={title.ratingAggregate}
          allowFontScaling={false}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: 40,
  },
  // Hides the canvas's violet glow, which would turn the backdrop's colors gray.
  opaqueCard: {backgroundColor: darkColors.background},
  backdrop: {margin: -spacing.xxl, opacity: 0.8},
  poster: {marginBottom: spacing.md, borderRadius: 18},
  rating: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 6,
  },
});
