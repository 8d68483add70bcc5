import { eq } from 'drizzle-orm';

import {
  findWithTotals,
  listWithTotals,
  type WithTotals,
} from '@/features/entries/data/referenceTotals';
import type { Database } from '@/ledger/database';
import { deleteRecords, patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { findEntity, listRecords } from '@/ledger/readRecords';
import type { Company } from '@/ledger/records';
import { entries } from '@/ledger/schema/entryTables';
import { writeRecords } from '@/ledger/writeRecords';

export function listCompanies(database: Database, homeId: string): WithTotals<'company'>[] {
  return listWithTotals(database, homeId, 'company');
}

export function findCompany(
  database: Database,
  homeId: string,
  companyId: string | null,
): WithTotals<'company'> | null {
  return companyId === null ? null : findWithTotals(database, homeId, 'company', companyId);
}

/** Without `companyId`, adds a company. */
export function saveCompany(
  ledger: Ledger,
  homeId: string,
  companyId: string | undefined,
  fields: Pick<Company, 'name' | 'phone' | 'orgNumber'>,
): void {
  const data = { ...fields, importBatchId: null };
  writeRecords(ledger, homeId, [{ type: 'company', id: companyId ?? ledger.createId(), data }]);
}

/** The company's entries stay, and read as having no company. */
export function deleteCompany(ledger: Ledger, homeId: string, companyId: string): void {
  deleteRecords(ledger, homeId, 'company', [companyId]);
}

/** Moves all entries of `mergedId` to `keptId`, which also gains the details that it lacks. */
export function mergeCompanies(
  ledger: Ledger,
  homeId: string,
  keptId: string,
  mergedId: string,
): void {
  const merged = findEntity(ledger.database, homeId, 'company', mergedId);
  const records = listRecords(ledger.database, homeId, 'entry', eq(entries.companyId, mergedId));
  const entryIds = records.map((record) => record.id);
  ledger.runTransaction(() => {
    patchRecords(ledger, homeId, 'entry', entryIds, () => ({ companyId: keptId }));
    patchRecords(ledger, homeId, 'company', [keptId], (kept) => ({
      phone: kept.phone ?? merged?.phone ?? null,
      orgNumber: kept.orgNumber ?? merged?.orgNumber ?? null,
      importBatchId: null,
    }));
    deleteCompany(ledger, homeId, mergedId);
  });
}
