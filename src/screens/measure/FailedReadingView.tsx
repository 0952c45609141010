import {useState} from 'react';
import {Button} from '../../components/controls/Button';
import {StatusCard} from '../../components/feedback/StatusCard';
import {CenteredContent} from '../../components/layout/CenteredContent';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useStrapStatusText} from '../../components/strap/StrapStatusCard';
import {useLocale} from '../../contexts/LocaleContext';
import {useStrap} from '../../hooks/useStrap';
import type {ReadingFailureReason} from '../../tasks/reading/ReadingRecorder';

type Props = {reason: ReadingFailureReason; onRetry: () => void};

function FailureCard({reason}: Pick<Props, 'reason'>) {
  const {t} = useLocale();
  // The status at the time of the failure; the connection continues to retry.
  const [strapStatus] = useState(useStrap().status);
  const strapStatusText = useStrapStatusText(strapStatus);
  if (reason === 'startTimeout') {
    return <StatusCard {...strapStatusText} />;
  }
  const textKey =
    reason === 'signalLost' && strapStatus === 'poweredOff'
      ? 'bluetoothOff'
      : reason;
  return (
    <StatusCard
      icon="heart-off-outline"
      title={t(`measure.failures.${textKey}.title`)}
      message={t(`measure.failures.${textKey}.message`)}
    />
  );
}

export function FailedReadingView({reason, onRetry}: Props) {
  const {t} = useLocale();
  return (
    <ScreenLayout
      title={t(
        reason === 'startTimeout' ? 'measure.notStartedTitle' : 'measure.title',
      )}
      backButton="close"
      footer={
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      }>
      <CenteredContent>
        <FailureCard reason={reason} />
      </CenteredContent>
    </ScreenLayout>
  );
}
