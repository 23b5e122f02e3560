import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {Gradient} from '@/components/base/Gradient';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {createThemedStyles} from '@/styles/theme';
import type {IsoDate} from '@/utils/calendarDates';

/** Also the width of the icons and posters that lead Home's other rows. */
export const TILE_WIDTH = 52;

interface DateTileProps {
  date: IsoDate;
  /** What is abbreviated above the day's number. */
  overline: 'month' | 'weekday';
  isHighlighted: boolean;
}

export function DateTile({
  date,
  overline,
  isHighlighted,
}: DateTileProps): ReactNode {
  const styles = useStyles();
  const {formatDate} = useFormatters();
  const color = isHighlighted ? 'onColor' : 'text';
  return (
    <View
      accessible
      role="img"
      aria-label={formatDate(date, {
        weekday: 'long',
        day: 'numeric',
        month: 'long',
      })}
      style={styles.tile}>
      {isHighlighted && (
        <Gradient direction="diagonal" style={StyleSheet.absoluteFill} />
      )}
      <AppText variant="overline" color={color} allowFontScaling={false}>
        {formatDate(date, {[overline]: 'short'}).replace('.', '')}
      </AppText>
      <AppText
        variant="headline"
        color={color}
        allowFontScaling={false}
        style={styles.day}>
        {formatDate(date, {day: 'numeric'})}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    width: TILE_WIDTH,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.raisedSurface,
    overflow: 'hidden',
  },
  day: {lineHeight: 25},
}));
