import type {NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useDraftEditor} from '../../contexts/EditorContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useExitGuard} from '../../hooks/useExitGuard';
import {useObservableStatus} from '../../hooks/useObservableState';
import type {DraftDecision} from '../../tasks/records/DraftEditor';

export type DraftExit = ReturnType<typeof useDraftExit>;

/** Routes every exit from Result through Save, Discard or Leave. */
export function useDraftExit(requiresRestConfirmation: boolean) {
  const draftEditor = useDraftEditor();
  const hasAutosaveFailed = useObservableStatus(draftEditor) === 'failed';
  // The exit of a Save that awaits the answer to "Were you at rest?".
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(
    null,
  );

  const closeAction = useAsyncAction(
    async (decision: DraftDecision, navigationAction: NavigationAction) => {
      cancelExit();
      await draftEditor.closeDraft(decision);
      guard.exitScreen(navigationAction);
    },
  );
  const isClosing = closeAction.status === 'pending';
  const guard = useExitGuard(isClosing ? 'ignore' : 'confirm');

  function cancelExit(): void {
    guard.cancelExit();
    setDeferredAction(null);
  }

  function requestSave(navigationAction: NavigationAction): void {
    if (requiresRestConfirmation && !isClosing) {
      setDeferredAction(navigationAction);
    } else {
      closeAction.runAction('save', navigationAction);
    }
  }

  function getFailedWrite() {
    if (closeAction.status === 'failed') {
      const [decision] = closeAction.args;
      return {name: decision, retryWrite: closeAction.retryAction};
    }
    return hasAutosaveFailed
      ? {name: 'autosave' as const, retryWrite: draftEditor.retryWrite}
      : null;
  }

  return {
    ...guard,
    cancelExit,
    deferredAction,
    isClosing,
    failedWrite: getFailedWrite(),
    requestSave,
    closeDraft: closeAction.runAction,
  };
}
