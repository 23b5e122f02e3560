import type {Reminder} from '@/adapters/ReminderScheduler';
import {i18n} from '@/i18n/i18n';
import type {
  DailyQuiz,
  Locale,
  NotificationPrefs,
  Progress,
} from '@/services/api/generated/api';
import {addDays, toDeviceDate, type IsoDate} from '@/utils/calendarDates';

const STREAK_ALERT_HOUR = 20;
const DAILY_REMINDER_HOUR = 10;
/** The app may not run for days, so reminders are scheduled ahead. iOS keeps at most 64. */
const DAILY_REMINDER_DAY_COUNT = 14;
/** Android can deliver an inexact alarm this late, so a new plan must not cancel it sooner. */
const MAX_DELIVERY_DELAY_MS = 60 * 60 * 1000;

interface ReminderInput {
  prefs: Pick<NotificationPrefs, 'streak' | 'daily'>;
  locale: Locale;
  progress?: Progress;
  dailyQuiz?: DailyQuiz;
}

function toDeviceTime(date: IsoDate, hour: number): Date {
  const utcDate = new Date(date);
  return new Date(
    utcDate.getUTCFullYear(),
    utcDate.getUTCMonth(),
    utcDate.getUTCDate(),
    hour,
  );
}

/** A streak is at risk on one day only: the day after its last credited date. */
function planStreakAlert({progress, locale}: ReminderInput): Reminder[] {
  if (!progress?.lastStreakDate || progress.streakDays === 0) {
    return [];
  }
  const t = i18n.getFixedT(locale, 'settings');
  return [
    {
      type: 'streak',
      heading: t('reminder.streakHeading', {count: progress.streakDays}),
      body: t('reminder.streakBody'),
      triggerTime: toDeviceTime(
        addDays(progress.lastStreakDate, 1),
        STREAK_ALERT_HOUR,
      ),
    },
  ];
}

function planDailyReminders(
  {dailyQuiz, locale}: ReminderInput,
  today: IsoDate,
): Reminder[] {
  const t = i18n.getFixedT(locale, 'settings');
  // The quiz changes at midnight in Brazil, whatever the device's time zone.
  const playedUntilMs =
    dailyQuiz && dailyQuiz.state !== 'unplayed'
      ? Date.parse(dailyQuiz.endsAt)
      : 0;
  return Array.from({length: DAILY_REMINDER_DAY_COUNT}, (_, dayOffset) =>
    toDeviceTime(addDays(today, dayOffset), DAILY_REMINDER_HOUR),
  )
    .filter(triggerTime => triggerTime.getTime() >= playedUntilMs)
    .map(triggerTime => ({
      type: 'daily',
      heading: t('reminder.dailyHeading'),
      body: t('reminder.dailyBody'),
      triggerTime,
    }));
}

/** Returns the reminders that are due if the user plays nothing after `now`. */
export function planReminders(input: ReminderInput, now: Date): Reminder[] {
  return [
    ...planStreakAlert(input),
    ...planDailyReminders(input, toDeviceDate(now)),
  ].filter(
    ({type, triggerTime}) =>
      input.prefs[type] &&
      triggerTime.getTime() + MAX_DELIVERY_DELAY_MS > now.getTime(),
  );
}
