import type { CloudSwitches } from '../standIns/createMemoryCloud';
import type { MemoryPurchase } from '../standIns/createMemoryPurchase';
import type { SharingStandIns } from '../standIns/createSharingStandIns';
import type { SyncStandIns } from '../standIns/createSyncStandIns';
import type { MemoryServer } from '../standIns/server/createMemoryServer';

type ActionsByLabel = Record<string, () => void>;

interface SwitchGroup {
  title: string;
  /** Each switch's options. The first is the stand-in's initial value. */
  switches: Record<string, ActionsByLabel>;
  actions?: ActionsByLabel;
}

const NO_YES = { no: false, yes: true };
const RATES = { never: 0, sometimes: 0.3, always: 1 };

function createOptions<Target, Key extends keyof Target>(
  target: Target,
  key: Key,
  valuesByLabel: Record<string, Target[Key]>,
): ActionsByLabel {
  return Object.fromEntries(
    Object.entries(valuesByLabel).map(([label, value]) => [
      label,
      () => void (target[key] = value),
    ]),
  );
}

function createServerGroup(server: MemoryServer | null): SwitchGroup {
  if (server === null) return { title: 'Real server (?server=fake has switches)', switches: {} };
  const { switches } = server;
  return {
    title: 'Server',
    switches: {
      Delay: createOptions(switches, 'delayMs', { none: 0, '3 s': 3_000, timeout: 600_000 }),
      Failure: createOptions(switches, 'failure', {
        none: 'none',
        'status 503': 'unavailable',
        'lost response': 'lostResponse',
      }),
      Refuses: createOptions(switches, 'isRefusing', NO_YES),
    },
  };
}

function createCloudGroup(switches: CloudSwitches): SwitchGroup {
  const accounts = { own: switches.account, off: null, other: new Map() };
  return {
    title: 'iCloud',
    switches: {
      Account: createOptions(switches, 'account', accounts),
      Full: createOptions(switches, 'isFull', NO_YES),
      Delays: createOptions(switches, 'delayRate', RATES),
      Repeats: createOptions(switches, 'repeatRate', RATES),
      Truncates: createOptions(switches, 'truncateRate', RATES),
      Evicts: createOptions(switches, 'evictRate', RATES),
    },
  };
}

function createPurchaseGroup({ switches, setState }: MemoryPurchase): SwitchGroup {
  return {
    title: 'App Store',
    switches: {
      Purchase: createOptions(switches, 'outcome', {
        succeeds: 'owned',
        'needs approval': 'pending',
        'is cancelled': 'none',
      }),
      Unreachable: createOptions(switches, 'isUnreachable', NO_YES),
      Restorable: createOptions(switches, 'isRestorable', NO_YES),
    },
    actions: { Approve: () => setState('owned'), Refund: () => setState('none') },
  };
}

export function createSwitchGroups(standIns: SyncStandIns & SharingStandIns): SwitchGroup[] {
  const { setConnected, server, cloudSwitches, purchase } = standIns;
  const connection = { online: () => setConnected(true), offline: () => setConnected(false) };
  return [
    { title: 'Network', switches: { Connection: connection } },
    createServerGroup(server),
    createCloudGroup(cloudSwitches),
    createPurchaseGroup(purchase),
  ];
}
