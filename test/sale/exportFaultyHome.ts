import { formatLedgerFile } from '@/features/export/domain/ledgerFile';
import { updateSaleScenario } from '@/features/sale/data/saleScenario';
import { MAX_VOLUME_BYTES } from '@/features/sale/domain/pdf/appendices';
import { listRecords } from '@/ledger/readRecords';
import { RECORD_TYPES, type RecordType } from '@/ledger/records';
import type { FileContent } from '@dev/standIns/createMemoryShareInbox';

import { createStorageServices, createTestLedger } from '../createTestLedger';
import { addAttachment, addCompany, addEntry, addHome, addRoom, ANNA, ERIK } from '../factories';
import { SALE_SCENARIO } from './saleFactories';
import { createInvoicePdf } from './sampleFiles';
import { createZip } from '../restore/zipFiles';

/**
 * Exports a home that is sold at a loss, with a year under the threshold, an entry to fix, an
 * unlinked refund and a room that was repaired twice. Its PDF has two volumes and a damaged file.
 */
export async function exportFaultyHome(): Promise<FileContent> {
  const ledger = await createTestLedger();
  const services = createStorageServices();
  const homeId = addHome(ledger, { owners: [{ ...ANNA, deferredGain: 240_000_00 }, ERIK] });
  updateSaleScenario(ledger, homeId, { ...SALE_SCENARIO, price: 1_950_000_00 });
  const companyId = addCompany(ledger, homeId, 'Ekdala Bygg AB');
  const roomId = addRoom(ledger, homeId, 'Hall');
  const repair = {
    deductionClass: 'repair',
    roomId,
    conditionAtPurchase: 1,
    conditionAtSale: 4,
  } as const;
  // prettier-ignore
  for (const entry of [
    { id: 'deck', date: '2020-06-22', description: 'Altan', amount: 48_000_00, replacementCost: 0 },
    { ...repair, date: '2022-03-01', description: 'Tapetsering', amount: 8_400_00 },
    { date: '2025-05-01', description: 'Marksten', amount: 4_000_00 },
    { date: '2025-08-01', description: 'Belysning', amount: 2_100_00, deductionClass: 'unset' },
    { date: '2025-09-01', description: 'Eluttag', amount: 1_200_00, rotAmount: 3_600_00 },
    { ...repair, id: 'floor', description: 'Nytt golv', amount: 23_000_00 },
    { date: '2026-05-20', description: 'Retur, golv', amount: -1_450_00, deductionClass: 'repair' },
  ] as const) {
    addEntry(ledger, homeId, { companyId, ...entry });
  }
  const invoice = await createInvoicePdf(['Faktura']);
  await addAttachment(ledger, services, homeId, invoice, { entryId: 'deck', kind: 'pdf' });
  const photo = Uint8Array.of(1);
  await addAttachment(ledger, services, homeId, photo, {
    entryId: 'floor',
    byteCount: MAX_VOLUME_BYTES,
  });

  // Playwright cannot run the dynamic import in `createZipExport`.
  const records = RECORD_TYPES.flatMap((type) =>
    listRecords<RecordType>(ledger.database, homeId, type),
  );
  const content = { homeId, exportedAt: ledger.getTime(), volumeCount: 1, files: [], records };
  const ledgerText = await formatLedgerFile(content, services.computeSha256);
  return createZip({ 'ledger.json': ledgerText, invoice, photo });
}
