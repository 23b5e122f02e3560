import {LockKeyholeIcon} from '@solar-icons/react-native/bold/lock-keyhole';
import {useId, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import type {TrophyTier} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {trophyMetals, type TrophyMetal} from '@/styles/trophyMetals';
import {BADGE_ICONS, type BadgeIcon} from './trophyIcons';

const OUTER_HEXAGON = 'M50 4 90 27V73L50 96 10 73V27Z';
const INNER_HEXAGON = 'M50 14 81 32V68L50 86 19 68V32Z';
const ICON_SIZE_RATIO = 0.42;

interface TrophyBadgeProps {
  /** Null draws the padlock of a locked secret trophy. */
  icon: BadgeIcon | null;
  tier: TrophyTier;
  isUnlocked: boolean;
  size: number;
}

/** Decorative: the text beside it states the name and the tier. */
export function TrophyBadge({
  icon,
  tier,
  isUnlocked,
  size,
}: TrophyBadgeProps): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const Icon = icon ? BADGE_ICONS[icon] : LockKeyholeIcon;
  const metal: TrophyMetal = isUnlocked
    ? trophyMetals[tier]
    : {
        highlight: colors.border,
        shade: colors.raisedSurface,
        icon: colors.secondaryText,
      };
  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="10%" y1="0%" x2="90%" y2="100%">
            <Stop offset={0.1} stopColor={metal.highlight} />
            <Stop offset={0.9} stopColor={metal.shade} />
          </LinearGradient>
        </Defs>
        <Path
          d={OUTER_HEXAGON}
          fill={`url(#${gradientId})`}
          stroke={`url(#${gradientId})`}
          strokeWidth={7}
          strokeLinejoin="round"
        />
        <Path
          d={INNER_HEXAGON}
          fill="none"
          stroke={metal.icon}
          strokeOpacity={0.3}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon size={size * ICON_SIZE_RATIO} color={metal.icon} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {alignItems: 'center', justifyContent: 'center'},
});
