import type {ReactNode} from 'react';
import {View} from 'react-native';
import {RemoteImage} from '@/components/artwork/RemoteImage';
import {IconTile} from '@/components/base/IconTile';
import {NOTIFICATION_ICONS} from '@/components/notifications/notificationIcons';
import {POSTER_HEIGHT_RATIO} from '@/components/titles/Poster';
import {useImageFailure} from '@/hooks/catalog/useImageFailure';
import type {AppNotification} from '@/services/api/generated/api';
import {createThemedStyles} from '@/styles/theme';
import {radii} from '@/styles/tokens';
import {TILE_WIDTH} from './DateTile';

/** The title's poster, or the type's icon when `posterPath` is null or fails to load. */
export function NotificationArtwork({
  notification: {type, posterPath},
}: {
  notification: AppNotification;
}): ReactNode {
  const styles = useStyles();
  const {hasFailed, recordFailure} = useImageFailure(posterPath);
  return posterPath === null || hasFailed ? (
    <IconTile {...NOTIFICATION_ICONS[type]} size={TILE_WIDTH} />
  ) : (
    <View aria-hidden style={styles.poster}>
      <RemoteImage
        path={posterPath}
        kind="poster"
        width={TILE_WIDTH}
        onError={recordFailure}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  poster: {
    width: TILE_WIDTH,
    height: TILE_WIDTH * POSTER_HEIGHT_RATIO,
    borderRadius: radii.poster,
    backgroundColor: colors.raisedSurface,
    overflow: 'hidden',
  },
}));
