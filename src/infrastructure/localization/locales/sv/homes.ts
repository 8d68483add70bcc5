import type en from '../en/homes';

export default {
  since: 'sedan %{year}',
  switchLabel: '%{name}, byt bostad',
  switcherTitle: 'Dina bostäder',
  addHome: 'Lägg till bostad',
  editHome: 'Ändra %{name}',
  readOnlyBadge: 'Skrivskyddad',
  deviceOwner: {
    question: 'Vem använder den här telefonen?',
    hint: 'Den ägaren står som betalare på nya utgifter.',
  },
  setUp: {
    title: 'Berätta om din bostad',
    message: 'Köpdatum och pris avgör vad du får dra av.',
  },
  form: {
    newTitle: 'Ny bostad',
    editTitle: 'Bostad och ägare',
    name: 'Namn',
    namePlaceholder: 'Till exempel gatuadressen',
    type: 'Typ av bostad',
    purchase: 'Köpet',
    purchaseDate: 'Kontraktsdatum',
    purchasePrice: 'Inköpspris',
    inheritedNote:
      'Har du ärvt bostaden eller fått den i gåva anger du den förra ägarens köpdatum och pris.',
    owners: 'Ägare',
    ownerName: 'Ägare %{number}',
    ownerShare: 'Andel',
    ownerShareLabel: 'Andel för ägare %{number}',
    addOwner: 'Lägg till ägare',
    removeOwner: 'Ta bort ägare %{number}',
    shareInvalid: 'Skriv 0–100.',
    shareTotalInvalid: 'Andelarna blir %{total}. De ska bli 100 %.',
    forSale: 'Inför försäljningen',
    purchaseCosts: 'Utgifter vid köpet',
    purchaseCostsHint: 'Till exempel lagfart och pantbrev.',
    propertyDesignation: 'Fastighetsbeteckning',
    flatDesignation: 'Förening och lägenhetsnummer',
    wasNewAtPurchase: 'Nybyggd vid köpet',
    wasNewAtPurchaseHint: 'Då får reparationer inte dras av.',
    isUnqualifiedAssociation: 'Oäkta bostadsrättsförening',
    isUnqualifiedAssociationHint: 'En större del av vinsten beskattas.',
    deferredGain: 'Tidigare uppskov, %{name}',
    deferredGainHint: 'Uppskov från försäljningen av en tidigare bostad. Det läggs till vinsten.',
    hasErrors: 'Kontrollera de markerade fälten.',
  },
  removeOwner: {
    title: 'Vem tar över betalningarna?',
    message: {
      one: '%{name} har betalat 1 utgift. Betalningen flyttas till den ägare du väljer.',
      other:
        '%{name} har betalat %{count} utgifter. Betalningarna flyttas till den ägare du väljer.',
    },
  },
  delete: {
    action: 'Radera bostaden',
    title: 'Radera %{name}?',
    message: {
      one: 'Bostadens utgift och alla kvitton raderas, här och på dina andra enheter. Det går inte att ångra.',
      other:
        'Bostadens %{count} utgifter och alla kvitton raderas, här och på dina andra enheter. Det går inte att ångra.',
    },
    sharedNote:
      'Har du delat bostaden upphör delningen, och delägarna behåller en skrivskyddad kopia. Är du inbjuden lämnar du bara bostaden.',
    typeName: 'Skriv ”%{name}” för att bekräfta',
    exportFirst: 'Exportera först',
    confirm: 'Radera permanent',
  },
} satisfies typeof en;
