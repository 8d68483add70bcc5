import { commitImport, type ImportResult } from '@/features/import/data/commitImport';
import type { ImportDraft } from '@/features/import/domain/draft';
import { patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { listEntities } from '@/ledger/readRecords';
import type { Entry, Home } from '@/ledger/records';
import { BACKGROUND_TASK, type TaskControl } from '@/lib/task';

import { readDraft } from './readDraft';
import { createTestClock, createTestLedger, type TestClock } from '../createTestLedger';
import { addHome } from '../factories';

const HEADER = 'Datum;Företag;Belopp;Beskrivning;Rum';
export const JULA = '2024-03-05;Jula;100;Skruv;Hall';
export const IKEA = '2024-04-05;IKEA;200;Luckor;Kök';

interface ImportFixture {
  clock: TestClock;
  ledger: Ledger;
  homeId: string;
  read: (...lines: string[]) => Promise<ImportDraft>;
  commit: (draft: ImportDraft, task?: TaskControl) => Promise<ImportResult>;
  importLines: (...lines: string[]) => Promise<ImportResult>;
  listEntries: () => Entry[];
  findEntryId: (description: string) => string;
  editEntry: (description: string, patch: Partial<Entry>) => void;
  listNames: (type: 'company' | 'room') => string[];
}

/** An empty home, and functions that import lines with the columns of `HEADER` into it. */
export async function setUpImport(home: Partial<Home> = {}): Promise<ImportFixture> {
  const clock = createTestClock();
  const ledger = await createTestLedger(clock);
  const homeId = addHome(ledger, home);
  const fixture: ImportFixture = {
    clock,
    ledger,
    homeId,
    read: (...lines) => readDraft([HEADER, ...lines].join('\n'), home.owners),
    commit: (draft, task = BACKGROUND_TASK) => commitImport(ledger, homeId, draft, task),
    importLines: async (...lines) => fixture.commit(await fixture.read(...lines)),
    listEntries: () => listEntities(ledger.database, homeId, 'entry'),
    findEntryId(description) {
      const entry = fixture.listEntries().find((other) => other.description === description);
      if (!entry) throw new Error(`No entry has the description "${description}"`);
      return entry.id;
    },
    editEntry: (description, patch) =>
      patchRecords(ledger, homeId, 'entry', [fixture.findEntryId(description)], () => patch),
    listNames: (type) => listEntities(ledger.database, homeId, type).map(({ name }) => name),
  };
  return fixture;
}
