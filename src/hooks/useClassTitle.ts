import { selectSortedClasses } from '../redux';
import type { ClassGroup } from '../types/entities';
import { joinDetails } from '../utils/text-utils';
import { useStoreSelector } from './useStore';

/** The class name, followed by its note when another class has the same name. */
export function useClassTitle({ id, name, note }: ClassGroup): string {
  const isNameAmbiguous = useStoreSelector(state =>
    selectSortedClasses(state).some(
      other => other.name === name && other.id !== id,
    ),
  );
  return isNameAmbiguous ? joinDetails(name, note) : name;
}
