import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Gradient} from '@/components/base/Gradient';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {RankingEntry} from '@/services/api/generated/api';
import {applyOpacity} from '@/styles/colorUtils';
import {useColors, useThemeName} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import {PodiumPlayer, PodiumVacancy} from './PodiumPlayer';

/** By position. */
export const PODIUM_STEPS = [
  {metal: 'gold', height: 92, avatarSize: 68},
  {metal: 'silver', height: 64, avatarSize: 54},
  {metal: 'bronze', height: 46, avatarSize: 54},
] as const;

/** The entry indexes from left to right. */
export const PODIUM_ORDER = [1, 0, 2] as const;
const PODIUM_SCALES = {shortScreen: 0.76, tablet: 1.5};

/** Multiplies the sizes in `PODIUM_STEPS`. */
export function usePodiumScale(): number {
  const {isTablet, isShortScreen} = useScreenLayout();
  if (isShortScreen) {
    return PODIUM_SCALES.shortScreen;
  }
  return isTablet ? PODIUM_SCALES.tablet : 1;
}

/** Tied players stand on equal steps. */
export function Podium({entries}: {entries: RankingEntry[]}): ReactNode {
  const colors = useColors();
  const scale = usePodiumScale();
  const isDark = useThemeName() === 'dark';
  return (
    <View style={styles.podium}>
      {PODIUM_ORDER.map(index => {
        const entry = entries[index];
        const position = entry?.position ?? index + 1;
        const {metal, height, avatarSize} =
          PODIUM_STEPS[position - 1] ?? PODIUM_STEPS[index];
        return (
          <View key={index} style={styles.column}>
            {entry ? (
              <PodiumPlayer
                entry={entry}
                ringColor={colors[metal]}
                avatarSize={avatarSize * scale}
              />
            ) : (
              <PodiumVacancy avatarSize={avatarSize * scale} />
            )}
            <View aria-hidden style={[styles.step, {height: height * scale}]}>
              <Gradient
                direction="vertical"
                colors={[
                  applyOpacity(colors[metal], isDark ? 0.34 : 0.8),
                  applyOpacity(colors[metal], 0),
                ]}
                style={StyleSheet.absoluteFill}
              />
              <AppText
                variant="display"
                color={isDark ? metal : 'text'}
                align="center"
                allowFontScaling={false}>
                {position}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  column: {flex: 1, gap: spacing.sm},
  step: {
    justifyContent: 'center',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
});
