import { eq } from 'drizzle-orm';

import type { Services } from '@/infrastructure/services/services';
import type { Database } from '@/ledger/database';
import { getHomeState } from '@/ledger/homeState';
import { deletedHomes } from '@/ledger/schema/homeTables';

function isRestorable(database: Database, homeId: string): boolean {
  const deletion = database
    .select()
    .from(deletedHomes)
    .where(eq(deletedHomes.homeId, homeId))
    .get();
  return deletion === undefined && !getHomeState(database, homeId).isReadOnly;
}

/**
 * Returns the id that an export of `homeId` is restored under. A deleted or read-only home gets a
 * new id that is derived from the old one, so a repeated restore finds the same home again.
 */
export async function resolveTargetHomeId(
  database: Database,
  computeSha256: Services['computeSha256'],
  homeId: string,
): Promise<string> {
  let targetId = homeId;
  while (!isRestorable(database, targetId)) {
    const digest = await computeSha256(new TextEncoder().encode(targetId));
    targetId = digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
  }
  return targetId;
}
