import { toHex } from '@exodus/bytes/hex.js';
import { randomUUID } from 'expo-crypto';

import type { CoreServices } from '@/infrastructure/services/coreServices';
import type { Database } from '@/ledger/database';

import { createMemoryFileStore } from './createMemoryFileStore';
import { createMemoryStorage } from './createMemoryStorage';
import { showQueuedDialog } from './DialogHost';
import { TextDatePicker } from './TextDatePicker';

function createBlobUri(fileName: string, bytes: Uint8Array): string {
  const type = fileName.endsWith('.pdf') ? 'application/pdf' : '';
  return URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type }));
}

/** The preview keeps everything in memory, so a reload starts its scenario over. */
export function createCoreStandIns(database: Database): CoreServices {
  return {
    language: navigator.language.startsWith('sv') ? 'sv' : 'en',
    openDatabase: async () => database,
    files: createMemoryFileStore(createBlobUri),
    keyValueStorage: createMemoryStorage(),
    getTime: () => Date.now(),
    createId: randomUUID,
    computeSha256: async (bytes) =>
      toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', new Uint8Array(bytes)))),
    showDialog: showQueuedDialog,
    DatePicker: TextDatePicker,
  };
}
