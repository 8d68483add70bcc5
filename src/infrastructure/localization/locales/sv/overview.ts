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
  interrupted: {
    import: {
      title: 'Importen avbröts',
      message:
        'Stomme stängdes under importen. Dina utgifter och din fil finns kvar. Välj filen igen, så hoppas redan sparade rader över.',
      retry: 'Importera igen',
    },
    restore: {
      title: 'Återställningen avbröts',
      message:
        'Stomme stängdes under återställningen. Dina utgifter och din export finns kvar. Välj exporten igen för att slutföra.',
      retry: 'Återställ igen',
    },
  },
  empty: {
    title: 'Inga utgifter än',
    message: 'Fota ett kvitto, så fyller Stomme i belopp, datum, företag och ROT-avdrag.',
    capture: 'Fota kvitto',
    import: 'Importera gamla kvitton',
  },
} satisfies typeof en;
