import {useEffect, useState} from 'react';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {StrapStatusCard} from '../../components/strap/StrapStatusCard';
import {useLocale} from '../../contexts/LocaleContext';
import {useStrapLease} from '../../hooks/useStrapLease';
import {useStrapStatus} from '../../hooks/useStrapStatus';
import type {StackScreenProps} from '../../navigation/routes';
import {SweepPlayer} from './SweepPlayer';

/** Starts the sweep at the strap's first RR interval. */
export function ResonanceSweepScreen({
  navigation,
}: StackScreenProps<'ResonanceSweep'>) {
  const {t} = useLocale();
  const strapStatus = useStrapStatus();
  const isReceiving = strapStatus === 'receiving';
  const [isStarted, setIsStarted] = useState(isReceiving);
  useStrapLease();

  useEffect(() => {
    if (isReceiving) {
      setIsStarted(true);
    }
  }, [isReceiving]);

  if (isStarted) {
    return (
      <SweepPlayer
        onCompleted={() => navigation.popTo('ResonanceFinder')}
        onStopped={sessionId =>
          navigation.replace('SessionSummary', {sessionId})
        }
      />
    );
  }
  return (
    <ScreenLayout title={t('sessionNames.resonance')} backButton="back">
      <StrapStatusCard status={strapStatus} />
    </ScreenLayout>
  );
}
