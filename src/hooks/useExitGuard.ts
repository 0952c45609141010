import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef, useState} from 'react';

/** The response to Back, the iOS swipe, and any action that removes the screen. */
export type ExitPolicy = 'allow' | 'confirm' | 'ignore';

export type ExitGuard = {
  /** The action that awaits confirmation; null unless the policy is 'confirm'. */
  blockedAction: NavigationAction | null;
  cancelExit: () => void;
  /** Dispatches `action` whatever the policy. Does nothing once the screen is removed. */
  exitScreen: (action: NavigationAction) => void;
};

/** A screen calls this at most once. `onBlock` is called for each prevented exit. */
export function useExitGuard(
  policy: ExitPolicy,
  onBlock?: () => void,
): ExitGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isExitingRef = useRef(false);

  if (blockedAction && policy !== 'confirm') {
    setBlockedAction(null);
  }

  usePreventRemove(policy !== 'allow', ({data: {action}}) => {
    if (isExitingRef.current) {
      // React Navigation does not prevent the same action twice.
      navigation.dispatch(action);
    } else {
      setBlockedAction(policy === 'confirm' ? action : null);
      onBlock?.();
    }
  });

  function exitScreen(action: NavigationAction): void {
    if (navigation.isFocused()) {
      isExitingRef.current = true;
      navigation.dispatch(action);
    }
  }

  return {blockedAction, cancelExit: () => setBlockedAction(null), exitScreen};
}

/** Returns `navigation.goBack`, limited to this screen: a repeated call closes no other. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
