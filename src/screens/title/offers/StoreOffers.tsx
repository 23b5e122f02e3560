import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {StreamingServiceLogo} from '@/components/titles/StreamingServiceLogo';
import {
  useListColumnCount,
  useScreenLayout,
} from '@/hooks/layout/useScreenLayout';
import {useOwnServices} from '@/hooks/watchlist/useOwnServices';
import type {TitleOffers} from '@/services/api/generated/api';
import {OfferGroup} from './OfferGroup';

const STORE_OFFER_TYPES = ['rent', 'buy'] as const;
const LOGO_SIZE = 30;
const LOGO_GAP = 4;
/** The gutters, the card's padding and both labels. */
const WIDTH_WITHOUT_LOGOS = 220;

/** Rent and buy offers: side by side when all their logos fit, else one row each. */
export function StoreOffers({offers}: {offers: TitleOffers}): ReactNode {
  const {contentWidth, isLargeText} = useScreenLayout();
  const sectionWidth = contentWidth / useListColumnCount();
  const {sortOwnServicesFirst} = useOwnServices();
  const offerTypes = STORE_OFFER_TYPES.filter(type => offers[type].length > 0);
  const logoCount = offers.rent.length + offers.buy.length;
  const fitsOneRow =
    !isLargeText &&
    WIDTH_WITHOUT_LOGOS + logoCount * (LOGO_SIZE + LOGO_GAP) <= sectionWidth;
  return (
    <View style={fitsOneRow && styles.singleRow}>
      {offerTypes.map((type, index) => (
        <OfferGroup
          key={type}
          type={type}
          startsRow={index === 0 || !fitsOneRow}>
          <View style={styles.logos}>
            {sortOwnServicesFirst(offers[type]).map(service => (
              <StreamingServiceLogo
                key={service.id}
                streamingService={service}
                size={LOGO_SIZE}
              />
            ))}
          </View>
        </OfferGroup>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  singleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  logos: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: LOGO_GAP,
    paddingVertical: 9,
  },
});
