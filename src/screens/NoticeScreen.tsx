import {useWindowDimensions} from 'react-native';
import {AppText} from '../components/AppText';
import {BreathEmblem} from '../components/BreathEmblem';
import {Button} from '../components/controls/Button';
import {CenteredContent} from '../components/layout/CenteredContent';
import {ScreenLayout} from '../components/layout/ScreenLayout';
import {WellnessNotice} from '../components/WellnessNotice';
import {useLocale} from '../contexts/LocaleContext';
import {useSettings} from '../contexts/SettingsContext';

// In a shorter window the emblem would push the safety text out of view.
const MIN_EMBLEM_WINDOW_HEIGHT = 760;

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
        {height >= MIN_EMBLEM_WINDOW_HEIGHT && <BreathEmblem />}
        <AppText role="heading" variant="title" isCentered>
          {t('notice.title')}
        </AppText>
        <WellnessNotice />
      </CenteredContent>
    </ScreenLayout>
  );
}
