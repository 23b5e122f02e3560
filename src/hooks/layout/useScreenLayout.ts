import {createContext, use} from 'react';
import {useWindowDimensions} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {MAX_FONT_SCALE, sizes, spacing} from '@/styles/tokens';

const MIN_TABLET_WIDTH = 600;
const MIN_REGULAR_HEIGHT = 700;
const MIN_LARGE_FONT_SCALE = 1.3;
const MIN_LIST_COLUMN_WIDTH = 320;

export const HasTabBarContext = createContext(false);
export const IsFullWidthContext = createContext(false);

interface ScreenLayout {
  /** The width of a `Screen`'s content, gutters included. */
  contentWidth: number;
  screenHeight: number;
  isTablet: boolean;
  /** True when a full-size illustration would push a screen's action under the tab bar. */
  isShortScreen: boolean;
  /** The system text size, from 1 to `MAX_FONT_SCALE`. */
  fontScale: number;
  /** True when text is too large to share a phone's row with an image or another text. */
  isLargeText: boolean;
  /** Clears the status bar. */
  topPadding: number;
  /** Clears the home indicator and, where it shows, the tab bar. */
  bottomPadding: number;
}

export function useScreenLayout(): ScreenLayout {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const systemFontScale = useWindowDimensions().fontScale;
  const fontScale = Math.min(Math.max(systemFontScale, 1), MAX_FONT_SCALE);
  const tabBarClearance = use(HasTabBarContext) ? sizes.tabBar + spacing.md : 0;
  return {
    contentWidth: use(IsFullWidthContext)
      ? frame.width
      : Math.min(frame.width, sizes.maxContentWidth),
    screenHeight: frame.height,
    isTablet: frame.width >= MIN_TABLET_WIDTH,
    isShortScreen: frame.height < MIN_REGULAR_HEIGHT,
    fontScale,
    isLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
    topPadding: Math.max(insets.top + spacing.sm, spacing.md),
    bottomPadding: Math.max(insets.bottom, spacing.md) + tabBarClearance,
  };
}

/** Widens a card that holds text, at half the rate at which the system text size grows. */
export function useScaledWidth(width: number): number {
  const {contentWidth, fontScale} = useScreenLayout();
  return Math.min(
    Math.round((width * (1 + fontScale)) / 2),
    contentWidth - 2 * spacing.gutter,
  );
}

/** Fits as many columns as possible between the gutters, `spacing.sm` apart. */
export function useGridLayout(minColumnWidth: number): {
  columnCount: number;
  columnWidth: number;
} {
  const scaledWidth = useScaledWidth(minColumnWidth);
  const rowWidth =
    useScreenLayout().contentWidth - 2 * spacing.gutter + spacing.sm;
  const columnCount = Math.max(
    1,
    Math.floor(rowWidth / (scaledWidth + spacing.sm)),
  );
  return {
    columnCount,
    columnWidth: Math.floor(rowWidth / columnCount - spacing.sm),
  };
}

/** How many of a phone's full-width rows or cards fit side by side. */
export function useListColumnCount(): number {
  return useGridLayout(MIN_LIST_COLUMN_WIDTH).columnCount;
}
