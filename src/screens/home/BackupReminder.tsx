import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/controls/IconButton';
import {LinkButton} from '../../components/controls/LinkButton';
import {Card} from '../../components/layout/Card';
import {useLocale} from '../../contexts/LocaleContext';
import {useSettings} from '../../contexts/SettingsContext';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {loadBackupReminder} from '../../tasks/queries/loadBackupReminder';

export function BackupReminder() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {
    settings: {backupCursor},
    updateSettings,
  } = useSettings();
  const query = useRecordQuery(
    useCallback(
      store => loadBackupReminder(store, backupCursor),
      [backupCursor],
    ),
  );
  const currentCursor = query.status === 'loaded' && query.data;
  return (
    currentCursor && (
      <Card isTinted style={styles.row}>
        <View style={styles.link}>
          <LinkButton
            icon="backup-restore"
            label={t('backup.reminder')}
            onPress={() => navigation.navigate('Backup')}
          />
        </View>
        <IconButton
          icon="close"
          label={t('backup.dismiss')}
          onPress={() => updateSettings({backupCursor: currentCursor})}
        />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: 0,
  },
  link: {flex: 1, alignItems: 'flex-start'},
});
