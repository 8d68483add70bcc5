import { addDays, type CalendarDate } from '@/lib/calendarDate';

/** The printed text of the receipts that the preview's camera sees, one after the other. */
export function listCameraReceipts(today: CalendarDate): string[] {
  return [
    `Söders Tak AB
Plåtslagarvägen 4
121 45 Johanneshov
Tel 08-465 004 12

FAKTURA 20418
Fakturadatum          ${addDays(today, -4)}
Förfallodatum         ${addDays(today, 26)}

Takomläggning, garage
Arbete 16 tim           8 000,00
Takpapp och läkt        2 000,00

Summa exkl. moms       10 000,00
Moms 25%                2 500,00
Totalt inkl. moms      12 500,00
ROT-avdrag             -3 000,00

Att betala              9 500,00

Godkänd för F-skatt`,
    `Ekens Färghandel AB
Storgatan 18
152 41 Södertälje

Kvitto 5531     ${addDays(today, -2)} 14:32

Väggfärg matt 10 l      1 495,00
Snickerifärg 3 l          689,00
Roller 25 cm              129,00
Maskeringstejp             79,00

TOTALT                  2 392,00
Varav moms 25%            478,40
Kort                    2 392,00

Öppet köp i 30 dagar
Tack för besöket!`,
    `Norrby Trä och Bygg AB
Sågverksvägen 2
186 40 Vallentuna

Kvitto 88214    ${addDays(today, -1)} 09:05

Trall 28x120 96 m       2 870,40
Regel 45x145 24 m       1 005,60
Trallskruv 1000 st        449,00

TOTALT                  4 325,00
Varav moms 25%            865,00
Kort                    4 325,00

Välkommen åter!`,
  ];
}
