import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {EdgeFade} from '@/components/artwork/EdgeFade';
import {PageFade} from '@/components/artwork/PageFade';
import {RemoteImage} from '@/components/artwork/RemoteImage';
import {TintFill} from '@/components/artwork/TintFill';
import {AppText} from '@/components/base/AppText';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {useImageFailure} from '@/hooks/catalog/useImageFailure';
import {
  useListColumnCount,
  useScreenLayout,
} from '@/hooks/layout/useScreenLayout';
import type {PersonResult} from '@/services/api/generated/api';
import {getTintGradient} from '@/styles/colorUtils';
import {radii} from '@/styles/tokens';
import {getInitials} from '@/utils/getInitials';

const PORTRAIT_SIZE = {width: 280, height: 340};
const DISC_SIZE = 172;
const DISC_CENTER = {top: 150, right: 112};
const RINGS = [
  {size: 420, opacity: 0.08},
  {size: 330, opacity: 0.13},
  {size: 246, opacity: 0.24},
];

function getCircleStyle(size: number): ViewStyle {
  return {
    position: 'absolute',
    top: DISC_CENTER.top - size / 2,
    right: DISC_CENTER.right - size / 2,
    width: size,
    height: size,
    borderRadius: radii.pill,
  };
}

function PortraitFrame({children}: {children: ReactNode}): ReactNode {
  const isWide = useListColumnCount() > 1;
  return (
    <View aria-hidden style={[styles.portrait, isWide && styles.widePortrait]}>
      {children}
    </View>
  );
}

/** The initials on a ringed disc, in the tint of the person's round portraits. */
function Monogram({name}: {name: string}): ReactNode {
  const [ringColor] = getTintGradient(name);
  return (
    <>
      {RINGS.map(({size, opacity}) => (
        <View
          key={size}
          style={[getCircleStyle(size), {opacity, backgroundColor: ringColor}]}
        />
      ))}
      <PageFade start={0.5} />
      <View style={[getCircleStyle(DISC_SIZE), styles.disc]}>
        <TintFill seed={name} />
        <AppText
          variant="display"
          color="onColor"
          allowFontScaling={false}
          style={styles.initials}>
          {getInitials(name)}
        </AppText>
      </View>
    </>
  );
}

/** Fills the upper right of its parent and fades into the page. */
export function PersonPortrait({
  person: {name, profilePath},
}: {
  person: PersonResult;
}): ReactNode {
  const {topPadding} = useScreenLayout();
  const {hasFailed, recordFailure} = useImageFailure(profilePath);
  return (
    <PortraitFrame>
      {profilePath === null || hasFailed ? (
        <Monogram name={name} />
      ) : (
        <View style={PORTRAIT_SIZE}>
          <RemoteImage
            path={profilePath}
            kind="profile"
            width={PORTRAIT_SIZE.width}
            contentPosition="top"
            onError={recordFailure}
          />
          <EdgeFade edge="left" length={PORTRAIT_SIZE.width / 2} />
          <EdgeFade edge="top" length={1.5 * topPadding} />
          <PageFade start={0.5} />
        </View>
      )}
    </PortraitFrame>
  );
}

export function PersonPortraitSkeleton(): ReactNode {
  return (
    <PortraitFrame>
      <SkeletonBlock height={DISC_SIZE} style={getCircleStyle(DISC_SIZE)} />
    </PortraitFrame>
  );
}

const styles = StyleSheet.create({
  portrait: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: PORTRAIT_SIZE.height,
    alignItems: 'flex-end',
    overflow: 'hidden',
  },
  widePortrait: {transform: [{scale: 1.3}], transformOrigin: 'right top'},
  disc: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  initials: {fontSize: 68, lineHeight: 84, letterSpacing: -2},
});
