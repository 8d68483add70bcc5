export default {
  allYears: 'All years',
  total: 'Paid after reductions',
  paidAgainstShare: 'Paid %{paid} · owns %{share}',
  unassigned: 'No payer yet',
  toEvenOut: 'To even it out',
  settlement: '%{from} pays %{amount} to %{to}.',
  even: 'Everyone has paid their share',
  note: 'Based on what was actually paid, after ROT and other reductions. The mark on a bar is the ownership share.',
  empty: {
    title: 'No payments yet',
    message:
      'Once you have entries, this shows what each owner has paid compared with their share.',
  },
};
