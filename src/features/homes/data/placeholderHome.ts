import { t } from '@/infrastructure/localization/translate';
import { eraseHomeRows, updateHomeState } from '@/ledger/homeState';
import type { Ledger } from '@/ledger/ledger';
import { HOME_DEFAULTS } from '@/ledger/recordDefaults';
import { HOME_RECORD_ID } from '@/ledger/records';
import { writeRecords } from '@/ledger/writeRecords';

import { listHomes } from './listHomes';

function createPlaceholderHome(ledger: Ledger): void {
  const homeId = ledger.createId();
  const owner = {
    id: ledger.createId(),
    name: t('common.placeholderHome.ownerName'),
    sharePct: 100,
    deferredGain: 0,
  };
  const name = t('common.placeholderHome.name');
  const data = { ...HOME_DEFAULTS, name, owners: [owner], createdAt: ledger.getTime() };
  ledger.runTransaction(() => {
    writeRecords(ledger, homeId, [{ type: 'home', id: HOME_RECORD_ID, data }]);
    updateHomeState(ledger, homeId, { isPlaceholder: true, deviceOwnerId: owner.id });
  });
}

/** Keeps a home available for Capture: an untouched placeholder, until another home exists. */
export function reconcilePlaceholderHome(ledger: Ledger): void {
  const homes = listHomes(ledger.database);
  const placeholder = homes.find((home) => home.isPlaceholder);
  if (homes.length === 0) createPlaceholderHome(ledger);
  else if (placeholder && homes.length > 1) eraseHomeRows(ledger, placeholder.id);
}
