import { ENTRY_DEFAULTS } from '@/ledger/recordDefaults';
import type { Entry } from '@/ledger/records';

/** References by name, so that a new company, room or project exists only once it is saved. */
export interface ReferenceNames {
  companyName: string;
  roomName: string;
  projectName: string;
}

/**
 * The values that the form edits. The values of one group only make sense together, and a group
 * has the name of its main `EntryField`.
 */
export const DRAFT_GROUPS = {
  amount: ['amount', 'payments'],
  description: ['description'],
  company: ['companyName'],
  date: ['date', 'datePrecision'],
  rotAmount: ['rotAmount'],
  refundOf: ['refundOfEntryId'],
  deductionClass: ['deductionClass', 'replacementCost'],
  room: ['roomName'],
  project: ['projectName'],
  part: ['partId', 'isMaintenanceOnly'],
  otherReductionAmount: ['otherReductionAmount'],
  excludedAmount: ['excludedAmount'],
  condition: ['conditionAtPurchase', 'conditionAtSale'],
  isSuperseded: ['isSuperseded'],
} as const;

export type DraftGroup = keyof typeof DRAFT_GROUPS;
export const DRAFT_GROUP_NAMES = Object.keys(DRAFT_GROUPS) as DraftGroup[];

export type EntryDraft = Pick<Entry & ReferenceNames, (typeof DRAFT_GROUPS)[DraftGroup][number]>;

/** Returns the fields of `source` that belong to `groups`. */
export function pickGroups(source: EntryDraft, groups: readonly DraftGroup[]): Partial<EntryDraft> {
  const fields = groups.flatMap((group) => DRAFT_GROUPS[group]);
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

export function createDraft(entry: typeof ENTRY_DEFAULTS, names: ReferenceNames): EntryDraft {
  return pickGroups({ ...entry, ...names }, DRAFT_GROUP_NAMES) as EntryDraft;
}

export const BLANK_DRAFT = createDraft(ENTRY_DEFAULTS, {
  companyName: '',
  roomName: '',
  projectName: '',
});

/** The order of payments has no meaning. */
function serializeGroup(draft: EntryDraft, group: DraftGroup): string {
  const payments = [...draft.payments].sort((a, b) => (a.ownerId < b.ownerId ? -1 : 1));
  return JSON.stringify(pickGroups({ ...draft, payments }, [group]));
}

export function listChangedGroups(before: EntryDraft, after: EntryDraft): DraftGroup[] {
  return DRAFT_GROUP_NAMES.filter(
    (group) => serializeGroup(before, group) !== serializeGroup(after, group),
  );
}

/** True for a captured receipt that nobody has filled in yet. */
export function isBlankDraft(draft: EntryDraft): boolean {
  return listChangedGroups(BLANK_DRAFT, draft).length === 0;
}

/** True when the reductions and the excluded part add up to more than the amount. */
export function hasExcessParts(draft: EntryDraft): boolean {
  const partsAmount = draft.rotAmount + draft.otherReductionAmount + draft.excludedAmount;
  return draft.amount !== null && partsAmount > Math.abs(draft.amount);
}
