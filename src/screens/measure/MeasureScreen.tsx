import {useState} from 'react';
import {useSettings} from '../../contexts/SettingsContext';
import {useStrapLease} from '../../hooks/useStrapLease';
import type {StackScreenProps} from '../../navigation/routes';
import {MeasureSetup} from './MeasureSetup';
import {ReadingAttempt} from './ReadingAttempt';

export function MeasureScreen({navigation}: StackScreenProps<'Measure'>) {
  const {defaultLenSec, position, pairedSensorId} = useSettings().settings;
  const [lengthSec, setLengthSec] = useState(defaultLenSec);
  const [attemptCount, setAttemptCount] = useState(0);
  const startAttempt = () => setAttemptCount(attemptCount + 1);
  useStrapLease();

  if (attemptCount === 0 || pairedSensorId === null) {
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
      key={attemptCount}
      options={{lengthSec, position, sensorId: pairedSensorId}}
      onFinish={reading =>
        navigation.replace('Result', {draft: {reading, tags: {}}})
      }
      onRetry={startAttempt}
    />
  );
}
