import {useLocale} from '../contexts/LocaleContext';
import {useSettings} from '../contexts/SettingsContext';
import {parseWallClockTime} from '../domain/time/recordTime';

export function useLastBackupText(): string {
  const {t, formatDateTime} = useLocale();
  const {lastBackupAt} = useSettings().settings;
  return lastBackupAt
    ? t('backup.last', {time: formatDateTime(parseWallClockTime(lastBackupAt))})
    : t('backup.never');
}
