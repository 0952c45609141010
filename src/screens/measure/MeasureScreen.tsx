import {useState} from 'react';
import {useSettings} from '../../contexts/SettingsContext';
import {useStrapLease} from '../../hooks/useStrapLease';
import {MeasureSetup} from './MeasureSetup';
import {ReadingAttempt} from './ReadingAttempt';

export function MeasureScreen() {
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
      onRetry={startAttempt}
    />
  );
}
