import { patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import type { DeductionClass, Home } from '@/ledger/records';
import { writeRecords } from '@/ledger/writeRecords';

import { createReferenceResolver } from './createReferenceResolver';
import { createPayments, type PayerChoice } from '../domain/payments';

/** An existing room or project, none (a null id), or a name that may be new. */
export type ReferenceChoice = { id: string | null } | { name: string };

export function setEntriesReference(
  ledger: Ledger,
  homeId: string,
  entryIds: readonly string[],
  type: 'room' | 'project',
  choice: ReferenceChoice,
): void {
  const resolver = createReferenceResolver(ledger, homeId);
  const id = 'id' in choice ? choice.id : resolver.resolveName(type, choice.name);
  const patch = type === 'room' ? { roomId: id } : { projectId: id };
  ledger.runTransaction(() => {
    writeRecords(ledger, homeId, resolver.changes);
    patchRecords(ledger, homeId, 'entry', entryIds, () => patch);
  });
}

export function setEntriesClass(
  ledger: Ledger,
  homeId: string,
  entryIds: readonly string[],
  deductionClass: DeductionClass,
): void {
  patchRecords(ledger, homeId, 'entry', entryIds, () => ({ deductionClass }));
}

/** Replaces each entry's payments with ones that sum to its own amount. */
export function setEntriesPayer(
  ledger: Ledger,
  home: Pick<Home, 'id' | 'owners'>,
  entryIds: readonly string[],
  choice: PayerChoice,
): void {
  patchRecords(ledger, home.id, 'entry', entryIds, ({ amount }) => ({
    payments: createPayments(amount, choice, home.owners),
  }));
}
