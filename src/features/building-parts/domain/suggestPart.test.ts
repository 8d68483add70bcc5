import { PART_KINDS } from '@/ledger/records';
import { foldText } from '@/lib/text';

import { hasPartKeyword, suggestPart } from './suggestPart';

const NO_TEXTS = { description: '', companyName: null, recognizedText: '' };

const splitList = (list: string) => list.split(',').map((item) => item.trim());
const suggestFromDescription = (description: string) => suggestPart({ ...NO_TEXTS, description });

const DESCRIPTIONS_BY_KIND = {
  roof: `Takomläggning, Takbyte, Nytt tak, Omläggning av taket, Takpannor, Betongpannor, Tegeltak,
    Plåttaket, Takpapp, Underlagspapp, Takrenovering, Takläggare, Yttertak, Garagetak, Takstolar,
    Hängrännor och stuprör, Snörasskydd, Taktvätt, Takplåt, Bandtäckning, Vindskivor, Taksäkerhet,
    Takmålning, New roof`,
  facade: `Fasadrenovering, Ny fasad, Träfasad, Tegelfasaden, Putsfasad, Fasadpanel, Ytterpanel,
    Fasadfärg, Fasadmålning, Falu rödfärg, Omputsning, Lockläkt, Tilläggsisolering av fasad`,
  windows: `Fönsterbyte, Nya fönster, Fönstren på övervåningen, Treglasfönster, Källarfönster,
    Takfönster, Fönsterrenovering, Isolerglas, Fönsterdörr, Fönsterbleck, Glasmästare, Velux`,
  drainage: `Dränering, Omdränering, Dräneringsrör, Husdränering, Dränerat runt huset, Isodrän,
    Dagvattenledning, Platonmatta, Dränslang`,
  heating: `Värmepump, Bergvärmepump, Luftvärmepump, Frånluftsvärmepumpen, Luft/vatten, Bergvärme,
    Jordvärme, Elpanna, Pelletspanna, Ny panna, Pannbyte, Radiatorer, Nya element, Golvvärme,
    Fjärrvärmeväxlare, Varmvattenberedare, Ackumulatortank, Braskamin, Energibrunn, Heat pump`,
  electrics: `Elcentral, Ny elcentral, Elinstallation, El-installation, Elarbeten, Elektriker,
    Omdragning av el, Ny el i köket, Jordfelsbrytare, Säkringsskåp, Eldragning, Eluttag, Elmaterial`,
};

const UNRELATED_DESCRIPTIONS = `Taklampa, Innertak, Kontakt, Takfläkt, Takfärg, Taklist, Takdusch,
  Takbox, Takkrona, Takplattor, Takpanel, Takrosett, Undertak, Gipstak, Innertakspanel, Staket,
  Ljusstake, Målning av väggar och tak, Spackling av tak i hallen, Tvåtaktsolja, Kontaktlim,
  Kostnadstak, Fönsterlampa, Fönsterputs, Fönsterbänk, Bilfönster, Fasadbelysning, Fasadflagga,
  Värmeljus, Värmepistol, Stekpanna, Pannlampa, Värmeslinga till hängare, Elgiganten, Elverktyg,
  Eldstadsset, Elcykel, Elvisp, Elräkning, Elementfärg, Radiatorpensel, Betongelement, Kakel,
  Mejsel, Spegel, Panel, Tegel, Golvbrunn, Kök, Altan, Skruv och spik`;

describe.each(Object.entries(DESCRIPTIONS_BY_KIND))('%s', (kind, descriptions) => {
  test.each(splitList(descriptions))('is suggested for "%s", also without å, ä and ö', (text) => {
    expect(suggestFromDescription(text)?.kind).toBe(kind);
    expect(suggestFromDescription(foldText(text).toUpperCase())?.kind).toBe(kind);
  });
});

test.each(PART_KINDS)('every description that suggests %s has one of its keywords', (kind) => {
  const descriptions = splitList(DESCRIPTIONS_BY_KIND[kind]);

  const missedDescriptions = descriptions.filter((text) => !hasPartKeyword(foldText(text), kind));

  expect(missedDescriptions).toEqual([]);
});

test.each(splitList(UNRELATED_DESCRIPTIONS))('"%s" suggests no part', (text) => {
  expect(suggestFromDescription(text)).toBeNull();
});

test.each(
  splitList(`Service av värmepump, Värmepumpsservice, Filterbyte värmepump, Taktvätt, Fasadmålning,
    Lagning av taket, Kittning av fönster, Spolning av dränering, Elbesiktning, Sotning,
    Byte av hängrännor, Nya hängrännor och stuprör, Byte av cirkulationspump, Fasadfärg`),
)('"%s" is maintenance only', (text) => {
  expect(suggestFromDescription(text)?.isMaintenanceOnly).toBe(true);
});

test.each(
  splitList(`Takomläggning, Ny värmepump inkl. service, Fönsterbyte och målning, Dränering,
    Takomläggning och nya hängrännor, Ny fasad med målning, Installation av bergvärme, Ny elservis`),
)('"%s" renews the part', (text) => {
  expect(suggestFromDescription(text)?.isMaintenanceOnly).toBe(false);
});

test.each([
  ['Söders Tak AB', 'roof'],
  ['Lindbergs El AB', 'electrics'],
  ['Elitfönster', 'windows'],
  ['Elgiganten', undefined],
  ['El-Giganten', undefined],
  ['Bauhaus', undefined],
])('the company %s suggests %s', (companyName, expectedKind) => {
  expect(suggestPart({ ...NO_TEXTS, companyName })?.kind).toBe(expectedKind);
});

test('"service" in a company name does not make the work maintenance', () => {
  const suggestion = suggestPart({ ...NO_TEXTS, companyName: 'Takservice i Väst AB' });

  expect(suggestion).toEqual({ kind: 'roof', isMaintenanceOnly: false });
});

test('the description outweighs the company and the receipt', () => {
  const texts = { description: 'Fönsterbyte', companyName: 'Tak AB', recognizedText: 'Takpapp' };

  expect(suggestPart(texts)?.kind).toBe('windows');
});

test.each([
  [
    'ELCENTRAL 1 ST\nBERGVARMEPUMP F1255\nENERGIBRUNN 180 M',
    { kind: 'heating', isMaintenanceOnly: false },
  ],
  ['Årlig service värmepump 1 st', { kind: 'heating', isMaintenanceOnly: true }],
  [
    'Luftvärmepump 18 900,00\nTack för ditt köp, välkommen åter\nService 08-12345',
    { kind: 'heating', isMaintenanceOnly: false },
  ],
  ['FÄRG TAK VIT 10L\nKONTAKTA OSS\nEL. KORT', null],
])('the receipt %j suggests %j', (recognizedText, expected) => {
  expect(suggestPart({ ...NO_TEXTS, recognizedText })).toEqual(expected);
});
