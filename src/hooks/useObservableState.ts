import {useSyncExternalStore} from 'react';
import type {ObservableState} from '../utils/ObservableState';

export function useObservableState<State>(
  observable: ObservableState<State>,
): State {
  return useSyncExternalStore(observable.subscribe, observable.getState);
}

/** Rerenders only when the state's status changes. */
export function useObservableStatus<State extends {status: string}>(
  observable: ObservableState<State>,
): State['status'] {
  return useSyncExternalStore(
    observable.subscribe,
    () => observable.getState().status,
  );
}
