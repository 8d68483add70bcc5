import type { CoreServices } from '@/infrastructure/services/coreServices';
import type { SyncServices } from '@/infrastructure/services/syncServices';
import type { Ledger } from '@/ledger/ledger';

export interface SyncContext {
  ledger: Ledger;
  services: SyncServices & Pick<CoreServices, 'files' | 'keyValueStorage' | 'computeSha256'>;
}
