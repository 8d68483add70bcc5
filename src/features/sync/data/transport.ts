import type { LedgerRecord } from '@/ledger/records';

import type { TransportName } from '../domain/syncJob';

/** One home's connection to one iCloud container or one share. */
export interface Link {
  homeId: string;
  transport: TransportName;
  remoteId: string;
}

export interface PulledPage {
  /** Not validated yet. */
  records: unknown[];
  hasMore: boolean;
  /** True when the transport lists changes that cannot be read yet. */
  isWaiting: boolean;
  /** Runs in the transaction that merges `records`. Null when the cursor has not moved. */
  saveCursor: (() => void) | null;
}

export interface RejectedRecord {
  record: LedgerRecord;
  reason: string;
}

export interface Transport {
  link: Link;
  pullPage: () => Promise<PulledPage>;
  /** Idempotent. Resolves with the records that the transport refuses to store. */
  pushRecords: (records: LedgerRecord[]) => Promise<RejectedRecord[]>;
  hasFile: (sha256: string) => Promise<boolean>;
  uploadFile: (sha256: string, bytes: Uint8Array) => Promise<void>;
  /** Resolves with unverified bytes, or with null when the file has not arrived. */
  downloadFile: (sha256: string) => Promise<Uint8Array | null>;
}
