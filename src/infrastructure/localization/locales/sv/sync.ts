import type en from '../en/sync';

export default {
  title: 'Synkning',
  syncNow: 'Synka nu',
  deviceOnly: 'Sparas bara på den här enheten',
  problemTitle: {
    needsUpdate: 'Uppdatera Stomme för att synka',
    storageFull: 'Synkningen är pausad',
  },
  state: { synced: 'Synkat', waiting: 'Väntar', failed: 'Inte synkat' },
  buttonLabel: {
    synced: 'Synkstatus: synkat',
    waiting: 'Synkstatus: väntar',
    failed: 'Synkstatus: inte synkat',
  },
  transport: {
    icloud: {
      title: 'Dina enheter',
      synced: 'Dina ändringar har lämnats över till iCloud, som laddar upp dem i bakgrunden.',
    },
    server: {
      title: 'Dina delägare',
      synced: 'Dina ändringar finns på servern, där dina delägare hämtar dem.',
    },
  },
  problem: {
    cloudOff:
      'iCloud är avstängt. Öppna Inställningar, tryck på ditt namn och välj iCloud. Slå på iCloud Drive för Stomme, så får du en kopia av dina kvitton.',
    cloudFailed:
      'Det gick inte att använda iCloud just nu. Dina ändringar finns kvar och Stomme försöker igen. Kontrollera att det finns ledigt utrymme i iCloud.',
    containerChanged: 'Inget laddas upp förrän du har bekräftat iCloud-kontot.',
    deletedElsewhere: 'Bostaden har raderats på en annan enhet. Välj om du vill behålla den.',
    needsUpdate:
      'Bostaden har ändringar från en nyare version. Uppdatera appen i App Store. Dina egna ändringar finns kvar.',
    storageFull:
      'Telefonens lagring är full. Allt du har sparat finns kvar. Frigör utrymme, så fortsätter synkningen av sig själv.',
    serverUnavailable: 'Servern svarar inte. Dina ändringar skickas när den är igång igen.',
    serverFull:
      'Lagringsutrymmet för den delade bostaden är fullt. Radera bilagor som du inte behöver. Utrymmet frigörs efter en vecka, och då skickas resten.',
    serverFailed:
      'Ändringarna kunde inte synkas med servern. De finns kvar här och Stomme försöker igen.',
    missingToken:
      'Telefonen saknar nyckeln till den delade bostaden. Slå på iCloud för att hämta den, eller dela bostaden på nytt.',
    accessDenied:
      'Du har inte längre åtkomst till den delade bostaden. Din kopia är skrivskyddad, och ändringar som inte har skickats finns kvar.',
  },
  details: {
    offline: 'Ingen anslutning. Synkningen fortsätter när telefonen är uppkopplad igen.',
    sending: 'Dina senaste ändringar skickas strax.',
    receiving: 'Några ändringar eller bilagor har inte kommit fram än.',
    rejected: 'Servern tog inte emot alla ändringar. De finns kvar här, och Stomme försöker igen.',
    skipped:
      'Några ändringar från en annan enhet var skadade och har hoppats över. Ändra dem på den enheten, så skickas de på nytt.',
    unsentCount: 'Ändringar att skicka',
    pendingFileCount: 'Bilagor att överföra',
    rejectedCount: 'Avvisade ändringar',
    skippedCount: 'Överhoppade ändringar',
    lastSync: 'Senast synkat',
    savedLocally: 'Allt sparas först i telefonen, så Stomme fungerar även utan uppkoppling.',
    private: 'Bostaden är inte delad, så inget om den skickas till Stommes server.',
    deletedReceipts:
      'Ett kvitto som du raderar permanent ligger kvar som en dold kopia i iCloud tills bostaden raderas.',
    shared: 'Bostaden är delad och lagras därför också på Stommes server.',
  },
  searching: {
    title: 'Letar i iCloud',
    message: 'Har du använt Stomme förut dyker dina bostäder upp här.',
  },
  move: {
    title: { one: '1 utgift ligger i ”%{name}”', other: '%{count} utgifter ligger i ”%{name}”' },
    message: {
      one: 'Du sparade den innan dina andra bostäder hade hämtats till telefonen.',
      other: 'Du sparade dem innan dina andra bostäder hade hämtats till telefonen.',
    },
    accept: 'Flytta till %{name}',
    decline: 'Flytta inte',
  },
  readOnly: {
    title: 'Bostaden är skrivskyddad',
    message: 'Din åtkomst har upphört. Du kan exportera bostaden eller behålla den som din egen.',
  },
  container: {
    message: 'iCloud-kontot verkar ha bytts, eller så har Stommes data tagits bort från det.',
    action: 'Använd det här iCloud-kontot',
    confirmTitle: 'Ladda upp till det här iCloud-kontot?',
    confirmMessage:
      'Alla bostäder och kvitton i telefonen kopieras till kontot som är inloggat nu. Gör det bara om kontot är ditt.',
    confirm: 'Ladda upp',
  },
  deleted: {
    title: 'Raderad på en annan enhet',
    message:
      '%{name} har raderats, men den här telefonen har ändringar som den andra enheten inte hade fått.',
    keep: 'Behåll bostaden',
    delete: 'Radera även här',
    confirmTitle: 'Radera %{name}?',
    confirmMessage:
      'Det här är sista kopian av bostadens utgifter och kvitton. Det går inte att ångra.',
  },
} satisfies typeof en;
