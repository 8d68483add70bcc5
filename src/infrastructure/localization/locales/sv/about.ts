import type en from '../en/about';

export default {
  title: 'Om Stomme',
  version: 'Version %{version}',
  tagline: 'Bostadens kvitton, sparade till den dag du säljer.',
  privacy: {
    title: 'Integritet',
    noAccount: 'Inget konto',
    noAccountText: 'Här finns ingen inloggning, ingen reklam och ingen spårning.',
    storage: 'Din telefon och ditt iCloud',
    storageText:
      'Kvittona läses av i telefonen och sparas där och i ditt eget iCloud. Ett raderat kvitto ligger kvar dolt i iCloud tills bostaden raderas.',
    sharing: 'Delade bostäder',
    sharingText:
      'Bara en bostad som du delar lagras på vår server, så att delägarna når den. Den tas bort när du slutar dela.',
  },
  noAdvice: 'Ingen skatterådgivning',
  noAdviceText:
    'Stomme samlar ditt underlag. Vinst och skatt är uppskattningar, och du ansvarar själv för din deklaration.',
  licences: 'Licenser för öppen källkod',
  licencesIntroduction: 'Stomme bygger på de här paketen. Tryck på ett för att läsa licensen.',
  licenceWithoutText:
    'Paketet har licensen %{licence} men innehåller ingen egen licenstext. Texten finns på spdx.org/licenses.',
  help: {
    title: 'Vad får jag dra av?',
    introduction:
      'När du säljer får du minska vinsten med det du har lagt på att förbättra bostaden. Varje tusenlapp i avdrag sänker normalt skatten med ungefär 220\u00a0kr.',
    kinds: 'Tre sorters utgifter',
    improvement:
      'Något nytt eller en högre standard: tillbyggnad, altan, ny planlösning. Räknas oavsett hur länge sedan det var.',
    repair:
      'Arbete som åtgärdar slitage: målning, tapetsering, kök eller tak i samma standard. Räknas under försäljningsåret och de fem åren före, i den mån bostaden är i bättre skick än när du köpte den.',
    none: 'Eget arbete, verktyg du har köpt, möbler och löpande kostnader som städning och service.',
    rules: 'Bra att veta',
    threshold: 'Minst 5\u00a0000\u00a0kr per år',
    thresholdText:
      'Ett år räknas bara om förbättringar och reparationer tillsammans blir minst 5\u00a0000\u00a0kr.',
    rot: 'Inget dras av två gånger',
    rotText: 'Det som har täckts av ROT-avdrag, grön teknik, bidrag eller försäkring räknas bort.',
    replacement: 'Ett byte är delvis reparation',
    replacementText:
      'Byter du till något bättre är bara merkostnaden en grundförbättring. Resten är reparation.',
    receipts: 'Spara kvittona',
    receiptsText: 'Du skickar inte in dem, men Skatteverket kan be att få se dem.',
    disclaimer:
      'Det här är en sammanfattning, inte skatterådgivning. Alla regler finns på skatteverket.se.',
  },
} satisfies typeof en;
