import {ProgressBar} from '../../components/charts/ProgressBar';
import {Button} from '../../components/controls/Button';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {ProgressNotice} from '../../components/feedback/ProgressNotice';
import {useLocale} from '../../contexts/LocaleContext';
import type {Restore} from './useRestore';

/** The progress, error or next action of a restore. */
export function RestoreFooter({
  state,
  pickBackup,
  addRecords,
  resetRestore,
}: Restore) {
  const {t} = useLocale();
  const describeFailure = (cause: string) =>
    `${cause} ${t('restore.unchanged')}`;
  switch (state.status) {
    case 'idle':
    case 'picking':
      return null;
    case 'reading':
      return (
        <>
          <ProgressNotice message={t('restore.reading')} />
          <ProgressBar label={t('restore.reading')} fraction={state.fraction} />
        </>
      );
    case 'rejected':
      return (
        <ErrorNotice
          message={describeFailure(t(`restore.rejections.${state.reason}`))}
          retryLabel={t('restore.chooseAnother')}
          onRetry={pickBackup}
        />
      );
    case 'readFailed':
      return (
        <ErrorNotice
          message={describeFailure(t('restore.readFailed'))}
          onRetry={pickBackup}
        />
      );
    case 'ready':
      return (
        <>
          <Button
            label={t('restore.confirm')}
            onPress={() => addRecords(state.content)}
          />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={resetRestore}
          />
        </>
      );
    case 'adding':
      return <ProgressNotice message={t('restore.adding')} />;
    case 'addFailed':
      return (
        <ErrorNotice
          message={describeFailure(t('errors.saveFailed'))}
          onRetry={() => addRecords(state.content)}
        />
      );
    case 'nothingNew':
    case 'added':
      return <Button label={t('common.done')} onPress={resetRestore} />;
  }
}
