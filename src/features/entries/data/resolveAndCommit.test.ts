import { patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import type { Entry } from '@/ledger/records';
import { createStorageServices, createTestLedger } from '@test/createTestLedger';
import { addEntry, addHome } from '@test/factories';

import { deleteEntries, purgeEntries } from './deleteEntries';
import { findStoredEntry } from './findStoredEntry';
import { type ConflictChoice, resolveAndCommit } from './resolveAndCommit';
import type { EntryDraft } from '../domain/entryDraft';

let ledger: Ledger;
let homeId: string;
let entryId: string;
let base: EntryDraft;

const storePatch = (patch: Partial<Entry>) =>
  patchRecords(ledger, homeId, 'entry', [entryId], () => patch);

/** Returns the committed draft, or undefined when nothing was committed. */
async function submitEdit(
  patch: Partial<EntryDraft>,
  askForVersion: (group: string) => Promise<ConflictChoice>,
) {
  const commit = jest.fn();
  const edit = { entryId, base, edited: { ...base, ...patch } };
  const handlers = { askForVersion, confirmRestore: async () => true, commit };
  await resolveAndCommit(ledger.database, homeId, edit, handlers);
  return commit.mock.lastCall?.[0];
}

beforeEach(async () => {
  ledger = await createTestLedger();
  homeId = addHome(ledger);
  entryId = addEntry(ledger, homeId, { description: 'Altan' });
  base = findStoredEntry(ledger.database, homeId, entryId)!.draft;
});

test('the same change on both sides needs no question', async () => {
  const askForVersion = jest.fn();
  storePatch({ description: 'Trädäck' });

  await submitEdit({ description: 'Trädäck' }, askForVersion);

  expect(askForVersion).not.toHaveBeenCalled();
});

test('each conflicting field is decided on its own', async () => {
  storePatch({ description: 'Stored', rotAmount: 1 });

  const draft = await submitEdit({ description: 'Edited', rotAmount: 2 }, async (group) =>
    group === 'rotAmount' ? 'stored' : 'edited',
  );

  expect(draft).toMatchObject({ description: 'Edited', rotAmount: 1 });
});

test('an amount is never merged with the other side’s payments', async () => {
  storePatch({ amount: 500, payments: [{ ownerId: 'anna', amount: 500 }] });
  const payments = [{ ownerId: 'erik', amount: base.amount! }];

  const draft = await submitEdit({ payments }, async () => 'edited');

  expect(draft).toMatchObject({ amount: base.amount, payments });
});

test('a change that arrives while a question is open is kept', async () => {
  storePatch({ description: 'Stored' });

  const draft = await submitEdit({ description: 'Edited' }, async () => {
    storePatch({ rotAmount: 100 });
    return 'edited';
  });

  expect(draft).toMatchObject({ description: 'Edited', rotAmount: 100 });
});

test('cancelling a question commits nothing', async () => {
  storePatch({ description: 'Stored' });

  expect(await submitEdit({ description: 'Edited' }, async () => 'cancel')).toBeUndefined();
});

test('a permanently deleted entry comes back with all that the form shows', async () => {
  deleteEntries(ledger, homeId, [entryId]);
  purgeEntries(ledger, createStorageServices().files, homeId, [entryId]);

  const draft = await submitEdit({ description: 'Edited' }, jest.fn());

  expect(draft).toEqual({ ...base, description: 'Edited' });
});
