export type ReminderContent = {
  title: string;
  body: string;
  channelName: string;
};

export interface ReminderScheduler {
  /** May show the system prompt. Resolves once the user has answered. */
  requestPermission(): Promise<void>;
  /** Resolves to whether notifications are allowed. Never prompts. */
  checkPermission(): Promise<boolean>;
  /** Replaces all reminders with one per timestamp; each must be in the future. */
  scheduleReminders(
    timestampsMs: readonly number[],
    content: ReminderContent,
  ): Promise<void>;
  cancelReminders(): Promise<void>;
}
