import type en from '../en/entries';

export default {
  search: 'Sök företag, text eller belopp',
  add: 'Lägg till en utgift för hand',
  untitled: 'Utan beskrivning',
  unknownMonth: '%{year}, okänd månad',
  refund: 'Återbetalning',
  rot: 'ROT %{amount}',
  otherReduction: 'Andra avdrag %{amount}',
  missing: 'Saknar %{fields}',
  empty: {
    title: 'Inga utgifter än',
    message: 'Här samlas alla kvitton som du sparar, månad för månad.',
    capture: 'Fota ett kvitto',
  },
  emptyList: {
    title: 'Inga utgifter här',
    message: 'Det finns inget kvar i den här listan. Alla dina utgifter finns under Utgifter.',
  },
  noMatch: {
    searchHint:
      'Kontrollera stavningen, eller prova ett företag, ett ord på kvittot eller ett belopp.',
    filterHint: 'Ingen utgift stämmer med allt du har valt. Ta bort ett filter för att se fler.',
    showAll: 'Visa alla utgifter',
  },
  filter: {
    year: 'År',
    roomId: 'Rum',
    projectId: 'Projekt',
    isIncomplete: 'Att komplettera',
    hasNoReceipt: 'Utan kvitto',
    isPossibleDuplicate: 'Möjlig dubblett',
    remove: 'Ta bort filter: %{label}',
  },
  unassigned: { room: 'Inget rum', project: 'Inget projekt' },
  field: {
    amount: 'Belopp',
    rotAmount: 'ROT-avdrag',
    date: 'Datum',
    company: 'Företag',
    description: 'Beskrivning',
    deductionClass: 'Avdragstyp',
    room: 'Rum',
    project: 'Projekt',
    part: 'Byggdel',
    payments: 'Betalare',
    otherReductionAmount: 'Andra avdrag och bidrag',
    excludedAmount: 'Hör inte till bostaden',
    replacementCost: 'Kostnad för ett likvärdigt byte',
    condition: 'Skick',
    isSuperseded: 'Har gjorts om eller tagits bort',
    refundOf: 'Gäller köpet',
  },
  value: {
    empty: 'tomt',
    formerOwner: 'Tidigare ägare',
    maintenance: '%{part}, bara underhåll',
    condition: '%{atPurchase} vid köpet, %{atSale} vid försäljningen',
  },
  delete: {
    title: { one: 'Vill du radera utgiften?', other: 'Vill du radera %{count} utgifter?' },
    message: {
      one: 'Du kan återställa den från Senast raderade under Mer.',
      other: 'Du kan återställa dem från Senast raderade under Mer.',
    },
  },
  selection: {
    start: 'Markera',
    none: 'Välj utgifter',
    count: { one: '1 markerad', other: '%{count} markerade' },
    all: 'Markera alla',
    clear: 'Avmarkera',
    equal: 'Dela lika',
    byShare: 'Efter ägarandel',
    editTitle: { one: 'Vill du ändra utgiften?', other: 'Vill du ändra %{count} utgifter?' },
    editConfirm: 'Ändra',
  },
  move: {
    button: 'Flytta',
    sheetTitle: 'Flytta till en annan bostad',
    title: {
      one: 'Vill du flytta utgiften till %{name}?',
      other: 'Vill du flytta %{count} utgifter till %{name}?',
    },
    message:
      'Kvitton, företag och kopplade återbetalningar följer med. Rum, projekt och betalare töms, eftersom de hör till den här bostaden.',
    sharedMessage:
      'För delägarna ser det ut som en radering. Berätta om flytten, så att ingen återställer något.',
    downloading: 'Hämtar kvitton',
    missingTitle: 'Inget flyttades',
    missingMessage: {
      one: 'Ett kvitto har inte kommit till den här telefonen än och skulle inte följa med. Kontrollera anslutningen och försök igen.',
      other:
        '%{count} kvitton har inte kommit till den här telefonen än och skulle inte följa med. Kontrollera anslutningen och försök igen.',
    },
  },
  deleted: {
    title: 'Senast raderade',
    hint: 'Raderade utgifter räknas inte med i någon summa. De behåller sina kvitton tills du raderar dem permanent.',
    emptyTitle: 'Inget raderat',
    emptyMessage: 'En utgift som du raderar hamnar här med sina kvitton, så att du kan ångra dig.',
    deletedOn: 'Raderad %{date}',
    movedTo: 'Flyttad till %{name}',
    sheetTitle: 'Raderad utgift',
    movedTitle: 'Flyttad utgift',
    countsIn: 'Den räknas nu i %{name}',
    movedMessage:
      'En kostnad får bara räknas i en bostad. Vill du återställa den hit måste du först radera den där.',
    restore: 'Återställ',
    restoreTogether: 'Återställ de %{count} som raderades samtidigt',
    purge: 'Radera permanent',
    purgeAll: 'Radera alla permanent',
    purgeTitle: {
      one: 'Vill du radera utgiften permanent?',
      other: 'Vill du radera %{count} utgifter permanent?',
    },
    purgeMessage:
      'Kvitton och historik raderas också, på alla enheter som har bostaden. Det går inte att ångra. En dold kopia ligger kvar i iCloud tills bostaden raderas.',
  },
  history: {
    title: 'Historik',
    hint: 'Tidigare versioner som finns på den här telefonen, och hur de skiljer sig från utgiften som den är nu.',
    then: 'Då',
    now: 'Nu',
    restore: 'Återställ den här versionen',
    restoreTitle: 'Vill du återställa versionen?',
    restoreMessage: 'Den nuvarande versionen sparas i historiken. Kvittona påverkas inte.',
    empty: {
      title: 'Inga tidigare versioner',
      message: 'När du eller en delägare ändrar utgiften sparas den tidigare versionen här.',
    },
    gone: {
      title: 'Utgiften finns inte här',
      message:
        'Den har raderats eller flyttats till en annan bostad. Titta i Senast raderade under Mer.',
    },
  },
} satisfies typeof en;
