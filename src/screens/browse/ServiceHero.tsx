import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {PosterGridSkeleton} from '@/components/titles/PosterGrid';
import {StreamingServiceLogo} from '@/components/titles/StreamingServiceLogo';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {StreamingServiceDetails} from '@/services/api/generated/api';
import {createThemedStyles} from '@/styles/theme';
import {radii, sizes, spacing} from '@/styles/tokens';
import {OwnServiceToggle} from './OwnServiceToggle';
import {PosterCollage} from './PosterCollage';

const LOGO_SIZE = 88;

export function ServiceHero({
  service,
}: {
  service: StreamingServiceDetails;
}): ReactNode {
  const styles = useStyles();
  const {isTablet} = useScreenLayout();
  const titlesWithPosters = service.items.filter(
    title => title.posterPath !== null,
  );
  return (
    <>
      <View
        style={[
          styles.artwork,
          isTablet && styles.tabletArtwork,
          titlesWithPosters.length === 0 && styles.emptyArtwork,
        ]}>
        {titlesWithPosters.length > 0 && (
          <PosterCollage titles={titlesWithPosters} />
        )}
        <View style={styles.logo}>
          <StreamingServiceLogo streamingService={service} size={LOGO_SIZE} />
        </View>
      </View>
      <View style={styles.details}>
        <AppText role="heading" variant="display" align="center">
          {service.name}
        </AppText>
        <OwnServiceToggle service={service} />
      </View>
    </>
  );
}

export function ServiceSkeleton(): ReactNode {
  const styles = useStyles();
  const {isTablet} = useScreenLayout();
  return (
    <>
      <View style={[styles.artwork, isTablet && styles.tabletArtwork]}>
        <SkeletonBlock
          width={LOGO_SIZE}
          height={LOGO_SIZE}
          borderRadius={radii.card}
        />
      </View>
      <View style={[styles.details, styles.skeletonDetails]}>
        <SkeletonBlock width={180} height={36} />
        <SkeletonBlock
          width={140}
          height={sizes.button}
          borderRadius={radii.pill}
        />
      </View>
      <PosterGridSkeleton />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  artwork: {height: 280, alignItems: 'center', justifyContent: 'flex-end'},
  tabletArtwork: {height: 360},
  emptyArtwork: {height: 190},
  logo: {borderRadius: LOGO_SIZE / 4, boxShadow: `0 4px 28px ${colors.shadow}`},
  details: {
    alignItems: 'center',
    gap: 12,
    paddingTop: 12,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  skeletonDetails: {marginBottom: spacing.xl},
}));
