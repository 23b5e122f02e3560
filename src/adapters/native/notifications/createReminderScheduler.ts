import notifee, {
  AlarmType,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import {Mutex} from 'async-mutex';
import type {Reminder, ReminderScheduler} from '../../ReminderScheduler';
import {createChannels} from './createChannels';
import {toNotifeeNotification} from './toNotifeeNotification';

/** The id is stable, so scheduling a reminder again updates it. */
function toReminderNotification(reminder: Reminder): Notification {
  return toNotifeeNotification({
    ...reminder,
    id: String(reminder.triggerTime.getTime()),
  });
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  const timestamp = reminder.triggerTime.getTime();
  if (timestamp > Date.now()) {
    await notifee.createTriggerNotification(toReminderNotification(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // An inexact alarm needs no special permission, and this kind also fires in Doze mode.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  }
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const newIds = reminders.map(reminder => toReminderNotification(reminder).id);
  const scheduledIds = await notifee.getTriggerNotificationIds();
  // Without ids, this call resolves on Android before it has emptied its table, and can delete newer triggers.
  await notifee.cancelTriggerNotifications(
    scheduledIds.filter(id => !newIds.includes(id)),
  );
  await createChannels();
  await Promise.all(reminders.map(scheduleReminder));
}

export function createReminderScheduler(): ReminderScheduler {
  const mutex = new Mutex();
  return {
    replaceReminders: reminders =>
      mutex.runExclusive(() => replaceReminders(reminders)),
  };
}
