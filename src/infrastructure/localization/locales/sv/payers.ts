import type en from '../en/payers';

export default {
  allYears: 'Alla år',
  total: 'Betalt efter avdrag',
  paidAgainstShare: 'Betalt %{paid} · äger %{share}',
  unassigned: 'Saknar betalare',
  toEvenOut: 'För att jämna ut',
  settlement: '%{from} betalar %{amount} till %{to}.',
  even: 'Alla har betalat sin andel',
  note: 'Räknat på det som faktiskt har betalats, efter ROT och andra avdrag. Strecket i stapeln visar ägarandelen.',
  empty: {
    title: 'Inga betalningar än',
    message: 'När det finns utgifter ser du här vad varje ägare har betalat jämfört med sin andel.',
  },
} satisfies typeof en;
