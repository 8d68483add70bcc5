import type en from '../en/sharing';

export default {
  title: 'Delning',
  fetchingLatest: 'Hämtar de senaste ändringarna',
  private: {
    title: 'Äger ni tillsammans?',
    message: 'Dela %{name}, så ser alla samma kvitton och kan lägga till sina egna.',
    note: 'För att bjuda in behövs engångsköpet Hushåll. Det är gratis att gå med.',
  },
  shared: { inviter: 'Du delar den här bostaden', member: 'Delas med dig' },
  pendingFiles: {
    title: { one: '1 bilaga kvar att föra över', other: '%{count} bilagor kvar att föra över' },
    message: 'Bilagor skickas och hämtas bara medan Stomme är öppen.',
  },
  members: {
    title: 'Medlemmar',
    loading: 'Uppdaterar medlemslistan',
    failed: 'Medlemslistan kunde inte hämtas',
    you: '%{name} (du)',
    status: {
      inviter: 'Delar sedan %{date}',
      active: 'Gick med %{date}',
      invited: 'Inbjuden, gäller till %{date}',
    },
    note: {
      inviter: 'Alla medlemmar kan se och ändra allt. Bara du kan bjuda in och ta bort medlemmar.',
      member: 'Du kan se och ändra allt. Bara den som bjöd in dig kan bjuda in fler.',
    },
  },
  revoke: {
    active: {
      action: 'Ta bort',
      title: 'Ta bort %{name}?',
      message:
        'Personen behåller en skrivskyddad kopia men får inga nya ändringar. Utgifter som redan har lagts till finns kvar.',
    },
    invited: {
      action: 'Återkalla',
      title: 'Återkalla inbjudan till %{name}?',
      message: 'Länken slutar fungera. Du kan skicka en ny inbjudan när du vill.',
    },
  },
  stop: {
    action: 'Sluta dela',
    title: 'Sluta dela %{name}?',
    message:
      'Bostaden tas bort från Stommes server. Du behåller allt, och övriga medlemmar behåller en skrivskyddad kopia.',
    confirm: 'Sluta dela',
  },
  leave: {
    action: 'Lämna bostaden',
    title: 'Lämna %{name}?',
    message:
      'Du behåller en egen kopia som inte längre delas. Utgifter som du har lagt till finns kvar även hos de andra.',
    confirm: 'Lämna',
  },
  keep: {
    action: 'Behåll som min egen bostad',
    title: 'Behålla %{name} som din egen?',
    message:
      'Kopian blir en vanlig bostad som du kan ändra i. De du delade med ser inte dina ändringar.',
    confirm: 'Behåll',
  },
  risk: {
    title: 'Allt har inte förts över',
    notSynced:
      'De senaste ändringarna kunde inte synkas med servern. Om du fortsätter nu kan era kopior skilja sig åt.',
    missingFiles:
      'Några bilagor har inte nått den här telefonen. Om du fortsätter nu finns utgifterna kvar, men utan de bilagorna.',
    unsentFiles:
      'Några av dina bilagor laddas fortfarande upp. Om du lämnar bostaden nu går de andra miste om dem.',
  },
  readOnly: {
    title: '%{name} delas inte längre med dig',
    message:
      'Delningen har avslutats, eller så har du tagits bort. Din kopia finns kvar men går inte att ändra.',
    choices: 'Det här kan du göra',
    keepHint: 'Fortsätt med din kopia på egen hand',
    export: 'Exportera',
    exportHint: 'Spara utgifter och kvitton som filer',
    rejoin: 'Använd en ny inbjudan',
    rejoinHint: 'Om du har blivit inbjuden igen',
    retryHint: 'Se om du har fått tillbaka åtkomsten',
  },
  paywall: {
    title: 'Dela din bostad',
    product: 'Hushåll',
    oneTime: 'Engångsköp, ingen prenumeration',
    pitch: 'Samla allas kvitton på ett ställe, så att ni inte missar något avdrag när ni säljer.',
    benefit: {
      together: {
        title: 'Samma bostad i allas telefoner',
        text: 'Var och en lägger till sina kvitton',
      },
      invitees: { title: 'Gratis för dem du bjuder in', text: 'De behöver varken konto eller köp' },
      allHomes: { title: 'Gäller alla dina bostäder', text: 'Följer med när du flyttar' },
    },
    note: 'Det är alltid gratis att spara kvitton, synka dina egna enheter och exportera.',
    loading: 'Hämtar priset',
    buy: 'Köp för %{price}',
    askAgain: 'Fråga igen, %{price}',
    restore: 'Återställ köp',
    pending: {
      title: 'Väntar på godkännande',
      message: 'Du kan bjuda in så snart köpet har godkänts. Du behöver inte vänta här.',
    },
    unreachable: {
      title: 'App Store går inte att nå',
      message: 'Kontrollera din internetanslutning och försök igen.',
    },
    purchaseFailed:
      'Köpet kunde inte genomföras. Kontrollera anslutningen och att köp inuti appar är tillåtna. Om du har debiterats väljer du Återställ köp.',
    notFound: {
      title: 'Inget köp hittades',
      message: 'Kontrollera att du är inloggad med det Apple-konto som köpte Hushåll.',
    },
    owned: {
      title: 'Nu har du Hushåll',
      message: 'Du kan bjuda in delägare till alla dina bostäder.',
    },
  },
  invite: {
    title: 'Bjud in',
    action: 'Bjud in en delägare',
    notice: {
      title: 'Bostaden lagras på vår server',
      message:
        'Utgifter och kvitton för %{name} lagras på Stommes server tills du slutar dela. Dina andra bostäder påverkas inte.',
    },
    cloudOff: {
      title: 'iCloud är avstängt',
      message:
        'Delningen kan då bara hanteras från den här telefonen. Blir du av med den kan ingen ta bort medlemmar eller avsluta delningen.',
    },
    inviteeName: 'Vem bjuder du in?',
    inviterName: 'Ditt namn',
    note: 'Inbjudan gäller för en person i sju dagar. Den du bjuder in kan se och ändra allt i bostaden.',
    shareAndSend: 'Dela och skicka inbjudan',
    send: 'Skicka inbjudan',
    creating: 'Förbereder inbjudan',
    ready: {
      title: 'Inbjudan är klar',
      message:
        '%{name} kan gå med fram till %{time}. Den som har länken kan använda den, så skicka den inte till någon annan.',
    },
    sendAgain: 'Skicka igen',
    text: 'Jag vill dela %{name} med dig i appen Stomme. Öppna länken på din iPhone, eller kopiera hela meddelandet och klistra in det i Stomme under Mer > Delning. Den fungerar en gång, fram till %{time}.\n\n%{link}',
  },
  join: {
    title: 'Gå med i en bostad',
    action: 'Jag har fått en inbjudan',
    anotherAction: 'Gå med i en annan bostad',
    paste: {
      instruction:
        'Kopiera hela meddelandet du har fått och klistra in det här, så hittar Stomme länken.',
      label: 'Inbjudan',
      placeholder: 'Klistra in meddelandet',
      invalid:
        'Här finns ingen fullständig inbjudan. Kopiera hela meddelandet, med länken som börjar med stomme://join.',
      continue: 'Fortsätt',
    },
    freeNote: 'Det är gratis att gå med, och du behöver inget konto.',
    privacyNote:
      'Det du lägger till i bostaden lagras på Stommes server och syns för medlemmarna. Dina andra bostäder förblir privata.',
    damaged: {
      title: 'Länken gick inte att läsa',
      message:
        'En del av länken saknas eller har ändrats. Klistra in hela meddelandet, eller be om en ny inbjudan.',
    },
    noLongerValid:
      'Inbjudan har redan använts, har återkallats eller är äldre än sju dagar. Be om en ny.',
    stage: {
      invited: {
        title: 'Du är inbjuden',
        message:
          'Gå med för att se bostadens utgifter och kvitton och lägga till dina egna. Det är gratis. Gå bara med om du känner avsändaren.',
        action: 'Gå med i bostaden',
      },
      member: {
        title: 'Du är medlem',
        message: 'Det som inte har nått den här telefonen än hämtas medan Stomme är öppen.',
        action: 'Öppna bostaden',
      },
      inviter: {
        title: 'Din egen inbjudan',
        message: 'Du delar redan den här bostaden. Länken ska öppnas i din delägares telefon.',
        action: 'OK',
      },
    },
    joining: 'Hämtar bostaden',
    joined: {
      title: 'Du har gått med i %{name}',
      message: 'Kvittona hämtas medan Stomme är öppen.',
      question: 'Vem av ägarna är du?',
      owns: 'Äger %{share}',
      addMe: 'Lägg till mig som ägare',
    },
  },
  error: {
    unreachable:
      'Servern går inte att nå. Allt i telefonen finns kvar. Kontrollera anslutningen och försök igen.',
    memberLimit:
      'Bostaden kan inte ha fler medlemmar. Ta först bort en medlem eller återkalla en inbjudan.',
    tooManyHomes:
      'För många bostäder har delats från det här nätverket i dag. Försök igen i morgon.',
  },
} satisfies typeof en;
