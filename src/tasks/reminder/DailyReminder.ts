import {listReminderTimestamps} from '../../domain/settings/reminderTime';
import type {
  ReminderContent,
  ReminderScheduler,
} from '../../services/ReminderScheduler';
import {logError} from '../../utils/logError';
import {ObservableState} from '../../utils/ObservableState';
import {SerialQueue} from '../../utils/SerialQueue';

export type ReminderStatus = 'upToDate' | 'permissionDenied' | 'failed';

/** Schedules single notifications, because a repeating trigger shifts at DST. */
export class DailyReminder extends ObservableState<ReminderStatus> {
  private readonly queue = new SerialQueue();

  constructor(private readonly scheduler: ReminderScheduler) {
    super('upToDate');
  }

  /** Replaces the scheduled notifications; null cancels them. Never prompts. */
  async renewReminders(
    reminderTime: string | null,
    content: ReminderContent,
  ): Promise<void> {
    try {
      this.setState(
        await this.queue.enqueueJob(() =>
          this.replaceReminders(reminderTime, content),
        ),
      );
    } catch (error) {
      logError(error);
      this.setState('failed');
    }
  }

  private async replaceReminders(
    reminderTime: string | null,
    content: ReminderContent,
  ): Promise<ReminderStatus> {
    if (reminderTime === null) {
      await this.scheduler.cancelReminders();
      return 'upToDate';
    }
    if (!(await this.scheduler.checkPermission())) {
      await this.scheduler.cancelReminders();
      return 'permissionDenied';
    }
    await this.scheduler.scheduleReminders(
      listReminderTimestamps(reminderTime, Date.now()),
      content,
    );
    return 'upToDate';
  }
}
