import {StyleSheet} from 'react-native';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {LANDSCAPE_ASPECT_RATIO, radii, spacing} from '@/styles/tokens';

export const HERO_POSTER_WIDTH = 90;
const POSTER_OVERLAP = 46;
const POSTER_FRAME_WIDTH = 3;

interface BackdropLayout {
  width: number;
  height: number;
  marginTop: number;
}

/** The backdrop extends `spacing.sm` beyond the floating header's buttons. */
export function useBackdropLayout(): BackdropLayout {
  const {contentWidth, topPadding} = useScreenLayout();
  const width = contentWidth - 2 * spacing.sm;
  return {
    width,
    height: Math.round(width / LANDSCAPE_ASPECT_RATIO),
    marginTop: topPadding - spacing.sm,
  };
}

/** Shared by the hero and its skeleton. */
export const heroStyles = StyleSheet.create({
  backdrop: {alignSelf: 'center', borderRadius: radii.sheet},
  summary: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingLeft: spacing.lg,
    paddingRight: spacing.gutter,
    marginBottom: 14,
  },
  posterFrame: {
    marginTop: -POSTER_OVERLAP,
    padding: POSTER_FRAME_WIDTH,
    borderRadius: radii.poster + POSTER_FRAME_WIDTH,
  },
  texts: {flex: 1, gap: spacing.xs, paddingTop: 14},
});
