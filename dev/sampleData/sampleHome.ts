import { createReferenceResolver } from '@/features/entries/data/createReferenceResolver';
import { createPayments, type PayerChoice } from '@/features/entries/domain/payments';
import { updateHomeState } from '@/ledger/homeState';
import type { Ledger } from '@/ledger/ledger';
import { ENTRY_DEFAULTS, HOME_DEFAULTS } from '@/ledger/recordDefaults';
import { type Entry, type Home, HOME_RECORD_ID, type Owner } from '@/ledger/records';
import { type RecordChange, writeRecords } from '@/ledger/writeRecords';

/** An entry that names its company, room and project. */
export interface SampleEntry extends Partial<Entry> {
  company?: string;
  room?: string;
  project?: string;
  payer?: PayerChoice;
}

export interface SampleHome {
  home: Partial<Home> & Pick<Home, 'id' | 'name' | 'owners'>;
  /** Written before the entries, which find companies and projects among them by name. */
  records: RecordChange[];
  entries: SampleEntry[];
}

export const SAMPLE_OWNERS: Owner[] = [
  { id: 'anna', name: 'Anna', sharePct: 50, deferredGain: 0 },
  { id: 'erik', name: 'Erik', sharePct: 50, deferredGain: 0 },
];

export function writeSampleHome(ledger: Ledger, { home, records, entries }: SampleHome): void {
  const createdAt = ledger.getTime();
  const data = { ...HOME_DEFAULTS, createdAt, ...home };
  writeRecords(ledger, home.id, [{ type: 'home', id: HOME_RECORD_ID, data }, ...records]);
  updateHomeState(ledger, home.id, { deviceOwnerId: home.owners[0]?.id });

  const { resolveName, changes } = createReferenceResolver(ledger, home.id);
  const entryChanges = entries.map((entry, index): RecordChange => {
    const { company = '', room = '', project = '', payer = 'byShare', ...fields } = entry;
    return {
      type: 'entry',
      id: entry.id ?? ledger.createId(),
      data: {
        ...ENTRY_DEFAULTS,
        companyId: resolveName('company', company),
        roomId: resolveName('room', room),
        projectId: resolveName('project', project),
        payments: createPayments(entry.amount ?? null, payer, home.owners),
        createdAt: createdAt - entries.length + index,
        ...fields,
      },
    };
  });
  writeRecords(ledger, home.id, [...changes, ...entryChanges]);
}
