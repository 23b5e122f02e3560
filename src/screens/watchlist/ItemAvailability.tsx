import {CalendarIcon} from '@solar-icons/react-native/linear/calendar';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {MarkedServiceLogo} from '@/components/titles/MarkedServiceLogo';
import {useOwnServices} from '@/hooks/watchlist/useOwnServices';
import type {WatchlistItem} from '@/services/api/generated/api';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import type {ItemStatus} from './useItemStatus';

const MAX_LOGO_COUNT = 4;
const LOGO_SIZE = 28;

interface ItemAvailabilityProps {
  item: WatchlistItem;
  status: ItemStatus;
}

export function ItemAvailability({
  item: {state, streamingServices},
  status: {text, isUpcoming},
}: ItemAvailabilityProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const {isOwnService, sortOwnServicesFirst} = useOwnServices();

  if (state === 'waiting') {
    return (
      <View style={styles.pill}>
        {isUpcoming && <CalendarIcon size={16} color={colors.warning} />}
        <AppText
          variant="captionStrong"
          color={isUpcoming ? 'warning' : 'secondaryText'}
          style={styles.text}>
          {text}
        </AppText>
      </View>
    );
  }
  const hiddenLogoCount = streamingServices.length - MAX_LOGO_COUNT;
  return (
    <View style={styles.logos}>
      {sortOwnServicesFirst(streamingServices)
        .slice(0, MAX_LOGO_COUNT)
        .map(service => (
          <MarkedServiceLogo
            key={service.id}
            streamingService={service}
            size={LOGO_SIZE}
            isMarked={isOwnService(service)}
          />
        ))}
      {hiddenLogoCount > 0 && (
        <AppText variant="captionStrong" color="secondaryText">
          +{hiddenLogoCount}
        </AppText>
      )}
      {text !== null && (
        <AppText variant="captionStrong" color="success" style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  logos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: radii.card,
    backgroundColor: colors.raisedSurface,
  },
  text: {flexShrink: 1},
}));
