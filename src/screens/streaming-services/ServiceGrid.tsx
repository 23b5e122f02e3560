import {TvIcon} from '@solar-icons/react-native/bold/tv';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/base/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {SkeletonBlock} from '@/components/feedback/Skeleton';
import {SectionHeader} from '@/components/layout/Section';
import {VerticalList} from '@/components/layout/VerticalList';
import {useGridLayout, useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useOwnServices} from '@/hooks/watchlist/useOwnServices';
import type {StreamingService} from '@/services/api/generated/api';
import {radii, spacing} from '@/styles/tokens';
import {splitIntoRows} from '@/utils/splitIntoRows';
import {AlertScopeGroup} from './AlertScopeGroup';
import {searchServices} from './searchServices';
import {ServiceTile, useServiceTileSizes} from './ServiceTile';

const SKELETON_ROW_COUNT = 3;
const MIN_TILE_WIDTH = {phone: 90, tablet: 160};

function useTileLayout(): ReturnType<typeof useGridLayout> {
  const {isTablet} = useScreenLayout();
  return useGridLayout(MIN_TILE_WIDTH[isTablet ? 'tablet' : 'phone']);
}

interface ServiceGridProps {
  services: StreamingService[];
  searchText: string;
  onClearSearch(): void;
}

export function ServiceGrid({
  services,
  searchText,
  onClearSearch,
}: ServiceGridProps): ReactNode {
  const {t} = useTranslation('streamingServices');
  const {columnCount, columnWidth} = useTileLayout();
  const {ownServiceIds, isOwnService, toggleOwnService} = useOwnServices();
  // The order follows the selection at mount, so that a tile does not move when it is pressed.
  const [leadingIds] = useState(ownServiceIds);
  const matches = searchServices(services, searchText).sort(
    (first, second) =>
      Number(leadingIds.includes(second.id)) -
      Number(leadingIds.includes(first.id)),
  );
  const isSearching = searchText.trim() !== '';

  return (
    <VerticalList
      data={splitIntoRows(matches, columnCount)}
      renderItem={({item: rowServices}) => (
        <View style={styles.row}>
          {rowServices.map(service => (
            <ServiceTile
              key={service.id}
              service={service}
              width={columnWidth}
              isSelected={isOwnService(service)}
              onToggle={() => toggleOwnService(service)}
            />
          ))}
        </View>
      )}
      ListHeaderComponent={
        isSearching ? null : (
          <>
            <AlertScopeGroup />
            <SectionHeader
              heading={t('question')}
              caption={t('selectedCount', {count: ownServiceIds.length})}
            />
          </>
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon={TvIcon}
          message={t(isSearching ? 'noResults' : 'noServices')}>
          {isSearching && (
            <Button label={t('showAll')} onPress={() => onClearSearch()} />
          )}
        </EmptyState>
      }
    />
  );
}

export function ServiceGridSkeleton(): ReactNode {
  const {minHeight} = useServiceTileSizes();
  const {columnCount, columnWidth} = useTileLayout();
  return (
    <View style={styles.row}>
      <SkeletonBlock
        width="100%"
        height={66}
        borderRadius={radii.card}
        style={styles.skeletonHeader}
      />
      {Array.from({length: columnCount * SKELETON_ROW_COUNT}, (_, index) => (
        <SkeletonBlock
          key={index}
          width={columnWidth}
          height={minHeight}
          borderRadius={radii.card}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  skeletonHeader: {marginBottom: spacing.xxl},
});
