import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useRecordStore} from '../../contexts/RecordStoreContext';
import type {Annotation} from '../../domain/records/Annotation';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAutosavedState} from '../../hooks/useAutosavedState';
import {
  deleteDraft,
  saveDraft,
  type ReadingDraft,
} from '../../storage/draftRepository';
import {saveReading} from '../../tasks/records/saveReading';

/**
 * Persists the draft on mount and on each edit, and blocks navigation away
 * from the screen until the draft is saved or discarded.
 */
export function useReadingDraft(initialDraft: ReadingDraft) {
  const store = useRecordStore();
  const navigation = useNavigation();
  const [blockedExit, setBlockedExit] = useState<NavigationAction | null>(null);
  const [allowedExit, setAllowedExit] = useState<NavigationAction | null>(null);
  const {
    value: draft,
    updateValue,
    hasSaveFailed,
    saveCurrentValue,
  } = useAutosavedState(initialDraft, value => saveDraft(store, value));

  const resolveAction = useAsyncAction(
    async (decision: 'save' | 'discard', exit: NavigationAction) => {
      setBlockedExit(null);
      if (decision === 'save') {
        await saveReading(store, draft);
      } else {
        await deleteDraft(store);
      }
      setAllowedExit(exit);
    },
  );
  const isResolving =
    resolveAction.status === 'pending' || allowedExit !== null;

  const persistInitialDraft = useEffectEvent(saveCurrentValue);
  useEffect(() => persistInitialDraft(), []);

  usePreventRemove(allowedExit === null, ({data}) =>
    setBlockedExit(data.action),
  );
  useEffect(() => {
    if (allowedExit) {
      navigation.dispatch(allowedExit);
    }
  }, [navigation, allowedExit]);

  function updateAnnotation({tags, note}: Annotation) {
    // An edit queued behind Save or Discard would store the draft again.
    if (!isResolving) {
      updateValue({reading: {...draft.reading, note}, tags});
    }
  }

  const retryAutosave = hasSaveFailed ? saveCurrentValue : null;
  return {
    annotation: {tags: draft.tags, note: draft.reading.note},
    updateAnnotation,
    /** The navigation action that awaits the choice between Save and Discard. */
    blockedExit,
    cancelExit: () => setBlockedExit(null),
    resolveDraft: resolveAction.runAction,
    isResolving,
    /** Non-null after a failed write. */
    retryWrite:
      resolveAction.status === 'failed'
        ? resolveAction.retryAction
        : retryAutosave,
  };
}
