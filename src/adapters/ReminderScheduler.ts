export interface Reminder {
  type: 'streak' | 'daily';
  heading: string;
  body: string;
  triggerTime: Date;
}

export interface ReminderScheduler {
  /** Cancels every scheduled reminder and schedules these instead. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
}
