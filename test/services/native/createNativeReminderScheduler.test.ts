import notifee from '@notifee/react-native';
import {createNativeReminderScheduler} from '../../../src/services/native/createNativeReminderScheduler';

// The enums are the library's own.
jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  onBackgroundEvent: jest.fn(),
  requestPermission: jest.fn(),
  getNotificationSettings: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getTriggerNotificationIds: async () => ['reminder-500', 'reminder-1000'],
  cancelTriggerNotifications: jest.fn(),
  cancelDisplayedNotifications: jest.fn(),
}));

const CONTENT = {title: 'Title', body: 'Body', channelName: 'Channel'};

let scheduler;
beforeEach(() => {
  scheduler = createNativeReminderScheduler();
});

it('registers a background handler on construction', () => {
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

it('requests permission without badges', async () => {
  await scheduler.requestPermission();

  expect(notifee.requestPermission).toHaveBeenCalledWith({badge: false});
});

it.each([
  ['not determined', -1, false],
  ['denied', 0, false],
  ['authorized', 1, true],
])('checks the status "%s"', async (_, authorizationStatus, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});

  expect(await scheduler.checkPermission()).toBe(expected);
});

it('creates the channel with its localized name', async () => {
  await scheduler.scheduleReminders([1000], CONTENT);

  expect(notifee.createChannel).toHaveBeenCalledWith({
    id: 'daily-reminder',
    name: 'Channel',
    sound: 'default',
  });
});

it('schedules one inexact, non-repeating alarm per timestamp', async () => {
  await scheduler.scheduleReminders([1000, 2000], CONTENT);

  expect(
    notifee.createTriggerNotification.mock.calls.map(([, trigger]) => trigger),
  ).toEqual([
    {type: 0, timestamp: 1000, alarmManager: {type: 1}},
    {type: 0, timestamp: 2000, alarmManager: {type: 1}},
  ]);
});

it('passes the channel, icon and press action', async () => {
  await scheduler.scheduleReminders([1000], CONTENT);

  expect(notifee.createTriggerNotification.mock.lastCall[0].android).toEqual({
    channelId: 'daily-reminder',
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
  });
});

it('cancels only the obsolete IDs on renewal', async () => {
  await scheduler.scheduleReminders([1000, 2000], CONTENT);

  expect(notifee.cancelTriggerNotifications.mock.calls).toEqual([
    [['reminder-500']],
  ]);
});

it('overwrites the text of a retained reminder', async () => {
  await scheduler.scheduleReminders([1000], CONTENT);

  expect(notifee.createTriggerNotification.mock.lastCall[0]).toMatchObject({
    id: 'reminder-1000',
    title: 'Title',
    body: 'Body',
  });
});

it('cancels every pending reminder by ID', async () => {
  await scheduler.cancelReminders();

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith([
    'reminder-500',
    'reminder-1000',
  ]);
});

it('dismisses displayed reminders', async () => {
  await scheduler.cancelReminders();

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith();
});
