import fc from 'fast-check';

import { addDays, type CalendarDate } from '@/lib/calendarDate';
import { sumAmounts } from '@/lib/money';

export interface GeneratedInvoice {
  text: string;
  expected: { amount: number; date: CalendarDate; company: string; rotAmount: number };
}

type Row = [label: string, amount: number];

const LINE_WIDTH = 72;
const COLUMN_WIDTH = 22;
const MONTH_NAMES =
  'januari februari mars april maj juni juli augusti september oktober november december'.split(
    ' ',
  );

function createAmountFormat(
  thousands: string,
  decimal: string,
  suffix = '',
): (ore: number) => string {
  return (ore) =>
    (ore / 100)
      .toFixed(2)
      .replace('.', decimal)
      .replace(/\B(?=(\d{3})+\D)/g, thousands) + suffix;
}

const amountFormat = fc.constantFrom(
  createAmountFormat(' ', ','),
  createAmountFormat('\u00a0', ',', ' kr'),
  createAmountFormat('.', ','),
  createAmountFormat('', ','),
  createAmountFormat('', '.'),
  createAmountFormat(',', '.', ' SEK'),
);

const dateFormat = fc.constantFrom<(date: CalendarDate) => string>(
  (date) => date,
  (date) => date.split('-').reverse().join('.'),
  (date) =>
    `${Number(date.slice(8))} ${MONTH_NAMES[Number(date.slice(5, 7)) - 1]} ${date.slice(0, 4)}`,
);

function alignRight(label: string, value: string): string {
  return `${label}  ${value.padStart(LINE_WIDTH - label.length - 2)}`;
}

const layout = fc.constantFrom<(fields: [label: string, value: string][]) => string[]>(
  (fields) => fields.map(([label, value]) => alignRight(label, value)),
  (fields) => fields.map(([label, value]) => `${label}: ${value}`),
  (fields) => fields.flat(),
  (fields) =>
    [0, 1].map((index) => fields.map((field) => `${field[index]}  `.padEnd(COLUMN_WIDTH)).join('')),
);

function createPlan(rowCount: { minLength: number; maxLength: number }) {
  return fc.record({
    company: fc.constantFrom('Söders Tak AB', 'Rör & Värme i Provby AB', 'Provmåleri HB'),
    isCompanyInHeader: fc.boolean(),
    date: fc.integer({ min: 0, max: 4000 }).map((dayCount) => addDays('2015-01-01', dayCount)),
    items: fc.array(
      fc.tuple(
        fc.constantFrom('Arbete', 'Gipsskiva 13 mm', 'Rotborste', 'Väggfärg vit', 'Servicebil'),
        fc.integer({ min: 2_500, max: 1_000_000 }).map((quarter) => quarter * 4),
      ),
      rowCount,
    ),
    rotPercent: fc.oneof(fc.constant(0), fc.integer({ min: 5, max: 45 })),
    rotSign: fc.constantFrom(1, -1),
    netLabel: fc.constantFrom('Netto', 'Summa exkl. moms', 'Exkl. moms', 'Summa'),
    vatLabel: fc.constantFrom('Moms', 'Moms 25%', 'Momsbelopp'),
    grossLabel: fc.constantFrom('Totalt', 'Summa inkl. moms', null),
    rotLabel: fc.constantFrom('ROT-avdrag', 'Skattereduktion', 'Avgår ROT'),
    payableLabel: fc.constantFrom('Att betala', 'ATT BETALA SEK', 'Summa att betala'),
    formatAmount: amountFormat,
    formatDate: dateFormat,
    layOutDates: layout,
    layOutSummary: layout,
  });
}

/** Generates contractors' invoices across layouts, labels and number formats. */
export function generateInvoice(minRowCount = 1, maxRowCount = 8): fc.Arbitrary<GeneratedInvoice> {
  return createPlan({ minLength: minRowCount, maxLength: maxRowCount }).map((plan) => {
    const { company, date, items, formatAmount, formatDate } = plan;
    const net = sumAmounts(items.map(([, price]) => price));
    const amount = net + net / 4;
    const rotAmount = Math.floor((amount * plan.rotPercent) / 10_000) * 100;
    const summary: Row[] = [
      [plan.netLabel, net],
      [plan.vatLabel, net / 4],
    ];
    if (plan.grossLabel) summary.push([plan.grossLabel, amount]);
    if (rotAmount > 0) summary.push([plan.rotLabel, plan.rotSign * rotAmount]);
    summary.push([plan.payableLabel, amount - rotAmount]);
    const lines = [
      alignRight(plan.isCompanyInHeader ? company : '', 'Faktura 1042'),
      'Fakturaadress',
      'Anna Provsson',
      ...plan.layOutDates([
        ['Förfallodatum', formatDate(addDays(date, 30))],
        ['Fakturadatum', formatDate(date)],
      ]),
      alignRight('Benämning', 'Belopp'),
      ...items.map(([name, price]) => alignRight(name, formatAmount(price))),
      ...plan.layOutSummary(summary.map(([label, value]) => [label, formatAmount(value)])),
      `${company}   Org.nr 559900-0014   Bankgiro 123-4567   Tel 08-123 456 78`,
    ];
    return { text: lines.join('\n'), expected: { amount, date, company, rotAmount } };
  });
}
