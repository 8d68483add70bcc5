import type en from '../en/export';

export default {
  title: 'Exportera',
  attachments: 'Bilagor',
  size: 'Storlek',
  volume: 'Del %{number} av %{total}',
  missingFiles: 'Bilagor som saknas',
  missingCount: { one: '1 bilaga saknas', other: '%{count} bilagor saknas' },
  note: 'Det är alltid gratis att exportera, och filerna går att öppna utan Stomme.',
  csv: {
    title: 'Utgifterna som kalkylark',
    hint: 'En CSV-fil för Excel, Numbers eller Google Kalkylark',
  },
  zip: {
    title: 'Allt, med kvitton',
    hint: 'En zip-fil med alla bilagor och kalkylark. Stomme kan återställa bostaden från den.',
    creating: 'Packar kvitton och kalkylark',
  },
  result: {
    title: 'Exporten är klar att spara',
    message: {
      one: 'Spara den utanför telefonen, till exempel i iCloud Drive eller på en dator.',
      other: 'Den består av %{count} delar. Spara alla i samma mapp, utanför telefonen.',
    },
    missingMessage:
      'Filerna längst ned gick inte att hämta till telefonen. Exportera igen när den har synkroniserats, eller från enheten där bilagorna finns.',
    save: 'Spara eller dela',
    saveAgain: 'Tryck för att spara igen',
    note: 'Exporten har inget lösenord. Alla som får den kan läsa dina kvitton.',
  },
  saveAll: {
    label: 'Spara alla i en mapp',
    saving: 'Sparar filerna',
    saved: 'Alla delar är sparade',
    savedMessage: 'De %{total} filerna ligger i den nya mappen ”%{name}”.',
  },
  restore: {
    title: 'Återställ',
    introTitle: 'Få tillbaka en bostad',
    introMessage:
      'Välj zip-filen som du har exporterat från Stomme. Består den av flera delar väljer du alla på en gång.',
    pick: 'Välj export',
    pickAgain: 'Välj andra filer',
    inspecting: 'Kontrollerar exporten',
    inspectingNote: 'Inget ändras i telefonen förrän du har sett innehållet och bekräftat.',
    exportedAt: 'Exporterad',
    note: 'Inget skrivs över med äldre uppgifter. Finns bostaden redan i telefonen gäller fortfarande det du har lagt till, ändrat eller raderat efter exporten.',
    missingVolumes:
      'Det som saknas hör till del %{numbers} av %{total}, som du kan återställa senare. Utgifterna påverkas inte.',
    missingMessage: 'Utgifterna påverkas inte.',
    neverExported: 'Saknades redan när exporten gjordes',
    confirm: 'Återställ',
    restoring: 'Återställer bostaden',
    restored: { title: 'Bostaden är återställd', message: '%{name} är nu vald bostad.' },
    unchanged: {
      title: 'Inget nytt att återställa',
      message:
        '%{name} har redan allt som finns i filerna. Utgifter som du har raderat sedan dess finns under Mer, Senast raderade.',
    },
    showHome: 'Visa bostaden',
    refused: 'Inget har återställts eller ändrats',
    refusal: {
      damaged:
        '”%{name}” är skadad, ofullständig eller inte en zip-fil. Hämta den igen eller välj en annan kopia.',
      damagedFile:
        '”%{path}” i ”%{name}” är skadad eller har ändrats efter exporten. Välj en annan kopia. Är det en bilaga kan du också packa upp zip-filen, ta bort bilagan och komprimera mappen igen.',
      locked: '”%{name}” har ett lösenord. Packa upp den och komprimera mappen igen utan lösenord.',
      tooLarge:
        '”%{name}” är för stor. En zip-fil får innehålla högst %{zipLimit} uppackad, och %{fileLimit} i en enskild fil. Välj delarna så som Stomme sparade dem.',
      unsafePath:
        '”%{name}” innehåller en sökväg utanför sin egen mapp (%{path}), och det gör aldrig en export från Stomme. Välj originalfilen.',
      notAnExport:
        '”%{name}” är ingen export från Stomme: appens ledger.json saknas. Innehåller den andra zip-filer packar du upp den och väljer dem.',
      tooNew:
        '”%{name}” gjordes med en nyare version av Stomme. Uppdatera appen i App Store och försök igen.',
      differentExports:
        '”%{name}” hör till en annan export än resten av det du valde. Välj delarna från en export i taget.',
    },
  },
} satisfies typeof en;
