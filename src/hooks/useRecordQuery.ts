import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useRecordStore} from '../contexts/RecordStoreContext';
import type {RecordStore} from '../storage/RecordStore';
import {logError} from '../utils/logError';

export type QueryState<Data> =
  | {status: 'loading'}
  | {status: 'failed'; retryQuery: () => void}
  | {status: 'loaded'; data: Data};

/**
 * Runs `runQuery` when the screen gains focus, and after each write while it has
 * focus. `runQuery` must be memoized. Earlier data remains during a rerun.
 */
export function useRecordQuery<Data>(
  runQuery: (store: RecordStore) => Promise<Data>,
): QueryState<Data> {
  const store = useRecordStore();

  const [state, setState] = useState<QueryState<Data>>({status: 'loading'});

  // Unlike `useIsFocused`, `useFocusEffect` causes no render on blur.
  useFocusEffect(
    useCallback(() => {
      let latestRunId = 0;
      async function refreshState() {
        const runId = ++latestRunId;
        let nextState: QueryState<Data>;
        try {
          nextState = {status: 'loaded', data: await runQuery(store)};
        } catch (error) {
          logError(error);
          nextState = {status: 'failed', retryQuery: refreshState};
        }
        if (runId === latestRunId) {
          setState(nextState);
        }
      }

      refreshState();
      const unsubscribe = store.subscribe(refreshState);
      return () => {
        latestRunId++;
        unsubscribe();
      };
    }, [store, runQuery]),
  );

  return state;
}
