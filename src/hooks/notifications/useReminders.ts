import {useEffect} from 'react';
import {useAdapters} from '@/adapters/AdaptersContext';
import {planReminders} from '@/services/reminders/planReminders';
import {useLocale, useUser} from '../account/useAccount';
import {useLocalProgress} from '../progress/useLocalProgress';
import {usePlayHub} from '../quiz/usePlayHub';

/** Keeps the scheduled reminders in step with the user's toggles and matches, unsent ones included. */
export function useReminders(): void {
  const {reminderScheduler} = useAdapters();
  const locale = useLocale();
  const {streak = false, daily = false} = useUser()?.notificationPrefs ?? {};
  const {data: playHub, isLoading} = usePlayHub(streak || daily);
  const progress = useLocalProgress(playHub?.progress);
  const dailyQuiz = playHub?.dailyQuiz;

  useEffect(() => {
    if (!isLoading) {
      void reminderScheduler.replaceReminders(
        planReminders(
          {prefs: {streak, daily}, locale, progress, dailyQuiz},
          new Date(),
        ),
      );
    }
  }, [
    reminderScheduler,
    isLoading,
    streak,
    daily,
    locale,
    progress,
    dailyQuiz,
  ]);
}
