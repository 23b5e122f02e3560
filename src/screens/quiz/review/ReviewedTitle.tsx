import {BookmarkIcon as BoldBookmarkIcon} from '@solar-icons/react-native/bold/bookmark';
import {BookmarkIcon} from '@solar-icons/react-native/linear/bookmark';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {IconButton} from '@/components/base/IconButton';
import {Touchable} from '@/components/base/Touchable';
import {Poster} from '@/components/titles/Poster';
import {StreamingServiceLogo} from '@/components/titles/StreamingServiceLogo';
import {useSessionStatus} from '@/hooks/account/useAccount';
import {useOpenTitle} from '@/hooks/navigation/useStackNavigation';
import {useWatchlistToggle} from '@/hooks/watchlist/useWatchlistToggle';
import type {ReviewedAnswer} from '@/services/api/generated/api';
import {createThemedStyles} from '@/styles/theme';
import {spacing} from '@/styles/tokens';

const MAX_LOGO_COUNT = 3;

export function ReviewedTitle({
  title,
  streamingServices,
}: Pick<ReviewedAnswer, 'title' | 'streamingServices'>): ReactNode {
  const {t} = useTranslation('quiz');
  const styles = useStyles();
  const openTitle = useOpenTitle();
  const isGuest = useSessionStatus() === 'guest';
  const {isListed, toggleListed} = useWatchlistToggle(title, {
    streamingServices,
    hasRentOrBuy: false,
  });
  const availability =
    streamingServices.map(({name}) => name).join(', ') ||
    t('review.findOffers');

  return (
    <View style={styles.row}>
      <Touchable
        label={`${t('review.openTitle', {name: title.name})}, ${availability}`}
        onPress={() => openTitle(title.id)}
        style={styles.link}>
        <Poster title={title} width={40} style={styles.poster} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title.name}
          </AppText>
          <View style={styles.services}>
            {streamingServices.slice(0, MAX_LOGO_COUNT).map(service => (
              <StreamingServiceLogo
                key={service.id}
                streamingService={service}
                size={22}
              />
            ))}
            <AppText
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              style={styles.texts}>
              {availability}
            </AppText>
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={isListed ? BoldBookmarkIcon : BookmarkIcon}
        color={isListed ? 'accent' : 'text'}
        label={t('review.wantToWatch', {name: title.name})}
        role="checkbox"
        aria-checked={isListed}
        // The title's page shows a guest the sign-in prompt.
        onPress={isGuest ? () => openTitle(title.id) : toggleListed}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 6,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  link: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12},
  poster: {borderRadius: 8},
  texts: {flex: 1, gap: 3},
  services: {flexDirection: 'row', alignItems: 'center', gap: 5},
}));
