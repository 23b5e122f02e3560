import {AltArrowRightIcon} from '@solar-icons/react-native/linear/alt-arrow-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Touchable} from '@/components/base/Touchable';
import {StreamingServiceLogo} from '@/components/titles/StreamingServiceLogo';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {useOwnServices} from '@/hooks/watchlist/useOwnServices';
import type {StreamingService} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {OfferGroup} from './OfferGroup';

export function SubscriptionOffers({
  streamingServices,
}: {
  streamingServices: StreamingService[];
}): ReactNode {
  const {t} = useTranslation('title');
  const colors = useColors();
  const navigation = useStackNavigation();
  const {isOwnService, sortOwnServicesFirst} = useOwnServices();
  return (
    <OfferGroup type="subscription">
      <View style={styles.list}>
        {sortOwnServicesFirst(streamingServices).map(service => {
          const isSubscribed = isOwnService(service);
          return (
            <Touchable
              key={service.id}
              label={
                isSubscribed
                  ? `${service.name}, ${t('offers.subscribed')}`
                  : service.name
              }
              onPress={() =>
                navigation.push('StreamingService', {
                  streamingServiceId: service.id,
                })
              }
              style={styles.row}>
              <StreamingServiceLogo streamingService={service} size={36} />
              <View style={styles.texts}>
                <AppText variant="bodyStrong" style={styles.name}>
                  {service.name}
                </AppText>
                {isSubscribed && (
                  <AppText variant="captionStrong" color="success">
                    {t('offers.subscribed')}
                  </AppText>
                )}
              </View>
              {!isSubscribed && (
                <AltArrowRightIcon size={18} color={colors.secondaryText} />
              )}
            </Touchable>
          );
        })}
      </View>
    </OfferGroup>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: {flexShrink: 1},
});
