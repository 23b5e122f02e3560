import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Text as SvgText} from 'react-native-svg';
import {RemoteImage} from '@/components/artwork/RemoteImage';
import {TintFill} from '@/components/artwork/TintFill';
import {AppText} from '@/components/base/AppText';
import {createThemedStyles, useColors} from '@/styles/theme';
import {fonts, radii, spacing, type TextVariant} from '@/styles/tokens';
import {useMatchLayout} from './useMatchLayout';

const MAX_SHORT_CLUE_LENGTH = 48;
const MAX_MEDIUM_CLUE_LENGTH = 100;
/** A clue's heading is one line, which leaves this much more room than other questions do. */
const EXTRA_HEIGHT = 20;
const MARK_SIZE = 170;

function getClueVariant(clue: string, isCompact: boolean): TextVariant {
  if (clue.length > MAX_MEDIUM_CLUE_LENGTH) {
    return isCompact ? 'captionStrong' : 'subtitle';
  }
  if (isCompact) {
    return 'section';
  }
  return clue.length > MAX_SHORT_CLUE_LENGTH ? 'headline' : 'display';
}

interface ClueCardProps {
  clue: string;
  /** Null until the answer is revealed. */
  imagePath: string | null;
}

export function ClueCard({clue, imagePath}: ClueCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const {size, isCompact, artworkWidth, artworkHeight} = useMatchLayout();
  const isTablet = size === 'tablet';
  return (
    <View
      style={[
        styles.card,
        isTablet && styles.tabletCard,
        {minHeight: artworkHeight + EXTRA_HEIGHT},
      ]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <TintFill seed={clue} />
        <Svg width={MARK_SIZE} height={MARK_SIZE} style={styles.mark}>
          <SvgText
            x={0}
            y={MARK_SIZE * 1.4}
            fontFamily={fonts.extraBold}
            fontSize={MARK_SIZE * 1.8}
            fill={colors.onColor}
            opacity={0.1}>
            “
          </SvgText>
        </Svg>
        <RemoteImage path={imagePath} kind="backdrop" width={artworkWidth} />
        {imagePath !== null && (
          <View style={[StyleSheet.absoluteFill, styles.scrim]} />
        )}
      </View>
      <AppText
        variant={isTablet ? 'display' : getClueVariant(clue, isCompact)}
        color="onColor"
        align="center">
        {clue}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  tabletCard: {paddingHorizontal: 2 * spacing.xxl},
  mark: {position: 'absolute'},
  scrim: {backgroundColor: colors.scrim},
}));
