import {TvIcon} from '@solar-icons/react-native/bold/tv';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useWatchlistToggle} from '@/hooks/watchlist/useWatchlistToggle';
import {createThemedStyles} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {StoreOffers} from '../offers/StoreOffers';
import {SubscriptionOffers} from '../offers/SubscriptionOffers';
import type {TitleProps} from '../TitleProps';
import {IconRow} from './IconRow';
import {SectionCard, TitleSection} from './TitleSection';

export function OffersSection({title}: TitleProps): ReactNode {
  const {t} = useTranslation('title');
  const styles = useStyles();
  const {isListed} = useWatchlistToggle(title);
  const {offers} = title;
  const hasSubscription = offers.subscription.length > 0;
  const hasRentOrBuy = offers.rent.length + offers.buy.length > 0;
  return (
    <TitleSection heading={t('offers.heading')} caption={t('offers.credit')}>
      <SectionCard>
        {hasSubscription && (
          <SubscriptionOffers streamingServices={offers.subscription} />
        )}
        {hasSubscription && hasRentOrBuy && <View style={styles.divider} />}
        {hasRentOrBuy && <StoreOffers offers={offers} />}
        {!hasSubscription && !hasRentOrBuy && (
          <IconRow
            icon={TvIcon}
            iconColor="accent"
            heading={t('offers.empty')}
            caption={t(
              isListed ? 'offers.emptyListedHint' : 'offers.emptyHint',
            )}
          />
        )}
      </SectionCard>
    </TitleSection>
  );
}

const useStyles = createThemedStyles(colors => ({
  divider: {
    height: 1,
    marginVertical: spacing.xs,
    backgroundColor: colors.border,
  },
}));
