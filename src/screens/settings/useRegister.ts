import { shallowEqual } from 'react-redux';
import { useStoreSelector } from '../../hooks/useStore';
import type { Register } from '../../types/entities';

export function useRegister(): Register {
  return useStoreSelector(
    ({ classes, students, sessions }) => ({ classes, students, sessions }),
    shallowEqual,
  );
}
