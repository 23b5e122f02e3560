import {CupStarIcon} from '@solar-icons/react-native/bold/cup-star';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/base/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {OutdatedTag} from '@/components/feedback/OutdatedTag';
import {QueryContent} from '@/components/feedback/QueryContent';
import {PagedList} from '@/components/layout/PagedList';
import {SectionHeader} from '@/components/layout/Section';
import {
  TrophyCarousel,
  useTrophyGridLayout,
} from '@/components/progress/TrophyCard';
import {useTrophySheet} from '@/components/progress/useTrophySheet';
import {useTrophies, type TrophyFilters} from '@/hooks/progress/useTrophies';
import type {TrophyRoom} from '@/services/api/generated/api';
import {buildTrophyRows} from './buildTrophyRows';
import {CategoryChips} from './CategoryChips';
import {TierCounts} from './TierCounts';
import {TrophyListRow} from './TrophyListRow';
import {TrophyGridSkeleton} from './TrophyRoomSkeleton';

interface TrophyListProps {
  /** Supplies the counts while a filtered page is loading or has failed. */
  unfilteredRoom: TrophyRoom;
}

export function TrophyList({unfilteredRoom}: TrophyListProps): ReactNode {
  const {t} = useTranslation('trophies');
  const {columnCount, columnWidth} = useTrophyGridLayout();
  const {trophySheet, openTrophy} = useTrophySheet();
  const [filters, setFilters] = useState<TrophyFilters>({});
  const query = useTrophies(filters);
  const room = query.data;
  const {tiers, categories} = room ?? unfilteredRoom;

  const header = (
    <>
      <OutdatedTag query={query} />
      <TierCounts
        counts={tiers}
        selectedTier={filters.tier}
        onSelect={tier => setFilters({...filters, tier})}
      />
      <CategoryChips
        categories={categories.map(({category}) => category)}
        selectedCategory={filters.category}
        onSelect={category => setFilters({...filters, category})}
      />
      {room && room.nearlyEarned.length > 0 && (
        <>
          <SectionHeader heading={t('nearlyEarned')} />
          <TrophyCarousel
            key={`${filters.category}:${filters.tier}`}
            trophies={room.nearlyEarned}
            onSelect={openTrophy}
          />
        </>
      )}
    </>
  );

  return (
    <>
      <PagedList
        query={query}
        data={buildTrophyRows(room?.items ?? [], categories, columnCount)}
        getItemType={row => row.type}
        renderItem={({item}) => (
          <TrophyListRow
            row={item}
            cardWidth={columnWidth}
            onSelect={openTrophy}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <QueryContent query={query} skeleton={<TrophyGridSkeleton />}>
            {() => (
              <EmptyState icon={CupStarIcon} message={t('noMatches')}>
                <Button
                  label={t('clearFilters')}
                  onPress={() => setFilters({})}
                />
              </EmptyState>
            )}
          </QueryContent>
        }
      />
      {trophySheet}
    </>
  );
}
