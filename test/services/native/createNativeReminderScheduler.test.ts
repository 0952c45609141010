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
  cancelAllNotifications: jest.fn(),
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

it('cancels pending and displayed notifications', async () => {
  await scheduler.cancelReminders();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});
