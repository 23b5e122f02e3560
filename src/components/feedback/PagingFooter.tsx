import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {Banner} from './Banner';

export interface PagingState {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): void;
}

/** For a list's `onEndReached`. After a failure, only the footer's button retries. */
export function loadNextPage(paging: PagingState): void {
  if (
    paging.hasNextPage &&
    !paging.isFetchingNextPage &&
    !paging.isFetchNextPageError
  ) {
    paging.fetchNextPage();
  }
}

export function PagingFooter({paging}: {paging: PagingState}): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  if (paging.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  if (paging.isFetchNextPageError) {
    return (
      <Banner
        message={t('loadMoreFailed')}
        action={{label: t('retry'), onPress: paging.fetchNextPage}}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({spinner: {margin: spacing.md}});
