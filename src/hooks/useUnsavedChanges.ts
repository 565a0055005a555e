import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { StoreThunk } from '../redux';
import { useMutation } from './useMutation';

type Callback = () => void;

export interface DiscardPrompt {
  onDiscard(): void;
  onClose(): void;
}

interface UnsavedChanges {
  /** The props of DiscardModal while it must be shown. */
  discardPrompt: DiscardPrompt | null;
  /** Runs `action`, after confirmation when there are unsaved changes. */
  confirmDiscard(action: Callback): void;
  /** Commits `thunk` at most once, then calls `exitScreen` (default: go back). */
  commitAndExit<Result>(
    thunk: StoreThunk<Result>,
    exitScreen?: (result: Result) => void,
  ): Promise<void>;
}

/** Guards every exit from a screen that edits data. */
export function useUnsavedChanges(hasChanges: boolean): UnsavedChanges {
  const navigation = useNavigation();
  const runMutation = useMutation();
  const [blockedAction, setBlockedAction] = useState<Callback | null>(null);
  const [exitAction, setExitAction] = useState<Callback | null>(null);
  const isCommitLocked = useRef(false);
  const isGuarded = hasChanges && !exitAction;

  usePreventRemove(isGuarded, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );

  // A cancelled iOS swipe has frozen the stack in react-native-screens.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isGuarded });
  }, [navigation, isGuarded]);

  // Runs after the unguarded render, or usePreventRemove would block the exit.
  useEffect(() => {
    exitAction?.();
  }, [exitAction]);

  function confirmDiscard(action: Callback): void {
    if (isGuarded) {
      setBlockedAction(() => action);
    } else {
      action();
    }
  }

  async function commitAndExit<Result>(
    thunk: StoreThunk<Result>,
    exitScreen: (result: Result) => void = () => navigation.goBack(),
  ): Promise<void> {
    if (isCommitLocked.current) {
      return;
    }
    isCommitLocked.current = true;
    const isSaved = await runMutation(thunk, result =>
      setExitAction(() => () => exitScreen(result)),
    );
    isCommitLocked.current = isSaved;
  }

  const discardPrompt = blockedAction && {
    onDiscard: blockedAction,
    onClose: () => setBlockedAction(null),
  };
  return { discardPrompt, confirmDiscard, commitAndExit };
}
