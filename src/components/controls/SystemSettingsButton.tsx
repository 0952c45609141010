import {useLocale} from '../../contexts/LocaleContext';
import {useServices} from '../../contexts/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {SystemSettingsPage} from '../../services/SystemSettings';
import {AppText} from '../AppText';
import {Button} from './Button';

export function SystemSettingsButton({page}: {page: SystemSettingsPage}) {
  const {t} = useLocale();
  const {systemSettings} = useServices();
  const openAction = useAsyncAction(() => systemSettings.openSettings(page));
  if (!systemSettings.canOpenSettings(page)) {
    return null;
  }
  return (
    <>
      <Button
        label={t('common.openSettings')}
        icon="cog"
        variant="secondary"
        onPress={openAction.runAction}
      />
      {openAction.status === 'failed' && (
        <AppText role="alert" variant="label" color="error" isCentered>
          {t('errors.openSettingsFailed')}
        </AppText>
      )}
    </>
  );
}
