import type {TFunction} from 'i18next';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/base/AppText';
import {useCurrentTimeMs} from '@/hooks/time/useCurrentTime';
import {spacing} from '@/styles/tokens';

const MINUTE_MS = 60_000;
const UPDATE_INTERVAL_MS = 15_000;

function formatTimeLeft(t: TFunction<'rankings'>, minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / 60);
  const days = Math.floor(hourCount / 24);
  const hours = hourCount % 24;
  const minutes = minuteCount % 60;
  if (minuteCount <= 0) {
    return t('ended');
  }
  if (days > 0) {
    return hours > 0
      ? t('endsInDays', {count: days, hours})
      : t('endsInWholeDays', {count: days});
  }
  return hours > 0
    ? t('endsInHours', {hours, minutes})
    : t('endsInMinutes', {minutes});
}

interface TimeLeftProps {
  /** Null for the global ranking. */
  endsAt: string | null;
  /** Must keep its identity between renders. */
  onEnd(): void;
}

export function TimeLeft({endsAt, onEnd}: TimeLeftProps): ReactNode {
  const {t} = useTranslation('rankings');
  const currentTimeMs = useCurrentTimeMs(UPDATE_INTERVAL_MS);
  const minuteCount =
    endsAt === null
      ? null
      : Math.ceil((Date.parse(endsAt) - currentTimeMs) / MINUTE_MS);
  const hasEnded = minuteCount !== null && minuteCount <= 0;

  useEffect(() => {
    if (hasEnded) {
      onEnd();
    }
  }, [hasEnded, onEnd]);

  return (
    <AppText
      variant="caption"
      color="secondaryText"
      align="center"
      style={styles.text}>
      {minuteCount === null ? t('allTime') : formatTimeLeft(t, minuteCount)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {marginTop: 6, marginHorizontal: spacing.gutter},
});
