import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BackdropRow} from '@/components/browse/BackdropRow';
import {INDEX_NAMES, type IndexName} from '@/components/browse/indexNames';
import {INDEX_TILE_SIZE, IndexTile} from '@/components/browse/IndexTile';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {HorizontalList} from '@/components/layout/HorizontalList';
import {SectionHeader} from '@/components/layout/Section';
import {PosterGrid, PosterGridSkeleton} from '@/components/titles/PosterGrid';
import {useIndexes} from '@/hooks/catalog/useBrowse';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useStackNavigation} from '@/hooks/navigation/useStackNavigation';
import {useAppSelector} from '@/hooks/store/useStore';
import {spacing} from '@/styles/tokens';

const MAX_RECENT_TITLE_COUNT = 12;
const MONOGRAMS: Record<IndexName, string> = {
  genres: 'Aa',
  decades: '80',
  countries: 'BR',
  franchises: 'IV',
  dramas: 'KR',
};

function RecentlyViewed(): ReactNode {
  const {t} = useTranslation('search');
  const viewedTitles = useAppSelector(state => state.viewedTitles);
  return (
    viewedTitles.length > 0 && (
      <View style={styles.section}>
        <SectionHeader heading={t('recentlyViewed')} />
        <BackdropRow titles={viewedTitles.slice(0, MAX_RECENT_TITLE_COUNT)} />
      </View>
    )
  );
}

function IndexLinks(): ReactNode {
  const {t} = useTranslation('browse');
  const navigation = useStackNavigation();
  const {contentWidth, fontScale} = useScreenLayout();
  const rowWidth = contentWidth - 2 * spacing.gutter + spacing.sm;
  const tileWidth = Math.max(
    INDEX_TILE_SIZE.width * fontScale,
    rowWidth / INDEX_NAMES.length - spacing.sm,
  );
  return (
    <View style={styles.section}>
      <SectionHeader
        heading={t('heading')}
        onSeeAll={() => navigation.push('Indexes', {index: 'genres'})}
      />
      <HorizontalList
        data={INDEX_NAMES}
        keyExtractor={indexName => indexName}
        renderItem={({item: indexName, index: tileIndex}) => (
          <IndexTile
            name={t(`index.${indexName}`)}
            monogram={MONOGRAMS[indexName]}
            tileIndex={tileIndex}
            style={{width: tileWidth}}
            onPress={() => navigation.push('Indexes', {index: indexName})}
          />
        )}
      />
    </View>
  );
}

/** What the Search tab shows before there is a query or a filter. */
export function SearchSuggestions(): ReactNode {
  const {t} = useTranslation('search');
  const query = useIndexes();
  return (
    <PosterGrid
      titles={query.data?.trending ?? []}
      ListHeaderComponent={
        <>
          <OutdatedTag query={query} />
          <RecentlyViewed />
          {/* The indexes need the same request, so a failure leaves only its retry. */}
          {!query.isLoadingError && <IndexLinks />}
          {!query.isLoadingError && query.data?.trending.length !== 0 && (
            <SectionHeader heading={t('trending')} />
          )}
        </>
      }
      ListEmptyComponent={
        <QueryContent query={query} skeleton={<PosterGridSkeleton />}>
          {() => null}
        </QueryContent>
      }
    />
  );
}

const styles = StyleSheet.create({
  section: {marginBottom: spacing.md},
});
