import type en from '../en/more';

export default {
  home: 'Bostaden',
  rooms: 'Rum',
  companies: 'Företag',
  projects: 'Projekt',
  payers: 'Betalare',
  sale: 'Försäljning',
  saleSubtitle: 'Avdrag, skatt och underlag som PDF',
  homeAndOwners: 'Bostad och ägare',
  sharing: 'Delning',
  sharingSubtitle: 'Bjud in en delägare eller gå med',
  data: 'Dina uppgifter',
  import: 'Importera gamla kvitton',
  importHistory: 'Tidigare importer',
  export: 'Exportera',
  restore: 'Återställ från export',
  sync: 'Synkning',
  recentlyDeleted: 'Senast raderade',
  app: 'Stomme',
  help: 'Vad får jag dra av?',
  about: 'Om Stomme',
} satisfies typeof en;
