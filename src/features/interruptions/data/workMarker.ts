import type { KeyValueStorage } from '@/infrastructure/services/coreServices';

const WORK_KINDS = ['import', 'restore'] as const;
const RUNNING_KEY = 'runningWork';
const INTERRUPTED_KEY = 'interruptedWork';

/** Work that the user must start again if the app is killed during it. */
export type WorkKind = (typeof WORK_KINDS)[number];

/** A new attempt replaces the notice about an interrupted one of the same kind. */
export async function markWorkStarted(storage: KeyValueStorage, kind: WorkKind): Promise<void> {
  await storage.setItem(RUNNING_KEY, kind);
  if ((await findInterruptedWork(storage)) === kind) await clearInterruptedWork(storage);
}

export function markWorkEnded(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(RUNNING_KEY);
}

/** Call it once per launch, before any screen: work that is still marked was interrupted. */
export async function detectInterruptedWork(storage: KeyValueStorage): Promise<void> {
  const kind = await storage.getItem(RUNNING_KEY);
  if (kind === null) return;
  await storage.setItem(INTERRUPTED_KEY, kind);
  await markWorkEnded(storage);
}

export async function findInterruptedWork(storage: KeyValueStorage): Promise<WorkKind | null> {
  const storedKind = await storage.getItem(INTERRUPTED_KEY);
  return WORK_KINDS.find((kind) => kind === storedKind) ?? null;
}

export function clearInterruptedWork(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(INTERRUPTED_KEY);
}

/** The marker only serves a notice, so its failure must not stop the work or the launch. */
export function logMarkerError(error: unknown): void {
  console.warn('Cannot read or write the work marker', error);
}
