import {CommonActions} from '@react-navigation/native';
import {type PropsWithChildren, type ReactNode, useState} from 'react';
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
import {
  type AsyncActionState,
  useAsyncAction,
} from '../../hooks/useAsyncAction';
import {useExitGuard} from '../../hooks/useExitGuard';
import {deleteRecord} from '../../tasks/records/deleteRecord';

type Props = PropsWithChildren<{
  record: RecordReference;
  deleteMessage: string;
  headerRight?: ReactNode;
  /** A write of the record's own view, whose failure the footer reports. */
  writeAction: AsyncActionState;
}>;

/** The header, deletion, write errors and exit guard of a record's detail. */
export function RecordDetailLayout({
  record,
  deleteMessage,
  headerRight,
  writeAction,
  children,
}: Props) {
  const {t} = useLocale();
  const store = useRecordStore();
  const annotationWriter = useAnnotationWriter();
  const hasWriteFailed = useHasAnnotationWriteFailed();
  const {recordType} = record;
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  const deleteAction = useAsyncAction(async () => {
    setIsConfirmationOpen(false);
    await deleteRecord(store, record);
    annotationWriter.clearEdits();
    guard.exitScreen(CommonActions.goBack());
  });
  const isBusy =
    deleteAction.status === 'pending' || writeAction.status === 'pending';
  const idlePolicy = hasWriteFailed ? 'confirm' : 'allow';
  const guard = useExitGuard(isBusy ? 'ignore' : idlePolicy);

  function renderError() {
    if (deleteAction.status === 'failed') {
      return (
        <ErrorNotice
          message={t('errors.deleteFailed')}
          onRetry={deleteAction.retryAction}
        />
      );
    }
    if (writeAction.status === 'failed') {
      return (
        <ErrorNotice
          message={t('errors.saveFailed')}
          onRetry={writeAction.retryAction}
        />
      );
    }
    return hasWriteFailed && <AnnotationErrorNotice />;
  }

  return (
    <ScreenLayout
      title={t(`history.${recordType}.title`)}
      backButton="back"
      headerRight={
        <>
          {headerRight}
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t(`history.${recordType}.delete`)}
            isDisabled={isBusy}
            onPress={() => setIsConfirmationOpen(true)}
          />
        </>
      }
      footer={renderError()}>
      {children}
      {isConfirmationOpen && (
        <ConfirmDialog
          title={t(`history.${recordType}.deleteTitle`)}
          message={deleteMessage}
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
