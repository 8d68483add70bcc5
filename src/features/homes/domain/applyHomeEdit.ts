import type { RecordData } from '@/ledger/records';

export type HomeFields = Omit<RecordData<'home'>, 'createdAt'>;

/**
 * Applies to `saved` only the fields of `edited` that differ from `base`, the home as the form
 * opened it. A co-owner's change to another field survives; a home has no history to restore from.
 */
export function applyHomeEdit(
  saved: RecordData<'home'>,
  base: HomeFields,
  edited: HomeFields,
): RecordData<'home'> {
  const changes = Object.entries(edited).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(base[field as keyof HomeFields]),
  );
  return { ...saved, ...Object.fromEntries(changes) };
}
