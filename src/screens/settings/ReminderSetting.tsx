import {AppText} from '../../components/AppText';
import {DateTimeField} from '../../components/controls/DateTimeField';
import {SwitchRow} from '../../components/controls/SwitchRow';
import {SystemSettingsButton} from '../../components/controls/SystemSettingsButton';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {Card} from '../../components/layout/Card';
import {useLocale} from '../../contexts/LocaleContext';
import {useReminder} from '../../contexts/ReminderContext';
import {useServices} from '../../contexts/ServicesContext';
import {useSettings} from '../../contexts/SettingsContext';
import {
  getReminderDate,
  toReminderTime,
} from '../../domain/settings/reminderTime';
import {useAsyncAction} from '../../hooks/useAsyncAction';

// The date part of the picker value. It has no DST transition.
const PICKER_DATE = '2024-01-15';

export function ReminderSetting() {
  const {t} = useLocale();
  const {reminderScheduler} = useServices();
  const {
    settings: {reminderTime, lastReminderTime},
    updateSettings,
  } = useSettings();
  const {status, renewReminders} = useReminder();

  // The time is stored after a refusal too, so that a later grant takes effect.
  const toggleAction = useAsyncAction(async (isEnabled: boolean) => {
    if (isEnabled) {
      await reminderScheduler.requestPermission();
    }
    const time = reminderTime ?? lastReminderTime;
    updateSettings({
      reminderTime: isEnabled ? time : null,
      lastReminderTime: time,
    });
  });

  return (
    <>
      <Card isCompact>
        <SwitchRow
          label={t('reminder.label')}
          value={reminderTime !== null}
          onChange={toggleAction.runAction}
        />
        {reminderTime !== null && (
          <DateTimeField
            label={t('reminder.time')}
            mode="time"
            value={getReminderDate(reminderTime, PICKER_DATE)}
            onChange={date =>
              updateSettings({reminderTime: toReminderTime(date)})
            }
          />
        )}
      </Card>
      {status === 'permissionDenied' && (
        <Card role="alert">
          <AppText variant="label" color="error">
            {t('reminder.permissionDenied')}
          </AppText>
          <SystemSettingsButton page="notifications" />
        </Card>
      )}
      {(toggleAction.status === 'failed' || status === 'failed') && (
        <ErrorNotice
          message={t('reminder.failed')}
          onRetry={
            toggleAction.status === 'failed'
              ? toggleAction.retryAction
              : renewReminders
          }
        />
      )}
    </>
  );
}
