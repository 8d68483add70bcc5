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
  empty: {
    title: 'No entries yet',
    message: 'Photograph a receipt and Stomme fills in the amount, date, company and ROT.',
    capture: 'Capture',
    import: 'Import old receipts',
  },
};
