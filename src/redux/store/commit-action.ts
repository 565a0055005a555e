import type { Store } from '@reduxjs/toolkit';
import { createSerialQueue } from '../../utils/queue-utils';
import { rollBackState } from '../actions';
import type { ActionFactory, CommitAction, RootState } from '../types';

/** `flushWrites` must reject when the pending write fails. */
export function createCommitAction(
  store: Store<RootState>,
  flushWrites: () => Promise<void>,
): CommitAction {
  const enqueueTask = createSerialQueue();

  async function runCommit(createAction: ActionFactory): Promise<void> {
    const previousState = store.getState();
    store.dispatch(createAction(previousState));
    try {
      await flushWrites();
    } catch (error) {
      store.dispatch(rollBackState(previousState));
      // Replaces the failed state that redux-persist still has staged.
      await flushWrites();
      throw error;
    }
  }

  // Commits run one at a time, so a rollback never reverts another mutation.
  return createAction => enqueueTask(() => runCommit(createAction));
}
