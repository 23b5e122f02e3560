import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {createThemedStyles} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';

const POSTER_WIDTH = {phone: 90, tablet: 168};
const POSTER_FRAME_WIDTH = 3;

interface HeroSummaryProps {
  renderPoster(width: number): ReactNode;
  actions: ReactNode;
  /** The name and its details. */
  children: ReactNode;
}

/** Lays out what follows the backdrop, for the hero and its skeleton. */
export function HeroSummary({
  renderPoster,
  actions,
  children,
}: HeroSummaryProps): ReactNode {
  const styles = useStyles();
  const {isTablet, isLargeText} = useScreenLayout();
  const isStacked = isLargeText && !isTablet;
  return (
    <View style={styles.summary}>
      <View style={!isStacked && styles.row}>
        <View
          style={[
            styles.posterFrame,
            isTablet && styles.tabletPosterFrame,
            isStacked && styles.stackedPosterFrame,
          ]}>
          {renderPoster(POSTER_WIDTH[isTablet ? 'tablet' : 'phone'])}
        </View>
        <View style={[styles.texts, !isStacked && styles.inlineTexts]}>
          {children}
          {isTablet && <View style={styles.tabletActions}>{actions}</View>}
        </View>
      </View>
      {!isTablet && actions}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {gap: 14, paddingHorizontal: spacing.gutter},
  row: {flexDirection: 'row', gap: 12},
  posterFrame: {
    alignSelf: 'flex-start',
    marginTop: -46,
    marginLeft: spacing.sm,
    padding: POSTER_FRAME_WIDTH,
    borderRadius: radii.poster + POSTER_FRAME_WIDTH,
    backgroundColor: colors.background,
  },
  tabletPosterFrame: {
    marginTop: -92,
    marginLeft: spacing.md,
    marginRight: spacing.sm,
  },
  stackedPosterFrame: {marginTop: -116},
  texts: {gap: spacing.xs, paddingTop: 14},
  inlineTexts: {flex: 1},
  tabletActions: {maxWidth: 420, gap: 12, marginTop: 10},
}));
