import { useCallback } from 'react';
import type { StoreThunk } from '../redux';
import { logError } from '../utils/log-utils';
import { showSaveErrorToast } from '../utils/toast-utils';
import { useStoreDispatch } from './useStore';

/** Resolves to whether the write succeeded. `onSuccess` runs only after the write. */
type RunMutation = <Result>(
  thunk: StoreThunk<Result>,
  onSuccess?: (result: Result) => void,
) => Promise<boolean>;

/** Dispatches a mutation thunk and reports a failure in a toast. */
export function useMutation(): RunMutation {
  const dispatch = useStoreDispatch();
  return useCallback(
    (thunk, onSuccess) =>
      dispatch(thunk).then(
        result => {
          onSuccess?.(result);
          return true;
        },
        error => {
          logError(error);
          showSaveErrorToast();
          return false;
        },
      ),
    [dispatch],
  );
}
