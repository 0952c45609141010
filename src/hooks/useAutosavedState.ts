import {useState} from 'react';
import {logError} from '../utils/logError';

/** Holds a value and passes each update to `saveValue`, whose calls settle in order. */
export function useAutosavedState<Value>(
  initialValue: Value,
  saveValue: (value: Value) => Promise<void>,
) {
  const [value, setValue] = useState(initialValue);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function updateValue(nextValue: Value): void {
    setValue(nextValue);
    saveValue(nextValue).then(
      () => setHasSaveFailed(false),
      error => {
        logError(error);
        setHasSaveFailed(true);
      },
    );
  }

  return {
    value,
    updateValue,
    hasSaveFailed,
    saveCurrentValue: () => updateValue(value),
  };
}
