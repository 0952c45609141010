import {StackActions} from '@react-navigation/native';
import {ExitDialog} from '../../components/feedback/ExitDialog';
import {useDraftEditor} from '../../contexts/EditorContext';
import {useLocale} from '../../contexts/LocaleContext';
import {useSettings} from '../../contexts/SettingsContext';
import {useCuePlayer} from '../../hooks/useCuePlayer';
import {useExitGuard} from '../../hooks/useExitGuard';
import type {ReadingOptions} from '../../tasks/reading/ReadingRecorder';
import {ActiveReadingView} from './ActiveReadingView';
import {FailedReadingView} from './FailedReadingView';
import {useReadingRecorder} from './useReadingRecorder';

type Props = {options: ReadingOptions; onRetry: () => void};

/** Records one reading, starting on mount, and passes it to the `DraftEditor`. */
export function ReadingAttempt({options, onRetry}: Props) {
  const {t} = useLocale();
  const {settings} = useSettings();
  const draftEditor = useDraftEditor();
  const cuePlayer = useCuePlayer();

  const state = useReadingRecorder(options, outcome => {
    if (outcome.status === 'completed') {
      cuePlayer.playCue('completion', settings);
    } else if (
      outcome.status !== 'failed' ||
      outcome.reason !== 'backgrounded'
    ) {
      cuePlayer.playCue('alert', settings);
    }
    if (outcome.status !== 'failed') {
      const {reading} = outcome;
      draftEditor.openDraft({reading, tags: {}, lengthSec: options.lengthSec});
      guard.exitScreen(
        StackActions.replace('Result', {isOfferPending: reading.shortened}),
      );
    }
  });
  const hasBeats = state.status === 'active' && state.rrRaw.length > 0;
  const guard = useExitGuard(hasBeats ? 'confirm' : 'allow');

  return (
    <>
      {state.status === 'active' && (
        <ActiveReadingView state={state} options={options} />
      )}
      {state.status === 'failed' && (
        <FailedReadingView reason={state.reason} onRetry={onRetry} />
      )}
      <ExitDialog
        guard={guard}
        title={t('measure.cancelTitle')}
        message={t('measure.cancelMessage')}
        confirmLabel={t('measure.cancelConfirm')}
        cancelLabel={t('measure.keepMeasuring')}
      />
    </>
  );
}
