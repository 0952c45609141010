import {useRef, useState} from 'react';
import {logError} from '../utils/logError';

type ActionState<Failure> =
  {status: 'idle' | 'pending'} | ({status: 'failed'} & Failure);

export type AsyncActionState = ActionState<{retryAction: () => void}>;

type AsyncAction<Args extends unknown[]> = ActionState<{
  /** The arguments of the failed call. */
  args: Args;
  retryAction: () => void;
  clearFailure: () => void;
}> & {
  runAction: (...args: Args) => Promise<void>;
};

/** Tracks the status of `performAction`. `runAction` does nothing while a call is pending. */
export function useAsyncAction<Args extends unknown[]>(
  performAction: (...args: Args) => Promise<void>,
): AsyncAction<Args> {
  const [state, setState] = useState<ActionState<{args: Args}>>({
    status: 'idle',
  });
  // Two taps can arrive before the first one's state update has rendered.
  const isPendingRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setState({status: 'pending'});
    try {
      await performAction(...args);
      setState({status: 'idle'});
    } catch (error) {
      logError(error);
      setState({status: 'failed', args});
    } finally {
      isPendingRef.current = false;
    }
  }

  // `retryAction` is created per render, so that it saves edits made after the failure.
  return state.status === 'failed'
    ? {
        ...state,
        runAction,
        retryAction: () => runAction(...state.args),
        clearFailure: () => setState({status: 'idle'}),
      }
    : {status: state.status, runAction};
}
