import {type PropsWithChildren, useCallback, useEffect, useState} from 'react';
import {useAppStateChange} from '../hooks/useAppStateChange';
import {useObservableState} from '../hooks/useObservableState';
import {
  DailyReminder,
  type ReminderStatus,
} from '../tasks/reminder/DailyReminder';
import {createRequiredContext} from './createRequiredContext';
import {useLocale} from './LocaleContext';
import {useServices} from './ServicesContext';
import {useSettings} from './SettingsContext';

const [Provider, useReminder] = createRequiredContext<{
  status: ReminderStatus;
  renewReminders: () => void;
}>('ReminderProvider', 'useReminder');

export {useReminder};

/** Renews the reminders at launch, on foreground, and when their time or language changes. */
export function ReminderProvider({children}: PropsWithChildren) {
  const {t} = useLocale();
  const {reminderScheduler} = useServices();
  const {reminderTime} = useSettings().settings;
  const [reminder] = useState(() => new DailyReminder(reminderScheduler));
  const status = useObservableState(reminder);

  const renewReminders = useCallback(() => {
    reminder.renewReminders(reminderTime, {
      title: t('reminder.title'),
      body: t('reminder.body'),
      channelName: t('reminder.label'),
    });
  }, [reminder, reminderTime, t]);
  useEffect(renewReminders, [renewReminders]);
  useAppStateChange({onForeground: renewReminders});

  return <Provider value={{status, renewReminders}}>{children}</Provider>;
}
