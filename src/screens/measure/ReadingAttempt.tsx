import {useEffect, useEffectEvent, useState} from 'react';
import {Button} from '../../components/controls/Button';
import {Spinner} from '../../components/feedback/Spinner';
import {StatusCard} from '../../components/feedback/StatusCard';
import {CenteredContent} from '../../components/layout/CenteredContent';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useLocale} from '../../contexts/LocaleContext';
import {useSettings} from '../../contexts/SettingsContext';
import type {Reading} from '../../domain/records/Reading';
import {useCuePlayer} from '../../hooks/useCuePlayer';
import type {ReadingOptions} from '../../tasks/reading/ReadingRecorder';
import {ActiveReadingView} from './ActiveReadingView';
import {InterruptedReadingView} from './InterruptedReadingView';
import {useReadingRecorder} from './useReadingRecorder';

type Props = {
  options: ReadingOptions;
  onFinish: (reading: Reading) => void;
  onRetry: () => void;
};

/** Records one reading, starting on mount. */
export function ReadingAttempt({options, onFinish, onRetry}: Props) {
  const {t} = useLocale();
  const {settings} = useSettings();
  const cuePlayer = useCuePlayer();
  const state = useReadingRecorder(options);
  const [isShortenedAccepted, setIsShortenedAccepted] = useState(false);
  const isFinished =
    state.status === 'completed' ||
    (state.status === 'interrupted' && isShortenedAccepted);
  const finishedReading = isFinished ? state.reading : null;

  const finishAttempt = useEffectEvent((reading: Reading) => {
    if (!reading.shortened) {
      cuePlayer.playCue('completion', settings);
    }
    onFinish(reading);
  });

  // Navigation happens in an effect, after the views' exit guards have unmounted.
  useEffect(() => {
    if (finishedReading) {
      finishAttempt(finishedReading);
    }
  }, [finishedReading]);

  if (state.status === 'active') {
    return <ActiveReadingView state={state} options={options} />;
  }
  if (state.status === 'interrupted' && !isShortenedAccepted) {
    return (
      <InterruptedReadingView
        reading={state.reading}
        onKeep={() => setIsShortenedAccepted(true)}
      />
    );
  }
  return (
    <ScreenLayout
      title={t('measure.title')}
      backButton="close"
      footer={
        state.status === 'failed' && (
          <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
        )
      }>
      <CenteredContent>
        {state.status === 'failed' ? (
          <StatusCard
            icon="heart-off-outline"
            title={t(`measure.failures.${state.reason}.title`)}
            message={t(`measure.failures.${state.reason}.message`)}
          />
        ) : (
          <Spinner />
        )}
      </CenteredContent>
    </ScreenLayout>
  );
}
