import type en from '../en/duplicates';

export default {
  title: 'Samma utgift två gånger?',
  badge: 'Möjlig dubblett',
  compare: 'Möjlig dubblett – jämför',
  banner: '%{count} möjliga dubbletter',
  listTitle: 'Möjliga dubbletter',
  listHint:
    'En kostnad får bara dras av en gång. Tryck på en utgift för att jämföra den med dubbletten.',
  none: {
    title: 'Inga möjliga dubbletter',
    message: 'Inga utgifter ser ut att vara samma kostnad.',
  },
  resolved: { title: 'Inget att jämföra', message: 'Utgiften är inte längre en möjlig dubblett.' },
  sameAmount:
    'Beloppen är lika och datumen ligger nära varandra. En kostnad får bara dras av en gång.',
  afterRot:
    'Det ena beloppet är det andra efter ROT, som en faktura och dess betalning. En kostnad får bara dras av en gång.',
  entryNumber: 'Utgift %{number}',
  open: 'Öppna %{name}, %{origin}',
  receiptCount: { one: '1 bilaga', other: '%{count} bilagor' },
  noReceipt: 'Utan kvitto',
  imported: 'Importerad',
  keep: 'Utgå från denna',
  keepBoth: 'Behåll båda',
  merge: 'Slå ihop',
  result: 'Slås ihop till %{result}',
  mergeHint:
    'När du slår ihop dem behålls utgiften du har valt. Tomma fält fylls i från den andra, och alla kvitton följer med.',
  mergeTitle: 'Vill du slå ihop dem till en utgift?',
  mergeMessage: 'Resultatet blir %{result}. Den andra utgiften hamnar i Senast raderade.',
} satisfies typeof en;
