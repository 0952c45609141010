import {useEffect, useState} from 'react';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {RequiredStrapCard} from '../../components/strap/RequiredStrapCard';
import {useLocale} from '../../contexts/LocaleContext';
import {useStrap, useStrapLease} from '../../hooks/useStrap';
import type {StackScreenProps} from '../../navigation/routes';
import {SweepPlayer} from './SweepPlayer';

/** Starts the sweep at the strap's first RR interval. */
export function ResonanceSweepScreen({
  navigation,
}: StackScreenProps<'ResonanceSweep'>) {
  const {t} = useLocale();
  const isReceiving = useStrap().status === 'receiving';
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
        onCompleted={completedSessionId =>
          navigation.popTo('ResonanceFinder', {completedSessionId})
        }
        onStopped={sessionId =>
          navigation.replace('SessionSummary', {sessionId})
        }
      />
    );
  }
  return (
    <ScreenLayout title={t('sessionNames.resonance')} backButton="back">
      <RequiredStrapCard routeName="ResonanceSweep" />
    </ScreenLayout>
  );
}
