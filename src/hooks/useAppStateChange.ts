import {useEffect, useEffectEvent} from 'react';
import {AppState, type AppStateStatus} from 'react-native';

type AppStateListener = {
  onBackground?: () => void;
  /** Called for every 'active', also after 'inactive'. */
  onForeground?: () => void;
  onInactive?: () => void;
};

export function useAppStateChange({
  onBackground,
  onForeground,
  onInactive,
}: AppStateListener): void {
  const handleChange = useEffectEvent((status: AppStateStatus) => {
    if (status === 'background') {
      onBackground?.();
    } else if (status === 'active') {
      onForeground?.();
    } else if (status === 'inactive') {
      onInactive?.();
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, []);
}
