import type en from '../en/overview';

export default {
  total: 'Totalt lagt på bostaden',
  ofWhichRot: 'Varav ROT',
  afterRot: 'Efter ROT',
  entries: 'Utgifter',
  incomplete: { one: '1 utgift att komplettera', other: '%{count} utgifter att komplettera' },
  perYear: 'Per år',
  perRoom: 'Per rum',
  perProject: 'Per projekt',
  noRoom: 'Utan rum',
  noProject: 'Utan projekt',
  showAll: 'Visa alla %{count}',
  sale: {
    title: 'Avdrag när du säljer',
    subtitle: 'Se hur mycket kvittona sänker skatten',
  },
  empty: {
    title: 'Inga utgifter än',
    message: 'Fota ett kvitto, så fyller Stomme i belopp, datum, företag och ROT-avdrag.',
    capture: 'Fota kvitto',
    import: 'Importera gamla kvitton',
  },
} satisfies typeof en;
