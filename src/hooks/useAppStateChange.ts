import {useEffect, useEffectEvent} from 'react';
import {AppState, type AppStateStatus} from 'react-native';

type AppStateListener = {onBackground?: () => void; onForeground?: () => void};

/** Calls `onBackground` for 'background' and `onForeground` for every 'active'. */
export function useAppStateChange({
  onBackground,
  onForeground,
}: AppStateListener): void {
  const handleChange = useEffectEvent((status: AppStateStatus) => {
    if (status === 'background') {
      onBackground?.();
    } else if (status === 'active') {
      onForeground?.();
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleChange);
    return () => subscription.remove();
  }, []);
}
