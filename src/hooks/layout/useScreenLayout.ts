import {createContext, use} from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {sizes, spacing} from '@/styles/tokens';

const MIN_TABLET_WIDTH = 600;

export const HasTabBarContext = createContext(false);

interface ScreenLayout {
  /** The width of a `Screen`'s content, gutters included. */
  contentWidth: number;
  screenHeight: number;
  isTablet: boolean;
  /** Clears the status bar. */
  topPadding: number;
  /** Clears the home indicator and, where it shows, the tab bar. */
  bottomPadding: number;
}

export function useScreenLayout(): ScreenLayout {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const tabBarClearance = use(HasTabBarContext) ? sizes.tabBar + spacing.md : 0;
  return {
    contentWidth: Math.min(frame.width, sizes.maxContentWidth),
    screenHeight: frame.height,
    isTablet: frame.width >= MIN_TABLET_WIDTH,
    topPadding: Math.max(insets.top + spacing.sm, spacing.md),
    bottomPadding: Math.max(insets.bottom, spacing.md) + tabBarClearance,
  };
}

/** Fits as many columns as possible between the gutters, `spacing.sm` apart. */
export function useGridLayout(minColumnWidth: number): {
  columnCount: number;
  columnWidth: number;
} {
  const rowWidth =
    useScreenLayout().contentWidth - 2 * spacing.gutter + spacing.sm;
  const columnCount = Math.max(
    1,
    Math.floor(rowWidth / (minColumnWidth + spacing.sm)),
  );
  return {
    columnCount,
    columnWidth: Math.floor(rowWidth / columnCount - spacing.sm),
  };
}
