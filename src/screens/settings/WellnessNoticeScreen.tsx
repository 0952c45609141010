import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {WellnessNotice} from '../../components/WellnessNotice';
import {useLocale} from '../../contexts/LocaleContext';

export function WellnessNoticeScreen() {
  const {t} = useLocale();
  return (
    <ScreenLayout title={t('settings.notice')} backButton="back">
      <WellnessNotice />
    </ScreenLayout>
  );
}
