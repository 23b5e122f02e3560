import type {Reminder, ReminderScheduler} from '@/adapters/ReminderScheduler';

export interface FakeReminderScheduler extends ReminderScheduler {
  scheduledReminders: Reminder[];
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const scheduler: FakeReminderScheduler = {
    scheduledReminders: [],
    replaceReminders: async reminders => {
      scheduler.scheduledReminders = reminders;
    },
  };
  return scheduler;
}
