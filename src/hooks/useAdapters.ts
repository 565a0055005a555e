import { createContext, useContext } from 'react';
import type { DeviceAdapters } from '../types/adapters';

export const AdaptersContext = createContext<DeviceAdapters | null>(null);

export function useAdapters(): DeviceAdapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) {
    throw new Error('useAdapters was called outside AdaptersContext');
  }
  return adapters;
}
