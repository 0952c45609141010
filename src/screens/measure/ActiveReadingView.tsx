import {Button} from '../../components/controls/Button';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {StrapBadge} from '../../components/strap/StrapBadge';
import {StrapStatusCard} from '../../components/strap/StrapStatusCard';
import {useLocale} from '../../contexts/LocaleContext';
import {useCloseScreen} from '../../hooks/useExitGuard';
import {useStrapStatus} from '../../hooks/useStrapStatus';
import type {
  ActiveReadingState,
  ReadingOptions,
} from '../../tasks/reading/ReadingRecorder';
import {MeasureProgress} from './MeasureProgress';

type Props = {state: ActiveReadingState; options: ReadingOptions};

export function ActiveReadingView({state, options}: Props) {
  const {t} = useLocale();
  const closeScreen = useCloseScreen();
  const strapStatus = useStrapStatus();
  return (
    <ScreenLayout
      title={t('measure.activeTitle')}
      backButton="close"
      headerRight={<StrapBadge />}
      footer={
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={closeScreen}
        />
      }>
      {state.stage === 'waiting' ? (
        <StrapStatusCard status={strapStatus} />
      ) : (
        <MeasureProgress state={state} options={options} />
      )}
    </ScreenLayout>
  );
}
