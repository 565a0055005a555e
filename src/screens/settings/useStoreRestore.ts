import { StackActions, useNavigation } from '@react-navigation/native';
import { useStoreDispatch } from '../../hooks/useStore';
import { restoreRegister } from '../../redux';
import { useRegister } from './useRegister';
import { useRestore, type RestoreFlow } from './useRestore';

/** Restores into the loaded store, then returns to Classes. */
export function useStoreRestore(): RestoreFlow {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const currentRegister = useRegister();
  return useRestore(currentRegister, async register => {
    await dispatch(restoreRegister(register));
    navigation.dispatch(StackActions.popTo('Classes'));
  });
}
