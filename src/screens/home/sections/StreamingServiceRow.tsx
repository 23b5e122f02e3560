import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RemoteImage} from '@/components/artwork/RemoteImage';
import {AppText} from '@/components/base/AppText';
import {TouchableCard} from '@/components/base/Card';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {ROW_POSTER_WIDTH} from '@/components/titles/PosterRow';
import {StreamingServiceLogo} from '@/components/titles/StreamingServiceLogo';
import {useCardWidth} from '@/hooks/layout/useCardWidth';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {spacing} from '@/styles/tokens';
import type {HomeProps} from '../HomeProps';

const LOGO_SIZE = 52;
const TINT_BLUR_RADIUS = 30;

export function StreamingServiceRow({home}: HomeProps): ReactNode {
  const navigation = useStackNavigation();
  const width = useCardWidth(ROW_POSTER_WIDTH);
  return (
    <HorizontalList
      data={home.streamingServices}
      keyExtractor={({id}) => id}
      renderItem={({item: streamingService}) => (
        <TouchableCard
          label={streamingService.name}
          onPress={() =>
            navigation.push('StreamingService', {
              streamingServiceId: streamingService.id,
            })
          }
          style={[styles.card, {width}]}>
          <View style={styles.tint}>
            <RemoteImage
              path={streamingService.logoPath}
              kind="logo"
              width={LOGO_SIZE}
              blurRadius={TINT_BLUR_RADIUS}
            />
          </View>
          <View aria-hidden>
            <StreamingServiceLogo
              streamingService={streamingService}
              size={LOGO_SIZE}
            />
          </View>
          <AppText variant="captionStrong" align="center" numberOfLines={2}>
            {streamingService.name}
          </AppText>
        </TouchableCard>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.sm,
  },
  tint: {position: 'absolute', inset: -TINT_BLUR_RADIUS, opacity: 0.24},
});
