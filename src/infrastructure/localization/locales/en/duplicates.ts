export default {
  title: 'Same cost twice?',
  badge: 'Possible duplicate',
  compare: 'Possible duplicate: compare',
  banner: '%{count} possible duplicates',
  listTitle: 'Possible duplicates',
  listHint:
    'A cost may be deducted only once. Tap an entry to compare it with the one it resembles.',
  none: { title: 'No possible duplicates', message: 'No two entries look like the same cost.' },
  resolved: {
    title: 'Nothing to compare',
    message: 'This entry is no longer a possible duplicate.',
  },
  sameAmount: 'The amounts are the same and the dates are close. A cost may be deducted only once.',
  afterRot:
    'One amount equals the other after ROT, like an invoice and its payment. A cost may be deducted only once.',
  entryNumber: 'Entry %{number}',
  open: 'Open %{name}, %{origin}',
  receiptCount: { one: '1 file', other: '%{count} files' },
  noReceipt: 'No receipt',
  imported: 'Imported',
  keep: 'Use as base',
  keepBoth: 'Keep both',
  merge: 'Merge',
  result: 'Merged: %{result}',
  mergeHint:
    'A merge keeps the entry that you chose, fills its empty fields from the other, and gathers all receipts on it.',
  mergeTitle: 'Merge into one entry?',
  mergeMessage: 'It will read %{result}. The other entry goes to Recently deleted.',
};
