import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {SectionHeader} from '@/components/layout/Section';
import type {DisplayedTrophy} from '@/components/progress/displayedTrophy';
import {TrophyCard} from '@/components/progress/TrophyCard';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import type {TrophyRow} from './buildTrophyRows';

interface TrophyListRowProps {
  row: TrophyRow;
  cardWidth: number;
  onSelect(trophy: DisplayedTrophy): void;
}

export function TrophyListRow({
  row,
  cardWidth,
  onSelect,
}: TrophyListRowProps): ReactNode {
  const {t} = useTranslation('trophies');
  const styles = useStyles();
  const colors = useColors();
  switch (row.type) {
    case 'category':
      return (
        <View style={styles.category}>
          <SectionHeader
            heading={t(`category.${row.category}`)}
            caption={t('progress', {
              value: row.unlockedCount,
              threshold: row.totalCount,
            })}
          />
        </View>
      );
    case 'tier':
      return (
        <View style={[styles.row, styles.tier]}>
          <View style={[styles.dot, {backgroundColor: colors[row.tier]}]} />
          <AppText role="heading" variant="overline" color="secondaryText">
            {t(`tier.${row.tier}`)}
          </AppText>
          <View style={styles.divider} />
        </View>
      );
    case 'trophies':
      return (
        <View style={styles.row}>
          {row.trophies.map((trophy, columnIndex) => (
            <TrophyCard
              key={columnIndex}
              trophy={trophy}
              width={cardWidth}
              onSelect={onSelect}
            />
          ))}
        </View>
      );
  }
}

const useStyles = createThemedStyles(colors => ({
  category: {paddingTop: 12},
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  tier: {alignItems: 'center', paddingTop: spacing.xs},
  dot: {width: 8, height: 8, borderRadius: radii.pill},
  divider: {flex: 1, height: 1, backgroundColor: colors.border},
}));
