import {CalendarIcon} from '@solar-icons/react-native/linear/calendar';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {useFormatters} from '@/hooks/formatting/useFormatters';
import {useDeviceDate} from '@/hooks/time/useCurrentTime';
import {createThemedStyles, useColors} from '@/styles/theme';
import {radii, spacing} from '@/styles/tokens';
import type {IsoDate} from '@/utils/calendarDates';

/** Renders nothing for a past or unknown `date`. */
export function UpcomingRelease({date}: {date: IsoDate | null}): ReactNode {
  const {t} = useTranslation('title');
  const styles = useStyles();
  const colors = useColors();
  const {formatDate} = useFormatters();
  const today = useDeviceDate();
  if (date === null || date < today) {
    return null;
  }
  return (
    <View style={styles.pill}>
      <CalendarIcon size={18} color={colors.warning} />
      <AppText variant="captionStrong" color="warning" style={styles.text}>
        {date === today
          ? t('release.today')
          : t('release.upcoming', {
              date: formatDate(date, {dateStyle: 'long'}),
            })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: 10,
    borderRadius: radii.card,
    backgroundColor: colors.raisedSurface,
  },
  text: {flexShrink: 1},
}));
