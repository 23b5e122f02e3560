import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Text as SvgText} from 'react-native-svg';
import {AppText} from '@/components/base/AppText';
import {Chip, ChipRow} from '@/components/base/Chip';
import {FloatingHeader} from '@/components/layout/DetailHeader';
import {Screen} from '@/components/layout/Screen';
import {useTitleList} from '@/hooks/catalog/useBrowse';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {useScrollThreshold} from '@/hooks/layout/useScrollThreshold';
import type {ScreenProps} from '@/navigation/routeTypes';
import type {SearchSort} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {fonts, sizes, spacing} from '@/styles/tokens';
import {TitleListGrid} from './TitleListGrid';

const WATERMARK_HEIGHT = 116;
const WATERMARK_BASELINE = 88;
/** The first of each list is its default. */
const SORTS = ['popularity', 'newest', 'oldest', 'name'] as const;
const FRANCHISE_SORTS = ['oldest', 'popularity', 'newest', 'name'] as const;

export function TitleListScreen({route}: ScreenProps<'TitleList'>): ReactNode {
  const {t} = useTranslation('browse');
  const colors = useColors();
  const {heading, ...filters} = route.params;
  const isFranchise = filters.franchiseId !== undefined;
  const sorts = isFranchise ? FRANCHISE_SORTS : SORTS;
  const [selectedSort, setSelectedSort] = useState<SearchSort>(sorts[0]);
  const query = useTitleList({...filters, sort: selectedSort});
  const {topPadding} = useScreenLayout();
  const {isScrolled, scrollProps} = useScrollThreshold(spacing.xl);

  const header = (
    <View style={[styles.header, {paddingTop: topPadding + sizes.touchTarget}]}>
      <Svg
        aria-hidden
        width="100%"
        height={topPadding + WATERMARK_HEIGHT}
        style={styles.watermark}>
        <SvgText
          x={sizes.touchTarget + spacing.lg}
          y={topPadding + WATERMARK_BASELINE}
          fontFamily={fonts.extraBold}
          fontSize={104}
          letterSpacing={-4}
          fill={colors.text}
          opacity={0.06}>
          {heading}
        </SvgText>
      </Svg>
      <AppText role="heading" variant="display" style={styles.heading}>
        {heading}
      </AppText>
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
  header: {gap: spacing.sm, paddingBottom: 12},
  heading: {marginTop: spacing.lg, marginHorizontal: spacing.gutter},
  watermark: {position: 'absolute', top: 0},
});
