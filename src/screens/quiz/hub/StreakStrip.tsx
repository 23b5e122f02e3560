import {FireIcon} from '@solar-icons/react-native/bold/fire';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useScreenLayout} from '@/hooks/layout/useScreenLayout';
import {applyOpacity} from '@/styles/colorUtils';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import {addDays, type IsoDate} from '@/utils/calendarDates';

const DAY_COUNT = 7;

interface StreakStripProps {
  endDate: IsoDate;
  streakDates: IsoDate[];
}

export function StreakStrip({
  endDate,
  streakDates,
}: StreakStripProps): ReactNode {
  const {t} = useTranslation('quiz');
  const styles = useStyles();
  const colors = useColors();
  const {isTablet} = useScreenLayout();
  const {formatDate} = useFormatters();
  const dates = Array.from({length: DAY_COUNT}, (_, index) =>
    addDays(endDate, index + 1 - DAY_COUNT),
  );
  const playedDates = dates.filter(date => streakDates.includes(date));

  return (
    <View
      accessible
      role="img"
      aria-label={t('streak.recentDays', {
        playedCount: playedDates.length,
        dayCount: DAY_COUNT,
      })}
      style={[styles.strip, isTablet && styles.tabletStrip]}>
      {dates.map(date => (
        <View key={date} style={styles.day}>
          {playedDates.includes(date) ? (
            <View style={[styles.circle, styles.played]}>
              <FireIcon size={isTablet ? 22 : 16} color={colors.gold} />
            </View>
          ) : (
            <View
              style={[
                styles.circle,
                date === endDate ? styles.open : styles.missed,
              ]}
            />
          )}
          <AppText
            variant="label"
            color="onColor"
            align="center"
            maxFontSizeMultiplier={1.3}>
            {formatDate(date, {weekday: 'narrow'})}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {flex: 1, minWidth: 140, maxWidth: 200, flexDirection: 'row', gap: 3},
  tabletStrip: {maxWidth: 300, gap: spacing.sm},
  day: {flex: 1, gap: 1},
  circle: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  played: {backgroundColor: applyOpacity(colors.onColor, 0.22)},
  missed: {backgroundColor: applyOpacity(colors.onWhite, 0.2)},
  open: {borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.onColor},
}));
