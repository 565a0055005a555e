import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';
import { useMutation } from '../../hooks/useMutation';
import {
  deleteDraft,
  saveDraft,
  selectDraft,
  type RootState,
} from '../../redux';
import { getSessionIds } from '../../services/sessions/marking-service';
import type { MarkingDay } from './useMarkingDay';

/**
 * Stores unsaved marks when the app leaves the foreground. Returns a function
 * that deletes the stored draft.
 */
export function useStoredDraft(
  { sessionKey, marksStore, isReadOnly }: MarkingDay,
  hasChanges: boolean,
): () => void {
  const store = useStore<RootState>();
  const runMutation = useMutation();

  const discardDraft = useCallback(() => {
    if (selectDraft(store.getState(), sessionKey)) {
      runMutation(deleteDraft(sessionKey));
    }
  }, [store, runMutation, sessionKey]);

  useEffect(() => {
    // iOS can terminate an app from the app switcher, where it is only inactive.
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'active' && hasChanges) {
        runMutation(
          saveDraft({ ...sessionKey, ...getSessionIds(marksStore.getMarks()) }),
        );
      }
    });
    return () => subscription.remove();
  }, [hasChanges, marksStore, runMutation, sessionKey]);

  // A draft is obsolete once every change in it has been reverted.
  useEffect(() => {
    if (!hasChanges && !isReadOnly) {
      discardDraft();
    }
  }, [discardDraft, hasChanges, isReadOnly]);

  return discardDraft;
}
