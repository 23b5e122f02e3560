import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '@/components/base/SegmentedControl';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {DetailHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {PosterGrid, PosterGridSkeleton} from '@/components/titles/PosterGrid';
import {usePullToRefresh} from '@/hooks/feedback/usePullToRefresh';
import {useLibrary} from '@/hooks/progress/useLibrary';
import type {ScreenProps} from '@/navigation/routeTypes';
import type {LibraryItem, LibraryList} from '@/services/api/generated/api';
import {spacing} from '@/styles/tokens';
import {EmptyLibrary} from './EmptyLibrary';
import {RatingList, RatingListSkeleton} from './RatingList';

const LISTS: LibraryList[] = ['ratings', 'watched', 'favorites'];

export function LibraryScreen({route}: ScreenProps<'Library'>): ReactNode {
  const {t} = useTranslation('profile');
  const [list, setList] = useState(route.params.list);
  const query = useLibrary(list);
  const refreshControl = usePullToRefresh(query.refetch);

  function renderItems(items: LibraryItem[]): ReactNode {
    if (items.length === 0) {
      return <EmptyLibrary list={list} />;
    }
    return list === 'ratings' ? (
      <RatingList items={items} query={query} />
    ) : (
      <PosterGrid
        key={list}
        titles={items.map(item => item.title)}
        paging={query}
        refreshControl={refreshControl}
      />
    );
  }

  return (
    <Screen glowColor="pink">
      <DetailHeader heading={t('library.heading')} />
      <View style={styles.lists}>
        <SegmentedControl<LibraryList>
          options={LISTS.map(value => ({
            value,
            label: t(`library.list.${value}`),
          }))}
          selectedValue={list}
          onSelect={setList}
        />
      </View>
      <OutdatedTag query={query} />
      <QueryContent
        query={query}
        skeleton={
          list === 'ratings' ? <RatingListSkeleton /> : <PosterGridSkeleton />
        }>
        {renderItems}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lists: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: 12,
  },
});
