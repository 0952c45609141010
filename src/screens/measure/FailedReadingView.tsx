import {Button} from '../../components/controls/Button';
import {StatusCard} from '../../components/feedback/StatusCard';
import {CenteredContent} from '../../components/layout/CenteredContent';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useLocale} from '../../contexts/LocaleContext';
import type {ReadingFailureReason} from '../../tasks/reading/ReadingRecorder';

type Props = {reason: ReadingFailureReason; onRetry: () => void};

export function FailedReadingView({reason, onRetry}: Props) {
  const {t} = useLocale();
  return (
    <ScreenLayout
      title={t('measure.title')}
      backButton="close"
      footer={
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      }>
      <CenteredContent>
        <StatusCard
          icon="heart-off-outline"
          title={t(`measure.failures.${reason}.title`)}
          message={t(`measure.failures.${reason}.message`)}
        />
      </CenteredContent>
    </ScreenLayout>
  );
}
