export default {
  total: 'Total spent on this home',
  ofWhichRot: 'Of which ROT',
  afterRot: 'After ROT',
  entries: 'Entries',
  incomplete: { one: '1 entry to complete', other: '%{count} entries to complete' },
  perYear: 'Per year',
  perRoom: 'Per room',
  perProject: 'Per project',
  noRoom: 'No room',
  noProject: 'No project',
  showAll: 'Show all %{count}',
  sale: {
    title: 'Deductions when you sell',
    subtitle: 'See how much your receipts lower the tax',
  },
  interrupted: {
    import: {
      title: 'The import was interrupted',
      message:
        'Stomme was closed during the import. Your entries and your file are safe. Choose the file again: rows that are already saved are skipped.',
      retry: 'Import again',
    },
    restore: {
      title: 'The restore was interrupted',
      message:
        'Stomme was closed during the restore. Your entries and your export are safe. Choose the export again to finish.',
      retry: 'Restore again',
    },
  },
  empty: {
    title: 'No entries yet',
    message: 'Photograph a receipt and Stomme fills in the amount, date, company and ROT.',
    capture: 'Capture',
    import: 'Import old receipts',
  },
};
