import type { CloudFiles } from '@/infrastructure/services/syncServices';

/** The files of one iCloud account, by path. Devices that share it sync with each other. */
export type CloudAccount = Map<string, Uint8Array>;

/** Each rate is the probability, 0–1, that one operation meets the fault. */
export interface CloudSwitches {
  /** Null when iCloud is off. */
  account: CloudAccount | null;
  isFull: boolean;
  /** A change in the account stays invisible for now, so files also arrive out of order. */
  delayRate: number;
  /** A written file also appears under a second name, as iCloud names a conflict. */
  repeatRate: number;
  /** A read returns the first half of the file. */
  truncateRate: number;
  /** A listed file is not on the device when it is read. */
  evictRate: number;
  getRandom: () => number;
}

export interface MemoryCloud {
  cloudFiles: CloudFiles;
  /** Mutable. */
  switches: CloudSwitches;
  /** Uploads what was written without a connection. */
  flushUploads: () => void;
}

interface Replica {
  files: CloudAccount;
  pendingUploads: (() => void)[];
}

/** One device's view of iCloud. As on iOS, writes succeed offline and are uploaded later. */
export function createMemoryCloud(account: CloudAccount, isConnected: () => boolean): MemoryCloud {
  const rates = { delayRate: 0, repeatRate: 0, truncateRate: 0, evictRate: 0 };
  const switches: CloudSwitches = { account, isFull: false, ...rates, getRandom: Math.random };
  const replicas = new Map<CloudAccount, Replica>();

  const hasFault = (rate: number): boolean => rate > 0 && switches.getRandom() < rate;

  function flushUploads(): void {
    if (!isConnected() || switches.account === null) return;
    for (const upload of replicas.get(switches.account)?.pendingUploads.splice(0) ?? []) upload();
  }

  /** Brings the paths that start with `prefix` up to date, as far as the faults allow. */
  function openReplica(prefix: string): Replica & { account: CloudAccount } {
    const { account } = switches;
    if (account === null) throw new Error('iCloud is off');
    const replica = replicas.get(account) ?? { files: new Map(), pendingUploads: [] };
    replicas.set(account, replica);
    flushUploads();
    for (const path of isConnected() ? new Set([...account.keys(), ...replica.files.keys()]) : []) {
      const bytes = account.get(path);
      const isChanged = path.startsWith(prefix) && bytes !== replica.files.get(path);
      if (!isChanged || hasFault(switches.delayRate)) continue;
      if (bytes) replica.files.set(path, bytes);
      else replica.files.delete(path);
    }
    return { ...replica, account };
  }

  function applyChange(prefix: string, change: (files: CloudAccount) => void): void {
    const { files, pendingUploads, account } = openReplica(prefix);
    change(files);
    pendingUploads.push(() => change(account));
    flushUploads();
  }

  async function readBytes(path: string): Promise<Uint8Array | null> {
    const bytes = openReplica(path).files.get(path);
    if (!bytes || hasFault(switches.evictRate)) return null;
    return hasFault(switches.truncateRate) ? bytes.slice(0, bytes.length / 2) : bytes;
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    if (switches.isFull) throw new Error('iCloud is full');
    applyChange(path, (files) => files.set(path, bytes));
    if (!hasFault(switches.repeatRate)) return;
    applyChange(path, (files) => files.set(path.replace(/(\.json)?$/, ' 2$1'), bytes));
  }

  const cloudFiles: CloudFiles = {
    isAvailable: async () => switches.account !== null,
    async listNames(directory) {
      const prefix = `${directory}/`;
      const paths = [...openReplica(prefix).files.keys()].filter((path) => path.startsWith(prefix));
      return [...new Set(paths.map((path) => path.slice(prefix.length).replace(/\/.*/, '')))];
    },
    readBytes,
    writeBytes,
    async readText(path) {
      const bytes = await readBytes(path);
      return bytes && new TextDecoder().decode(bytes);
    },
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    deleteDirectory: async (directory) =>
      applyChange(directory, (files) => {
        for (const path of files.keys()) if (path.startsWith(`${directory}/`)) files.delete(path);
      }),
  };

  return { cloudFiles, switches, flushUploads };
}
