import {Tuning2Icon} from '@solar-icons/react-native/linear/tuning-2';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {IconButton} from '@/components/base/IconButton';
import {SearchField} from '@/components/base/SearchField';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {createThemedStyles} from '@/styles/theme';
import {radii, sizes, spacing} from '@/styles/tokens';
import {FilterChips} from './FilterChips';
import {FiltersSheet} from './FiltersSheet';
import {countActiveFilters, type SearchFilters} from './searchFilters';
import {useFilterOptions} from './useFilterOptions';

const MIN_WIDTH_FOR_FULL_PLACEHOLDER = 390;

interface SearchHeaderProps {
  query: string;
  filters: SearchFilters;
  onChangeQuery(query: string): void;
  onChangeFilters(filters: SearchFilters): void;
}

export function SearchHeader({
  query,
  filters,
  onChangeQuery,
  onChangeFilters,
}: SearchHeaderProps): ReactNode {
  const {t} = useTranslation(['search', 'common']);
  const styles = useStyles();
  const {topPadding, contentWidth, isLargeText} = useScreenLayout();
  const options = useFilterOptions(filters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeCount = countActiveFilters(filters);
  const placeholderKey =
    contentWidth < MIN_WIDTH_FOR_FULL_PLACEHOLDER ? 'shortField' : 'field';

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View style={[styles.header, {paddingTop: topPadding}]}>
      <View style={styles.fieldRow}>
        <View style={styles.field}>
          <SearchField
            label={t('field')}
            placeholder={t(
              isLargeText ? 'common:tabs.SearchTab' : placeholderKey,
            )}
            value={query}
            onChangeText={onChangeQuery}
          />
        </View>
        <View>
          <IconButton
            icon={Tuning2Icon}
            size={sizes.button}
            label={t('filters.button', {count: activeCount})}
            onPress={openSheet}
          />
          {activeCount > 0 && (
            <View aria-hidden style={styles.badge}>
              <AppText
                variant="label"
                color="background"
                allowFontScaling={false}>
                {activeCount}
              </AppText>
            </View>
          )}
        </View>
      </View>
      <FilterChips
        filters={filters}
        options={options}
        onChange={onChangeFilters}
      />
      <FiltersSheet
        isOpen={isSheetOpen}
        filters={filters}
        options={options}
        onChange={onChangeFilters}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {gap: spacing.sm, paddingBottom: spacing.sm},
  fieldRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  field: {flex: 1},
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
