import { sql } from 'drizzle-orm';

import type { TransportName } from '@/features/sync/domain/syncJob';
import { MAX_RECOGNIZED_TEXT_LENGTH } from '@/ledger/records';

import {
  findJob,
  listDescriptions,
  readAttachmentFile,
  type SyncDevice,
  syncDevices,
} from '../createSyncDevice';
import { addAttachment, addEntry } from '../factories';
import { crashDuringSync } from './crashDuringSync';
import { createCoOwners, createOwnDevices, PHOTO_BYTES } from './createDevicePairs';

interface DevicePair {
  sender: SyncDevice;
  receiver: SyncDevice;
  senderHomeId: string;
  receiverHomeId: string;
}

async function createPair(transport: TransportName): Promise<DevicePair> {
  if (transport === 'icloud') {
    const { phone, tablet, homeId } = await createOwnDevices();
    return { sender: phone, receiver: tablet, senderHomeId: homeId, receiverHomeId: homeId };
  }
  const { inviter, member, homeId, memberHomeId } = await createCoOwners();
  return { sender: inviter, receiver: member, senderHomeId: homeId, receiverHomeId: memberHomeId };
}

/** Saves an entry with a photo on the sender, and returns a check that the receiver has both. */
async function addReceipt(pair: DevicePair, index = 0): Promise<() => Promise<void>> {
  const { ledger, services } = pair.sender;
  const description = `Kvitto ${index}`;
  const bytes = Uint8Array.of(index, ...PHOTO_BYTES);
  // The long text needs new database pages on the receiver.
  const recognizedText = 'x'.repeat(MAX_RECOGNIZED_TEXT_LENGTH);
  const entryId = addEntry(ledger, pair.senderHomeId, { description, recognizedText });
  const photo = await addAttachment(ledger, services, pair.senderHomeId, bytes, { entryId });
  return async () => {
    expect(listDescriptions(pair.receiver, pair.receiverHomeId)).toContain(description);
    expect(await readAttachmentFile(pair.receiver, photo.localPath)).toEqual(bytes);
  };
}

/** Makes every write that needs space fail, and returns a function that frees space again. */
const DISK_FAULTS = {
  database({ ledger }: SyncDevice) {
    ledger.database.get(sql`pragma max_page_count = 1`);
    return () => ledger.database.get(sql`pragma max_page_count = 1000000`);
  },
  files({ services }: SyncDevice) {
    const error = new Error('No space left on device');
    const writes = [
      jest.spyOn(services.files, 'writeAttachment').mockRejectedValue(error),
      jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(error),
    ];
    return () => writes.forEach((write) => write.mockRestore());
  },
};

describe.each(['icloud', 'server'] as const)('with the transport %s', (transport) => {
  test.each(['sender', 'receiver'] as const)(
    'a receipt arrives although the %s is killed at any step',
    async (role) => {
      const pair = await createPair(transport);
      for (let stepCount = 0, wasKilled = true; wasKilled; stepCount += 1) {
        const expectReceipt = await addReceipt(pair, stepCount);
        if (role === 'receiver') await syncDevices(pair.sender);

        wasKilled = await crashDuringSync(pair[role], stepCount);
        await syncDevices(pair.sender, pair.receiver);

        await expectReceipt();
      }
    },
  );

  describe.each(['database', 'files'] as const)('and no space for the %s', (fault) => {
    async function receiveOnFullDisk() {
      const pair = await createPair(transport);
      const expectReceipt = await addReceipt(pair);
      const freeSpace = DISK_FAULTS[fault](pair.receiver);
      await syncDevices(pair.sender, pair.receiver);
      return { ...pair, expectReceipt, freeSpace };
    }

    test('the job reports a full disk', async () => {
      const { receiver, receiverHomeId } = await receiveOnFullDisk();

      expect(findJob(receiver, receiverHomeId, transport)?.problem).toBe('storageFull');
    });

    test('the receipt arrives once there is space', async () => {
      const { receiver, expectReceipt, freeSpace } = await receiveOnFullDisk();

      freeSpace();
      await syncDevices(receiver, receiver);

      await expectReceipt();
    });
  });
});
