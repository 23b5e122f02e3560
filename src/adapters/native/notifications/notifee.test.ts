import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createNotification} from '@dev/fake-api/factories/homeFactories';
import {createNotificationCenter} from './createNotificationCenter';
import {createReminderScheduler} from './createReminderScheduler';
import {toNotifeeNotification} from './toNotifeeNotification';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const DENIED = {authorizationStatus: AuthorizationStatus.DENIED};

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('displaying', () => {
  const displayNotification = overrides =>
    createNotificationCenter().displayNotification(
      createNotification(overrides),
    );

  it('creates a localized channel for each type', async () => {
    await displayNotification();

    expect(
      notifee.createChannels.mock.lastCall[0].map(({id, name}) => [id, name]),
    ).toEqual([
      ['availability', 'Chegou ao streaming'],
      ['release', 'Estreias'],
      ['streak', 'Sequência em risco'],
      ['daily', 'Quiz do dia'],
      ['trophy', 'Troféus'],
    ]);
  });

  it("uses the type's channel and thread", async () => {
    await displayNotification({type: 'release'});

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      android: {channelId: 'release'},
      ios: {threadId: 'release'},
    });
  });

  it("keeps markup in a title's name as text", async () => {
    await displayNotification({heading: '<b> & Cia'});

    expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
      Platform.select({android: '&lt;b> &amp; Cia', ios: '<b> & Cia'}),
    );
  });

  it('drops a message that the system does not allow', async () => {
    notifee.getNotificationSettings.mockResolvedValueOnce(DENIED);

    await displayNotification();

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it('reports a denied permission request', async () => {
    notifee.requestPermission.mockResolvedValueOnce(DENIED);

    expect(await createNotificationCenter().requestPermission()).toBe(false);
  });
});

describe('pressing', () => {
  const notification = toNotifeeNotification(createNotification());
  const emitEvent = (subscribe, type = EventType.PRESS) =>
    subscribe.mock.lastCall[0]({type, detail: {notification}});

  function subscribeToPresses(center = createNotificationCenter()) {
    const paths = [];
    center.onNotificationPress(path => paths.push(path));
    return paths;
  }

  it('reports the title of a press in the foreground', async () => {
    const paths = subscribeToPresses();

    await emitEvent(notifee.onForegroundEvent);

    expect(paths).toEqual(['title/movie:603']);
  });

  it('holds a background press until the navigator subscribes', async () => {
    const center = createNotificationCenter();

    await emitEvent(notifee.onBackgroundEvent);

    expect(subscribeToPresses(center)).toEqual(['title/movie:603']);
  });

  it('reports a launching press once, although its event also arrives', async () => {
    notifee.getInitialNotification.mockResolvedValue({notification});
    const paths = subscribeToPresses();
    await waitFor(() => expect(paths).toHaveLength(1));

    await emitEvent(notifee.onForegroundEvent);

    expect(paths).toEqual(['title/movie:603']);
  });

  it('does not repeat a press after a restart', async () => {
    subscribeToPresses();
    await emitEvent(notifee.onBackgroundEvent);
    const pathsAfterRestart = subscribeToPresses();

    await emitEvent(notifee.onBackgroundEvent);

    expect(pathsAfterRestart).toEqual([]);
  });

  it('ignores a dismissal', async () => {
    const paths = subscribeToPresses();

    await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

    expect(paths).toEqual([]);
  });
});

describe('scheduling', () => {
  const HOUR_MS = 60 * 60 * 1000;
  const scheduleStreakAlert = timeMs =>
    createReminderScheduler().replaceReminders([
      {
        type: 'streak',
        heading: 'Em risco',
        body: 'Jogue hoje.',
        triggerTime: new Date(timeMs),
      },
    ]);

  it('uses an inexact alarm', async () => {
    const timestamp = Date.now() + HOUR_MS;

    await scheduleStreakAlert(timestamp);

    expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp,
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  });

  it('cancels only the reminders that are no longer planned', async () => {
    const timeMs = Date.now() + HOUR_MS;
    notifee.getTriggerNotificationIds.mockResolvedValueOnce([
      `streak-${timeMs}`,
      'daily-1',
    ]);

    await scheduleStreakAlert(timeMs);

    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith([
      'daily-1',
    ]);
  });

  it('creates no trigger for a time that has passed', async () => {
    await scheduleStreakAlert(Date.now() - HOUR_MS);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});
