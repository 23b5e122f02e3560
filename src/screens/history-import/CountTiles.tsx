import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Card} from '@/components/base/Card';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {HistoryCounts} from '@/services/api/generated/api';
import {useColors} from '@/styles/theme';
import {spacing} from '@/styles/tokens';
import {IMPORTED_LISTS, LIST_APPEARANCE} from './listAppearance';

const MIN_TILE_WIDTH = 106;

export function CountTiles({counts}: {counts: HistoryCounts}): ReactNode {
  const {t} = useTranslation('history');
  const {formatNumber} = useFormatters();
  const colors = useColors();
  const {fontScale} = useScreenLayout();
  return (
    <View style={styles.grid}>
      {IMPORTED_LISTS.map(list => {
        const {icon: Icon, iconColor} = LIST_APPEARANCE[list];
        const name = t(`list.${list}`);
        const count = `${counts[list] > 0 ? '+' : ''}${formatNumber(counts[list])}`;
        return (
          <Card
            key={list}
            accessible
            role="group"
            aria-label={`${name}: ${count}`}
            style={[styles.tile, {minWidth: MIN_TILE_WIDTH * fontScale}]}>
            <View style={styles.countRow}>
              <AppText
                variant="headline"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.count}>
                {count}
              </AppText>
              <Icon size={24} color={colors[iconColor]} />
            </View>
            <AppText variant="caption" color="secondaryText">
              {name}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {flexGrow: 1, flexBasis: '40%', paddingVertical: 12},
  countRow: {flexDirection: 'row', alignItems: 'center'},
  count: {flex: 1},
});
