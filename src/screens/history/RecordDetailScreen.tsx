import {CommonActions} from '@react-navigation/native';
import {useState} from 'react';
import {IconButton} from '../../components/controls/IconButton';
import {ConfirmDialog} from '../../components/feedback/ConfirmDialog';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {UnsavedDataDialog} from '../../components/feedback/ExitDialog';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {
  AnnotationErrorNotice,
  useHasAnnotationWriteFailed,
} from '../../components/records/AnnotationError';
import {useAnnotationWriter} from '../../contexts/EditorContext';
import {useLocale} from '../../contexts/LocaleContext';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import type {RecordReference} from '../../domain/records/Annotation';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useExitGuard} from '../../hooks/useExitGuard';
import type {StackScreenProps} from '../../navigation/routes';
import {deleteRecord} from '../../tasks/records/deleteRecord';
import {ReadingDetailView} from './ReadingDetailView';
import {SessionDetailView} from './SessionDetailView';

function RecordDetail(record: RecordReference) {
  const {t} = useLocale();
  const store = useRecordStore();
  const annotationWriter = useAnnotationWriter();
  const hasWriteFailed = useHasAnnotationWriteFailed();
  const {recordType, recordId} = record;
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  const deleteAction = useAsyncAction(async () => {
    setIsConfirmationOpen(false);
    await deleteRecord(store, record);
    annotationWriter.clearEdits();
    guard.exitScreen(CommonActions.goBack());
  });
  const idlePolicy = hasWriteFailed ? 'confirm' : 'allow';
  const guard = useExitGuard(
    deleteAction.status === 'pending' ? 'ignore' : idlePolicy,
  );

  return (
    <ScreenLayout
      title={t(`history.${recordType}.title`)}
      backButton="back"
      headerRight={
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={t(`history.${recordType}.delete`)}
          isDisabled={deleteAction.status === 'pending'}
          onPress={() => setIsConfirmationOpen(true)}
        />
      }
      footer={
        deleteAction.status === 'failed' ? (
          <ErrorNotice
            message={t('errors.deleteFailed')}
            onRetry={deleteAction.retryAction}
          />
        ) : (
          hasWriteFailed && <AnnotationErrorNotice />
        )
      }>
      {recordType === 'reading' ? (
        <ReadingDetailView readingId={recordId} />
      ) : (
        <SessionDetailView sessionId={recordId} />
      )}
      {isConfirmationOpen && (
        <ConfirmDialog
          title={t(`history.${recordType}.deleteTitle`)}
          message={t(`history.${recordType}.deleteMessage`)}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={deleteAction.runAction}
          onCancel={() => setIsConfirmationOpen(false)}
        />
      )}
      <UnsavedDataDialog guard={guard} onExit={annotationWriter.clearEdits} />
    </ScreenLayout>
  );
}

export function RecordDetailScreen({
  route: {params},
}: StackScreenProps<'RecordDetail'>) {
  // A second `navigate` call replaces `params` without remounting the screen.
  return <RecordDetail key={params.recordId} {...params} />;
}
