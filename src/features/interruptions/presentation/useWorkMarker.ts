import { useEffect } from 'react';

import { useServices } from '@/infrastructure/services/useServices';

import { logMarkerError, markWorkEnded, markWorkStarted, type WorkKind } from '../data/workMarker';

/** Keeps a marker in storage while `isRunning`. A killed app leaves it for the next launch. */
export function useWorkMarker(kind: WorkKind, isRunning: boolean): void {
  const { keyValueStorage } = useServices();
  useEffect(() => {
    if (!isRunning) return;
    markWorkStarted(keyValueStorage, kind).catch(logMarkerError);
    return () => void markWorkEnded(keyValueStorage).catch(logMarkerError);
  }, [keyValueStorage, kind, isRunning]);
}
