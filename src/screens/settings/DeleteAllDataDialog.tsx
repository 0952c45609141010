import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {TextField} from '../../components/controls/TextField';
import {ConfirmDialog} from '../../components/feedback/ConfirmDialog';
import {useAnnotationWriter} from '../../contexts/EditorContext';
import {useLocale} from '../../contexts/LocaleContext';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import {useServices} from '../../contexts/ServicesContext';
import {useSettingsStore} from '../../contexts/SettingsContext';
import {useStrapConnection} from '../../contexts/StrapContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {
  deleteAllData,
  type DeletionStep,
} from '../../tasks/records/deleteAllData';

export function DeleteAllDataDialog({onCancel}: {onCancel: () => void}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const services = useServices();
  const recordStore = useRecordStore();
  const settingsStore = useSettingsStore();
  const strapConnection = useStrapConnection();
  const annotationWriter = useAnnotationWriter();
  const [typedText, setTypedText] = useState('');
  const [failedSteps, setFailedSteps] = useState<DeletionStep[]>([]);

  const deleteAction = useAsyncAction(async () => {
    const steps = await deleteAllData({
      services,
      recordStore,
      settingsStore,
      strapConnection,
      annotationWriter,
    });
    if (steps.length > 0) {
      setFailedSteps(steps);
    } else {
      navigation.reset({routes: [{name: 'Tabs'}]});
    }
  });
  const dialogProps = {
    title: t('deleteAll.title'),
    isDestructive: true,
    isBusy: deleteAction.status === 'pending',
    onConfirm: deleteAction.runAction,
    onCancel,
  };

  if (failedSteps.length > 0) {
    const items = failedSteps
      .map(step => t(`deleteAll.steps.${step}`))
      .join('; ');
    return (
      <ConfirmDialog
        {...dialogProps}
        message={t('deleteAll.failed', {items})}
        confirmLabel={t('common.retry')}
        cancelLabel={t('common.close')}
      />
    );
  }

  const confirmationText = t('deleteAll.word');
  const prompt = t('deleteAll.prompt', {word: confirmationText});

  return (
    <ConfirmDialog
      {...dialogProps}
      message={t('deleteAll.message')}
      confirmLabel={t('deleteAll.confirm')}
      isConfirmDisabled={
        typedText.trim().normalize().toUpperCase() !== confirmationText
      }>
      <AppText variant="labelBold">{prompt}</AppText>
      <TextField
        label={prompt}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}
