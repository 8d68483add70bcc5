import type en from '../en/companies';

export default {
  add: 'Lägg till företag',
  formTitle: 'Företag',
  search: 'Sök företag',
  name: 'Namn',
  phone: 'Telefon',
  orgNumber: 'Org.nummer',
  total: 'Totalt hos företaget',
  call: 'Ring %{phone}',
  callFailed: 'Det gick inte att ringa från den här enheten.',
  addPhone: 'Lägg till telefonnummer',
  noEntries: 'Inga utgifter hos företaget än.',
  delete: 'Radera företaget',
  deleteMessage:
    'Utgifter och kvitton finns kvar, men behöver ett nytt företag för att bli kompletta.',
  empty: {
    title: 'Inga företag än',
    message: 'Här samlas butikerna och hantverkarna från dina kvitton, med nummer att ringa.',
  },
  merge: {
    action: 'Slå ihop med annan stavning',
    title: 'Vilket är samma företag?',
    question: 'Slå ihop företagen?',
    message: 'Utgifterna hos %{otherName} flyttas till %{name}, och den stavningen tas bort.',
    confirm: 'Slå ihop',
  },
} satisfies typeof en;
