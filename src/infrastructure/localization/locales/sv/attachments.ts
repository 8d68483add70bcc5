import type en from '../en/attachments';

export default {
  add: 'Lägg till bilaga',
  addFirst: 'Lägg till kvitto',
  addFirstHint: 'Ett foto eller en PDF',
  none: 'Ingen bilaga',
  position: 'Bilaga %{number} av %{total}',
  source: {
    camera: 'Ta ett foto',
    cameraHint: 'Kvitto eller faktura på papper',
    library: 'Välj från Bilder',
    libraryHint: 'Ett foto eller en skärmavbild',
    files: 'Välj en fil',
    filesHint: 'En PDF eller bild i Filer',
  },
  viewer: {
    photo: 'Foto',
    position: '%{number} av %{total}',
    previous: 'Föregående bilaga',
    next: 'Nästa bilaga',
    share: 'Dela bilagan',
    sharedFileName: 'Kvitto',
    delete: 'Radera bilagan',
    deleteTitle: 'Radera bilagan?',
    deleteMessage: 'Den raderas på alla enheter och går inte att få tillbaka.',
  },
  notArrived: {
    label: 'Filen finns inte här än',
    message:
      'Den kommer när enheten där den lades till har synkat. Öppna Stomme där och kontrollera att båda enheterna är uppkopplade.',
    download: 'Hämta nu',
    stillMissing: 'Filen saknas fortfarande',
    stillMissingMessage:
      'Den gick inte att hämta. Utgiften finns kvar. Försök senare eller lägg till kvittot på nytt.',
  },
  damagedPhoto: {
    title: 'Fotot går inte att visa',
    message: 'Filen är skadad. Utgiften finns kvar. Lägg till kvittot på nytt.',
  },
  failure: {
    title: { one: 'Filen sparades inte', other: '%{count} filer sparades inte' },
    othersSaved: {
      one: 'Den andra filen sparades.',
      other: 'De andra %{count} filerna sparades.',
    },
    locked:
      'PDF-filen är låst med lösenord. Öppna den i Filer, spara en olåst kopia eller ta en skärmavbild och lägg till den.',
    damaged: 'Filen är skadad och går inte att öppna. Hämta den igen eller be om en ny kopia.',
    tooLarge: 'Filen är större än 25 MB. Spara en mindre kopia eller fotografera sidorna.',
    tooManyPages: 'PDF-filen har fler än 100 sidor. Spara en kopia med bara de sidor du behöver.',
    unsupported: 'Den här filtypen stöds inte. Använd en PDF eller en bild.',
  },
} satisfies typeof en;
