import { type DraftGroup, type EntryDraft, listChangedGroups, pickGroups } from './entryDraft';

export interface DraftMerge {
  /** Has the edited value in each conflicting group. */
  merged: EntryDraft;
  /** The groups that both sides changed, to different values. */
  conflicts: DraftGroup[];
}

/** A three-way merge of the form's `edited` draft with the `stored` one. Both stem from `base`. */
export function mergeDrafts(base: EntryDraft, edited: EntryDraft, stored: EntryDraft): DraftMerge {
  const editedGroups = listChangedGroups(base, edited);
  const storedGroups = listChangedGroups(base, stored);
  return {
    merged: { ...stored, ...pickGroups(edited, editedGroups) },
    conflicts: listChangedGroups(stored, edited).filter(
      (group) => editedGroups.includes(group) && storedGroups.includes(group),
    ),
  };
}
