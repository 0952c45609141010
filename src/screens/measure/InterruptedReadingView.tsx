import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/controls/Button';
import {ExitGuard} from '../../components/feedback/ExitGuard';
import {StatusCard} from '../../components/feedback/StatusCard';
import {CenteredContent} from '../../components/layout/CenteredContent';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useLocale} from '../../contexts/LocaleContext';
import {formatDuration} from '../../i18n/formatDuration';

type Props = {durationSec: number; onKeep: () => void};

export function InterruptedReadingView({durationSec, onKeep}: Props) {
  const {t} = useLocale();
  const navigation = useNavigation();
  return (
    <ScreenLayout
      title={t('measure.title')}
      backButton="close"
      footer={
        <>
          <Button label={t('measure.keepShortened')} onPress={onKeep} />
          <Button
            label={t('result.discard')}
            variant="secondary"
            onPress={navigation.goBack}
          />
        </>
      }>
      <CenteredContent>
        <StatusCard
          icon="access-point-off"
          title={t('measure.interruptedTitle')}
          message={t('measure.interruptedMessage', {
            duration: formatDuration(durationSec),
          })}
        />
      </CenteredContent>
      <ExitGuard
        title={t('measure.discardTitle')}
        message={t('result.exitMessage')}
        confirmLabel={t('result.discardReading')}
      />
    </ScreenLayout>
  );
}
