import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {TextField} from '../../components/controls/TextField';
import {ConfirmDialog} from '../../components/feedback/ConfirmDialog';
import {useLocale} from '../../contexts/LocaleContext';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import {useServices} from '../../contexts/ServicesContext';
import {useSettingsStore} from '../../contexts/SettingsContext';
import {useStrapConnection} from '../../contexts/StrapContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {deleteAllData} from '../../tasks/records/deleteAllData';

export function DeleteAllDataDialog({onCancel}: {onCancel: () => void}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const services = useServices();
  const recordStore = useRecordStore();
  const settingsStore = useSettingsStore();
  const strapConnection = useStrapConnection();
  const [typedText, setTypedText] = useState('');

  const deleteAction = useAsyncAction(async () => {
    await deleteAllData({
      services,
      recordStore,
      settingsStore,
      strapConnection,
    });
    navigation.reset({routes: [{name: 'Tabs'}]});
  });
  const hasFailed = deleteAction.status === 'failed';
  const word = t('deleteAll.word');
  const prompt = t('deleteAll.prompt', {word});

  return (
    <ConfirmDialog
      title={t('deleteAll.title')}
      message={t('deleteAll.message')}
      confirmLabel={t(hasFailed ? 'common.retry' : 'deleteAll.confirm')}
      isDestructive
      isConfirmDisabled={typedText.trim().normalize().toUpperCase() !== word}
      isBusy={deleteAction.status === 'pending'}
      onConfirm={deleteAction.runAction}
      onCancel={onCancel}>
      <AppText variant="labelBold">{prompt}</AppText>
      <TextField
        label={prompt}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {hasFailed && (
        <AppText role="alert" variant="label" color="error">
          {t('errors.deleteFailed')}
        </AppText>
      )}
    </ConfirmDialog>
  );
}
