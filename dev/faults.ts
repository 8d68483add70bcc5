import { sql } from 'drizzle-orm';

import { listHomes } from '@/features/homes/data/listHomes';
import { markWorkStarted } from '@/features/interruptions/data/workMarker';
import type { Services } from '@/infrastructure/services/services';
import { updateHomeState } from '@/ledger/homeState';
import { createLedger } from '@/ledger/ledger';
import { attachments } from '@/ledger/schema/entryTables';

type Fault = (services: Services) => void | Promise<void>;

const SLOW_WRITE_DELAY_MS = 60_000;

const FAULTS: Record<string, Fault> = {
  fullDisk({ files }) {
    files.writeAttachment = () => Promise.reject(new Error('No space left on device'));
  },
  async fullDatabase({ openDatabase }) {
    (await openDatabase()).run(
      sql`create trigger fullDatabase before insert on entries
          begin select raise(abort, 'database or disk is full'); end`,
    );
  },
  slowDisk({ files }) {
    const { writeAttachment } = files;
    files.writeAttachment = async (localPath, bytes) => {
      await new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_DELAY_MS));
      await writeAttachment(localPath, bytes);
    };
  },
  async damagedFiles({ files }) {
    const uri = await files.writeTemporaryFile('damaged.jpg', new Uint8Array(1));
    files.findAttachmentUri = () => uri;
  },
  async missingFiles({ files, openDatabase }) {
    const rows = (await openDatabase()).select().from(attachments).all();
    for (const { localPath } of rows) files.deleteAttachment(localPath);
  },
  interruptedImport: ({ keyValueStorage }) => markWorkStarted(keyValueStorage, 'import'),
  interruptedRestore: ({ keyValueStorage }) => markWorkStarted(keyValueStorage, 'restore'),
  async noWritableHome(services) {
    const ledger = createLedger({ ...services, database: await services.openDatabase() });
    for (const home of listHomes(ledger.database)) {
      updateHomeState(ledger, home.id, { isReadOnly: true });
    }
  },
};

/** Applies `?fault=NAME`, if given, to the stand-ins of a loaded scenario. */
export async function injectFault(services: Services): Promise<void> {
  const name = new URLSearchParams(location.search).get('fault');
  if (name === null) return;
  const fault = FAULTS[name];
  if (!fault) {
    throw new Error(`Unknown fault ${name}; expected one of ${Object.keys(FAULTS).join(', ')}`);
  }
  await fault(services);
}
