import {AppText} from '../../components/AppText';
import {ContextLine} from '../../components/ContextLine';
import {Button} from '../../components/controls/Button';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {Card} from '../../components/layout/Card';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useLocale} from '../../contexts/LocaleContext';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import {useServices} from '../../contexts/ServicesContext';
import {useSettingsStore} from '../../contexts/SettingsContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useExitGuard} from '../../hooks/useExitGuard';
import {useLastBackupText} from '../../hooks/useLastBackupText';
import {shareBackup} from '../../tasks/backup/shareBackup';
import {RestoreFooter} from './RestoreFooter';
import {RestoreSummary} from './RestoreSummary';
import {useRestore} from './useRestore';

export function BackupScreen() {
  const {t} = useLocale();
  const services = useServices();
  const store = useRecordStore();
  const settingsStore = useSettingsStore();
  const lastBackupText = useLastBackupText();
  const restore = useRestore();
  const {state} = restore;
  const backupAction = useAsyncAction(() => {
    restore.resetRestore();
    return shareBackup(services, store, settingsStore);
  });
  const isBusy =
    backupAction.status === 'pending' ||
    state.status === 'picking' ||
    state.status === 'reading';
  useExitGuard(state.status === 'adding' ? 'ignore' : 'allow');

  return (
    <ScreenLayout
      title={t('backup.title')}
      backButton="back"
      footer={
        state.status === 'idle' ? (
          backupAction.status === 'failed' && (
            <ErrorNotice
              message={t('backup.failed')}
              onRetry={backupAction.retryAction}
            />
          )
        ) : (
          <RestoreFooter {...restore} />
        )
      }>
      {'content' in state ? (
        <RestoreSummary {...state} />
      ) : (
        <>
          <Card title={t('backup.heading')}>
            <AppText variant="label" color="textSecondary">
              {t('backup.contents')}
            </AppText>
            <ContextLine
              icon="lock-open-variant-outline"
              text={t('backup.notEncrypted')}
            />
            <ContextLine icon="history" text={lastBackupText} />
            <Button
              label={t('backup.action')}
              icon="export-variant"
              isBusy={backupAction.status === 'pending'}
              isDisabled={isBusy}
              onPress={backupAction.runAction}
            />
          </Card>
          <Card title={t('restore.heading')}>
            <AppText variant="label" color="textSecondary">
              {t('restore.hint')}
            </AppText>
            <Button
              label={t('restore.action')}
              icon="backup-restore"
              variant="secondary"
              isDisabled={isBusy}
              onPress={restore.pickBackup}
            />
          </Card>
        </>
      )}
    </ScreenLayout>
  );
}
