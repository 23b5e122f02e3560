import type {ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useImageFailure} from '@/hooks/catalog/useImageFailure';
import type {TitleSummary} from '@/services/api/generated/api';
import {createThemedStyles} from '@/styles/theme';
import {radii} from '@/styles/tokens';
import {getInitials} from '@/utils/getInitials';
import {RemoteImage} from '../artwork/RemoteImage';
import {TintFill} from '../artwork/TintFill';
import {AppText} from '../base/AppText';

export const POSTER_HEIGHT_RATIO = 1.5;
const MIN_WIDTH_FOR_NAME = 84;
const MIN_WIDTH_FOR_LARGE_NAME = 180;

interface PosterProps {
  title: Pick<TitleSummary, 'name' | 'posterPath'>;
  width: number;
  style?: StyleProp<ViewStyle>;
}

/** A title's poster, or a tinted tile with its name when the image is missing or fails to load. */
export function Poster({
  title: {name, posterPath},
  width,
  style,
}: PosterProps): ReactNode {
  const styles = useStyles();
  const isLarge = width >= MIN_WIDTH_FOR_LARGE_NAME;
  const {hasFailed, recordFailure} = useImageFailure(posterPath);
  return (
    <View
      aria-hidden
      style={[
        styles.poster,
        {width, height: width * POSTER_HEIGHT_RATIO},
        style,
      ]}>
      {posterPath === null || hasFailed ? (
        <>
          <TintFill seed={name} />
          <AppText
            variant={isLarge ? 'section' : 'captionStrong'}
            color="onColor"
            align="center"
            numberOfLines={5}
            allowFontScaling={false}
            style={isLarge ? styles.largeName : styles.name}>
            {width < MIN_WIDTH_FOR_NAME ? getInitials(name) : name}
          </AppText>
        </>
      ) : (
        <RemoteImage
          path={posterPath}
          kind="poster"
          width={width}
          onError={recordFailure}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  poster: {
    justifyContent: 'center',
    borderRadius: radii.poster,
    backgroundColor: colors.raisedSurface,
    overflow: 'hidden',
  },
  name: {paddingHorizontal: 6},
  largeName: {paddingHorizontal: 18},
}));
