import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, type ComponentProps, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import type {
  SearchCatalogParams,
  TitleSummary,
} from '@/services/api/generated/api';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import {PosterGrid} from '../titles/PosterGrid';

/** A faster response replaces the titles without a spinner. */
const SPINNER_DELAY_MS = 400;

interface ResultsGridProps extends ComponentProps<
  typeof PosterGrid<TitleSummary>
> {
  params: SearchCatalogParams;
  /** True while `titles` are still those of the previous `params`. */
  isStale?: boolean;
}

/** A grid of search results, which returns to its top when `params` change. */
export function ResultsGrid({
  params,
  isStale,
  ...gridProps
}: ResultsGridProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const listRef = useRef<FlashListRef<TitleSummary[]>>(null);
  const serializedParams = JSON.stringify(params);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [serializedParams]);

  return (
    <View style={styles.results}>
      <PosterGrid {...gridProps} ref={listRef} />
      {isStale && (
        <Animated.View
          entering={FadeIn.delay(SPINNER_DELAY_MS)}
          style={styles.spinner}>
          <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  results: {flex: 1},
  spinner: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    padding: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.denseGlass,
    pointerEvents: 'none',
  },
}));
