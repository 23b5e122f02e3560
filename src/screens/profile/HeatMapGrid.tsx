import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import type {HeatMap} from '@/services/api/generated/api';
import {applyOpacity} from '@/styles/colorUtils';
import {useColors} from '@/styles/theme';
import {spacing, type Colors} from '@/styles/tokens';
import {addDays, type IsoDate} from '@/utils/calendarDates';
import {splitIntoRows} from '@/utils/splitIntoRows';

const DAYS_PER_WEEK = 7;
const CONTENT_WIDTH_PER_WEEK = 19.5;
/** For one and two matches; more are opaque. */
const CELL_OPACITIES = [0.5, 0.78];

function getCellColor(matchCount: number, colors: Colors): string {
  return matchCount === 0
    ? colors.raisedSurface
    : applyOpacity(colors.violet, CELL_OPACITIES[matchCount - 1] ?? 1);
}

function isFirstWeekOfMonth(monday: IsoDate): boolean {
  return new Date(monday).getUTCDate() <= DAYS_PER_WEEK;
}

/** One column per week, for as many of the latest weeks as fit. */
export function HeatMapGrid({heatMap}: {heatMap: HeatMap}): ReactNode {
  const {t} = useTranslation('profile');
  const colors = useColors();
  const {formatDate} = useFormatters();
  const {contentWidth} = useScreenLayout();
  const weeks = splitIntoRows(heatMap.matchCounts, DAYS_PER_WEEK)
    .map((matchCounts, weekIndex) => ({
      matchCounts,
      monday: addDays(heatMap.startDate, weekIndex * DAYS_PER_WEEK),
    }))
    .slice(-Math.floor(contentWidth / CONTENT_WIDTH_PER_WEEK));
  const playedDayCount = weeks
    .flatMap(week => week.matchCounts)
    .filter(matchCount => matchCount > 0).length;
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {t('heatMap.heading')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('heatMap.summary', {
            count: playedDayCount,
            weekCount: weeks.length,
          })}
        </AppText>
      </View>
      <View aria-hidden style={styles.grid}>
        {weeks.map(({monday, matchCounts}) => (
          <View key={monday} style={styles.week}>
            {isFirstWeekOfMonth(monday) && (
              <AppText
                variant="label"
                color="secondaryText"
                allowFontScaling={false}
                style={styles.month}>
                {formatDate(monday, {month: 'short'})}
              </AppText>
            )}
            {matchCounts.map((matchCount, dayIndex) => (
              <View
                key={dayIndex}
                style={[
                  styles.cell,
                  {backgroundColor: getCellColor(matchCount, colors)},
                ]}
              />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  grid: {flexDirection: 'row', gap: 3, marginTop: 6},
  week: {flex: 1, gap: 3, paddingTop: 19},
  month: {position: 'absolute', top: 0, width: 40},
  cell: {width: '100%', aspectRatio: 1, borderRadius: 4},
});
