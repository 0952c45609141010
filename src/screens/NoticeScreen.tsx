import {useWindowDimensions} from 'react-native';
import {AppText} from '../components/AppText';
import {BreathingIcon} from '../components/BreathingIcon';
import {Button} from '../components/controls/Button';
import {CenteredContent} from '../components/layout/CenteredContent';
import {ScreenLayout} from '../components/layout/ScreenLayout';
import {WellnessNotice} from '../components/WellnessNotice';
import {useLocale} from '../contexts/LocaleContext';
import {useSettings} from '../contexts/SettingsContext';

// Below this height in dp, `BreathingIcon` and the notice do not both fit.
const MIN_ICON_WINDOW_HEIGHT = 760;

export function NoticeScreen() {
  const {t} = useLocale();
  const {updateSettings} = useSettings();
  const {height} = useWindowDimensions();
  return (
    <ScreenLayout
      footer={
        <Button
          label={t('notice.acknowledge')}
          onPress={() => updateSettings({noticeAcked: true})}
        />
      }>
      <CenteredContent>
        {height >= MIN_ICON_WINDOW_HEIGHT && <BreathingIcon />}
        <AppText role="heading" variant="title" isCentered>
          {t('notice.title')}
        </AppText>
        <WellnessNotice />
      </CenteredContent>
    </ScreenLayout>
  );
}
