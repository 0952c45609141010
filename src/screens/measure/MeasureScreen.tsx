import {useState} from 'react';
import {useSettings} from '../../contexts/SettingsContext';
import {usePairedStrap, useStrapLease} from '../../hooks/useStrap';
import type {StackScreenProps} from '../../navigation/routes';
import {MeasureSetup} from './MeasureSetup';
import {ReadingAttempt} from './ReadingAttempt';

export function MeasureScreen({route}: StackScreenProps<'Measure'>) {
  const {defaultLenSec, position} = useSettings().settings;
  const pairedStrap = usePairedStrap();
  const [lengthSec, setLengthSec] = useState(
    route.params?.lengthSec ?? defaultLenSec,
  );
  const [attemptCount, setAttemptCount] = useState(0);
  const startAttempt = () => setAttemptCount(attemptCount + 1);
  useStrapLease();

  if (attemptCount === 0 || !pairedStrap) {
    return (
      <MeasureSetup
        lengthSec={lengthSec}
        onLengthChange={setLengthSec}
        onStart={startAttempt}
      />
    );
  }
  return (
    <ReadingAttempt
      // The identifier can change while an attempt waits for its strap.
      key={`${attemptCount} ${pairedStrap.id}`}
      options={{lengthSec, position, sensorId: pairedStrap.id}}
      onRetry={startAttempt}
    />
  );
}
