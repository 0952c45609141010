import {useState} from 'react';
import {AppText} from '../../components/AppText';
import {ListRow} from '../../components/controls/ListRow';
import {ReadingLengthPicker} from '../../components/controls/ReadingLengthPicker';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useLocale} from '../../contexts/LocaleContext';
import {useSettings} from '../../contexts/SettingsContext';
import {useLastBackupText} from '../../hooks/useLastBackupText';
import {usePairedStrap} from '../../hooks/useStrap';
import type {TabScreenProps} from '../../navigation/routes';
import {AppearanceSettings} from './AppearanceSettings';
import {DeleteAllDataDialog} from './DeleteAllDataDialog';
import {ReminderSetting} from './ReminderSetting';
import {ToneVolumeSetting} from './ToneVolumeSetting';

export function SettingsScreen({navigation}: TabScreenProps<'Settings'>) {
  const {t} = useLocale();
  const {settings, updateSettings} = useSettings();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const lastBackupText = useLastBackupText();
  const pairedStrap = usePairedStrap();
  const strapName = pairedStrap?.name ?? t('sensor.unnamedStrap');
  return (
    <ScreenLayout title={t('tabs.Settings')}>
      <AppearanceSettings />
      <ToneVolumeSetting />
      <ReminderSetting />
      <ReadingLengthPicker
        label={t('settings.defaultLength')}
        lengthSec={settings.defaultLenSec}
        onChange={defaultLenSec => updateSettings({defaultLenSec})}
      />
      <ListRow
        icon="bluetooth"
        title={t('sensor.title')}
        subtitle={pairedStrap ? strapName : t('settings.noStrap')}
        onPress={() => navigation.navigate('Sensor')}
      />
      <ListRow
        icon="backup-restore"
        title={t('backup.title')}
        subtitle={lastBackupText}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        icon="export-variant"
        title={t('export.title')}
        subtitle={t('settings.exportHint')}
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon="information-outline"
        title={t('about.title')}
        subtitle={t('about.hint')}
        onPress={() => navigation.navigate('About')}
      />
      <ListRow
        icon="trash-can-outline"
        title={t('deleteAll.title')}
        isDestructive
        onPress={() => setIsDeleteDialogOpen(true)}
      />
      <AppText variant="label" color="textSecondary" isCentered>
        {t('settings.backupHint')}
      </AppText>
      {isDeleteDialogOpen && (
        <DeleteAllDataDialog onCancel={() => setIsDeleteDialogOpen(false)} />
      )}
    </ScreenLayout>
  );
}
