import type en from '../en/rooms';

export default {
  add: 'Lägg till rum',
  formTitle: 'Rum',
  name: 'Namn',
  namePlaceholder: 'Till exempel kök eller altan',
  total: 'Lagt på rummet',
  noEntries: 'Inga arbeten är kopplade till rummet än.',
  delete: 'Radera rummet',
  deleteMessage: 'Utgifter och kvitton finns kvar, utan rum. Rummets sparade färger raderas.',
  empty: {
    title: 'Inga rum än',
    message: 'Se vad varje rum har kostat och kom ihåg vilken färg du målade med.',
  },
  paint: {
    title: 'Färg',
    add: 'Lägg till färg',
    colourCode: 'Kulör',
    colourCodeHint: 'NCS-kod eller namn, till exempel NCS S 0502-Y.',
    colourCodeMissing: 'Skriv en färgkod eller ett namn.',
    brand: 'Märke',
    gloss: 'Glans',
    glossValue: 'glans\u00a0%{gloss}',
    surface: 'Yta',
    surfaceHint: 'Till exempel väggar, tak eller snickerier.',
    receipt: 'Kvitto',
    chooseReceipt: 'Välj kvitto',
    unlinkReceipt: 'Ta bort kopplingen',
    delete: 'Radera färgen',
    deleteMessage: 'Ett kopplat kvitto finns kvar.',
  },
} satisfies typeof en;
