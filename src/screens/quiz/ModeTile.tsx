import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {TouchableCard} from '@/components/base/Card';
import {Gradient} from '@/components/base/Gradient';
import type {TouchableProps} from '@/components/base/Touchable';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {MatchMode} from '@/services/api/generated/api';
import {applyOpacity} from '@/styles/colorUtils';
import {useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {MODE_APPEARANCE} from './modeAppearance';

/** Fits the longest word of a heading at the default text size. */
const MIN_TILE_WIDTH = 126;

interface ModeTileProps extends TouchableProps {
  mode: MatchMode;
  heading: string;
  caption: string;
  /** Drawn in the upper right corner. */
  badge?: ReactNode;
}

export function ModeTile({
  mode,
  heading,
  caption,
  badge,
  style,
  ...touchableProps
}: ModeTileProps): ReactNode {
  const {Icon, colorName} = MODE_APPEARANCE[mode];
  const color = useColors()[colorName];
  const {isTablet, isShortScreen, isLargeText, fontScale} = useScreenLayout();
  return (
    <TouchableCard
      style={[
        styles.tile,
        isTablet && styles.tabletTile,
        {minWidth: MIN_TILE_WIDTH * fontScale},
        style,
      ]}
      {...touchableProps}>
      <Gradient
        colors={[applyOpacity(color, 0.2), applyOpacity(color, 0)]}
        locations={[0, 0.75]}
        direction="diagonal"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.watermark}>
        <Icon size={isTablet ? 170 : 96} color={color} />
      </View>
      <View
        style={[
          styles.icons,
          isTablet && styles.tabletIcons,
          (isShortScreen || isLargeText) && styles.compactIcons,
        ]}>
        <Icon size={isTablet ? 44 : 30} color={color} />
        {badge}
      </View>
      <AppText variant={isTablet ? 'headline' : 'subtitle'}>{heading}</AppText>
      <AppText variant={isTablet ? 'body' : 'caption'} color="secondaryText">
        {caption}
      </AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, padding: 14, paddingRight: 10},
  tabletTile: {padding: spacing.lg, paddingRight: spacing.lg},
  watermark: {
    position: 'absolute',
    top: -12,
    right: -16,
    opacity: 0.13,
    transform: [{rotate: '14deg'}],
  },
  icons: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: 22,
  },
  tabletIcons: {marginBottom: spacing.xxl},
  compactIcons: {marginBottom: spacing.xs},
});
