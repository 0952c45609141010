import {Button} from '../../components/controls/Button';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {RequiredStrapCard} from '../../components/strap/RequiredStrapCard';
import {StrapBadge} from '../../components/strap/StrapBadge';
import {useLocale} from '../../contexts/LocaleContext';
import {useCloseScreen} from '../../hooks/useExitGuard';
import type {
  ActiveReadingState,
  ReadingOptions,
} from '../../tasks/reading/ReadingRecorder';
import {MeasureProgress} from './MeasureProgress';

type Props = {state: ActiveReadingState; options: ReadingOptions};

export function ActiveReadingView({state, options}: Props) {
  const {t} = useLocale();
  const closeScreen = useCloseScreen();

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
        <RequiredStrapCard routeName="Measure" />
      ) : (
        <MeasureProgress state={state} options={options} />
      )}
    </ScreenLayout>
  );
}
