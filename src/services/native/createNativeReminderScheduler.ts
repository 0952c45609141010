import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import type {ReminderScheduler} from '../ReminderScheduler';

const CHANNEL_ID = 'daily-reminder';

function getReminderId(timestampMs: number): string {
  return `reminder-${timestampMs}`;
}

// On Android, notifee resolves a cancellation before it deletes the rows, and can
// thus delete a reminder scheduled afterwards. So only obsolete IDs are cancelled.
async function cancelRemindersExcept(
  retainedIds: readonly string[],
): Promise<void> {
  const scheduledIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(
    scheduledIds.filter(id => !retainedIds.includes(id)),
  );
  await notifee.cancelDisplayedNotifications();
}

/** Must be called at startup: notifee requires its background handler then. */
export function createNativeReminderScheduler(): ReminderScheduler {
  // A tap opens the app through `pressAction`, so no event needs handling.
  notifee.onBackgroundEvent(async () => {});

  return {
    async requestPermission() {
      await notifee.requestPermission({badge: false});
    },

    async checkPermission() {
      const {authorizationStatus} = await notifee.getNotificationSettings();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    async scheduleReminders(timestampsMs, {title, body, channelName}) {
      await cancelRemindersExcept(timestampsMs.map(getReminderId));
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        sound: 'default',
      });
      // A retained ID is overwritten, so that its text follows the language.
      for (const timestamp of timestampsMs) {
        await notifee.createTriggerNotification(
          {
            id: getReminderId(timestamp),
            title,
            body,
            android: {
              channelId: CHANNEL_ID,
              smallIcon: 'ic_notification',
              pressAction: {id: 'default'},
            },
            ios: {sound: 'default'},
          },
          // An inexact alarm needs no `SCHEDULE_EXACT_ALARM` permission.
          {
            type: TriggerType.TIMESTAMP,
            timestamp,
            alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
          },
        );
      }
    },

    cancelReminders() {
      return cancelRemindersExcept([]);
    },
  };
}
