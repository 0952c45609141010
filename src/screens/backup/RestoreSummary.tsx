import {AppText} from '../../components/AppText';
import {StatusCard} from '../../components/feedback/StatusCard';
import {CenteredContent} from '../../components/layout/CenteredContent';
import {useLocale} from '../../contexts/LocaleContext';
import {joinDetails} from '../../i18n/textFormat';
import type {BackupContent} from '../../tasks/backup/readBackupRecords';
import type {Restore} from './useRestore';

type Props = {status: Restore['state']['status']; content: BackupContent};

/** The numbers of new and of invalid records, before and after they are added. */
export function RestoreSummary({
  status,
  content: {readings, sessions, invalidCount},
}: Props) {
  const {t} = useLocale();
  const isFinished = status === 'added' || status === 'nothingNew';
  return (
    <CenteredContent>
      <StatusCard
        icon={isFinished ? 'check-circle-outline' : 'backup-restore'}
        title={t(`restore.titles.${isFinished ? status : 'ready'}`)}
        message={joinDetails(
          t('trends.readingCount', {count: readings.length}),
          t('export.sessionCount', {count: sessions.length}),
        )}>
        {invalidCount > 0 && (
          <AppText variant="labelBold" isCentered>
            {t('restore.skipped', {count: invalidCount})}
          </AppText>
        )}
      </StatusCard>
    </CenteredContent>
  );
}
