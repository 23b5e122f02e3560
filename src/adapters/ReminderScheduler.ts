export interface Reminder {
  type: 'streak' | 'daily';
  heading: string;
  body: string;
  triggerTime: Date;
}

export interface ReminderScheduler {
  /** Schedules these and cancels all others. One whose time has passed is left as it is, scheduled or not. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
}
