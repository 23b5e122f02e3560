import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Chip, ChipRow} from '@/components/base/Chip';
import {FloatingHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {useTitleList} from '@/hooks/useBrowse';
import {useScreenLayout} from '@/hooks/useScreenLayout';
import {useScrollThreshold} from '@/hooks/useScrollThreshold';
import type {ScreenProps} from '@/navigation/routeTypes';
import type {SearchSort} from '@/services/api/generated/api';
import {sizes, spacing} from '@/styles/tokens';
import {TitleListGrid} from './TitleListGrid';

/** The first of each list is its default. */
const SORTS = ['popularity', 'newest', 'oldest', 'name'] as const;
const FRANCHISE_SORTS = ['oldest', 'popularity', 'newest', 'name'] as const;

export function TitleListScreen({route}: ScreenProps<'TitleList'>): ReactNode {
  const {t} = useTranslation('browse');
  const {heading, ...filters} = route.params;
  const isFranchise = filters.franchiseId !== undefined;
  const sorts = isFranchise ? FRANCHISE_SORTS : SORTS;
  const [selectedSort, setSelectedSort] = useState<SearchSort>(sorts[0]);
  const query = useTitleList({...filters, sort: selectedSort});
  const {topPadding} = useScreenLayout();
  const {isScrolled, scrollProps} = useScrollThreshold(spacing.xl);

  const header = (
    <View style={[styles.header, {paddingTop: topPadding + sizes.touchTarget}]}>
      <View>
        <AppText
          aria-hidden
          variant="display"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.watermark}>
          {heading}
        </AppText>
        <AppText role="heading" variant="display" style={styles.heading}>
          {heading}
        </AppText>
      </View>
      <ChipRow>
        {sorts.map(sort => (
          <Chip
            key={sort}
            text={t(
              `sort.${isFranchise && sort === 'oldest' ? 'releaseOrder' : sort}`,
            )}
            isSelected={sort === selectedSort}
            onPress={() => setSelectedSort(sort)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <Screen glowColor="violet">
      <FloatingHeader heading={heading} isScrolled={isScrolled} />
      <TitleListGrid query={query} header={header} {...scrollProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.sm, paddingBottom: 12, overflow: 'hidden'},
  heading: {marginTop: spacing.lg, marginHorizontal: spacing.gutter},
  watermark: {
    position: 'absolute',
    top: -58,
    left: 72,
    width: 2 * sizes.maxContentWidth,
    fontSize: 104,
    lineHeight: 126,
    letterSpacing: -4,
    opacity: 0.06,
  },
});
