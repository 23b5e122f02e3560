import {useState, type ReactNode} from 'react';
import type {ScrollViewProps} from 'react-native';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {VerticalList} from '@/components/layout/VerticalList';
import {useRecordTitleView} from '@/hooks/catalog/useRecordTitleView';
import type {QueryState} from '@/services/cache/QueryState';
import {TitleHero} from './hero/TitleHero';
import {listTitleSections} from './listTitleSections';
import type {RatableTitleProps} from './TitleProps';

const VIEWABILITY_CONFIG = {minimumViewTime: 50};

interface TitleSectionListProps
  extends
    RatableTitleProps,
    Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  query: QueryState<unknown>;
}

export function TitleSectionList({
  title,
  query,
  onRate,
  ...scrollProps
}: TitleSectionListProps): ReactNode {
  const [lastReachedIndex, setLastReachedIndex] = useState(0);
  useRecordTitleView(title);
  return (
    <VerticalList
      data={listTitleSections(title)}
      keyExtractor={({name}) => name}
      // A section has state, so its cell must not be recycled for another section.
      getItemType={({name}) => name}
      ListHeaderComponent={
        <>
          <TitleHero title={title} onRate={onRate} />
          <OutdatedTag query={query} />
        </>
      }
      renderItem={({item: {Component}, index}) => (
        <Component
          title={title}
          isReached={index <= lastReachedIndex}
          onRate={onRate}
        />
      )}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({viewableItems}) =>
        setLastReachedIndex(previousIndex =>
          Math.max(previousIndex, viewableItems.at(-1)?.index ?? 0),
        )
      }
      {...scrollProps}
    />
  );
}
