import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/controls/Button';
import {ExitGuard} from '../../components/feedback/ExitGuard';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {StrapBadge} from '../../components/strap/StrapBadge';
import {StrapStatusCard} from '../../components/strap/StrapStatusCard';
import {useLocale} from '../../contexts/LocaleContext';
import {useStrapStatus} from '../../hooks/useStrapStatus';
import type {
  ActiveReadingState,
  ReadingOptions,
} from '../../tasks/reading/ReadingRecorder';
import {MeasureProgress} from './MeasureProgress';

type Props = {state: ActiveReadingState; options: ReadingOptions};

export function ActiveReadingView({state, options}: Props) {
  const {t} = useLocale();
  const navigation = useNavigation();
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
          onPress={navigation.goBack}
        />
      }>
      {state.stage === 'waiting' ? (
        <StrapStatusCard status={strapStatus} />
      ) : (
        <MeasureProgress state={state} options={options} />
      )}
      {state.rrRaw.length > 0 && (
        <ExitGuard
          title={t('measure.cancelTitle')}
          message={t('measure.cancelMessage')}
          confirmLabel={t('measure.cancelConfirm')}
          cancelLabel={t('measure.keepMeasuring')}
        />
      )}
    </ScreenLayout>
  );
}
