import {useState} from 'react';
import {IconButton} from '../../components/controls/IconButton';
import {ConfirmDialog} from '../../components/feedback/ConfirmDialog';
import {ErrorNotice} from '../../components/feedback/ErrorNotice';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {SessionReport} from '../../components/records/SessionReport';
import {useLocale} from '../../contexts/LocaleContext';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {StackScreenProps} from '../../navigation/routes';
import {deleteRecord} from '../../tasks/records/deleteRecord';
import {ReadingDetail} from './ReadingDetail';

export function RecordDetailScreen({
  navigation,
  route,
}: StackScreenProps<'RecordDetail'>) {
  const {t} = useLocale();
  const store = useRecordStore();
  const {recordType, recordId} = route.params;
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const deleteAction = useAsyncAction(async () => {
    setIsConfirmationOpen(false);
    await deleteRecord(store, route.params);
    navigation.goBack();
  });

  return (
    <ScreenLayout
      title={t(`history.${recordType}.title`)}
      backButton="back"
      headerRight={
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={t(`history.${recordType}.delete`)}
          onPress={() => setIsConfirmationOpen(true)}
        />
      }
      footer={
        deleteAction.status === 'failed' && (
          <ErrorNotice
            message={t('errors.deleteFailed')}
            onRetry={deleteAction.retryAction}
          />
        )
      }>
      {recordType === 'reading' ? (
        <ReadingDetail readingId={recordId} />
      ) : (
        <SessionReport sessionId={recordId} />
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
    </ScreenLayout>
  );
}
