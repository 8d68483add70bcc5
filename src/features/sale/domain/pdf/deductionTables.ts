import { formatAmount, formatMoney, roundToKronor, sumAmounts } from '@/lib/money';

import type { CostDeduction, Deductions } from '../costDeduction';
import type { Cost } from '../costs';
import { getConditionChange, getFirstRepairYear } from '../exclusions';
import type { LabelledEntry } from '../labelledEntry';
import { MAX_CONDITION } from '../taxConstants';
import type { SaleReport } from './saleReport';
import type { Cell, Column, Row, Table } from './table';
import { describeWork, formatEntryDate, GAIN_LINE_NAMES, joinParts } from './wording';

type DeductedRow = CostDeduction<LabelledEntry>;

const LEADING_COLUMNS: Column[] = [
  { title: 'Åtgärd' },
  { title: 'År', width: 44 },
  { title: 'Bilaga', width: 52 },
];

/** Shows how the amount on the receipt became the amount in the table. */
function describeReductions({ entry, refunds }: Cost): string[] {
  const entries = [entry, ...refunds];
  const sumSigned = (field: 'rotAmount' | 'otherReductionAmount' | 'excludedAmount'): number =>
    sumAmounts(entries.map((item) => Math.sign(item.amount ?? 0) * item[field]));
  const reductions = Object.entries({
    återbetalning: -sumAmounts(refunds.map((refund) => refund.amount ?? 0)),
    'ROT-avdrag': sumSigned('rotAmount'),
    'annan skattereduktion eller ersättning': sumSigned('otherReductionAmount'),
    'del som inte avser bostaden': sumSigned('excludedAmount'),
  })
    .filter(([, amount]) => amount !== 0)
    .map(([name, amount]) => `${name} ${formatMoney(amount)}`);
  if (reductions.length === 0) return [];
  return [`${formatMoney(entry.amount ?? 0)} minus ${reductions.join(', ')}`];
}

function describeRow({ cost, repairAmount }: DeductedRow, ...notes: string[]): Cell {
  const { entry, netAmount } = cost;
  const isSplit = entry.deductionClass === 'improvement' && repairAmount !== 0;
  const repairPart = formatMoney(roundToKronor(repairAmount));
  return [
    describeWork(entry),
    joinParts([formatEntryDate(entry), entry.companyName, netAmount < 0 && 'Återbetalning']),
    ...describeReductions(cost),
    ...(isSplit ? [`Utbyte för ${formatMoney(netAmount)}, varav reparation ${repairPart}`] : []),
    ...notes,
  ];
}

function describeCondition(entry: LabelledEntry): string {
  if (getConditionChange(entry) === null)
    return 'Skicket är inte bedömt: hela utgiften är upptagen';
  return `Skick ${entry.conditionAtPurchase} vid köpet och ${entry.conditionAtSale} vid försäljningen`;
}

/** Lists a table's rows. They add up to the total, also in a year where refunds exceed the costs. */
function listRows(
  { estimate, appendices }: SaleReport,
  kind: keyof Deductions,
  describe: (row: DeductedRow) => Cell,
  listLeadingAmounts: (row: DeductedRow | null) => string[],
): Row[] {
  const appendixNumbers = new Map(appendices.map(({ key, number }) => [key, String(number)]));
  const rows = [...estimate.years].reverse().flatMap((year) => {
    const deductedRows = year.rows.filter((row) => row[kind] !== 0);
    const cellRows = deductedRows.map((row) => [
      describe(row),
      String(year.year),
      appendixNumbers.get(row.cost.entry.id) ?? '–',
      ...listLeadingAmounts(row),
      formatAmount(row[kind]),
    ]);
    const adjustment = year[kind] - sumAmounts(deductedRows.map((row) => row[kind]));
    if (adjustment === 0) return cellRows;
    const reason = ['Justering', 'Årets återbetalningar är större än utgifterna av samma slag'];
    const amounts = [...listLeadingAmounts(null), formatAmount(adjustment)];
    return [...cellRows, [reason, String(year.year), '', ...amounts]];
  });
  const totalName = `Summa till punkt ${kind === 'improvementDeduction' ? 4 : 5}`;
  const total = [totalName, '', '', ...listLeadingAmounts(null), formatAmount(estimate[kind])];
  return [...rows.map((cells) => ({ cells })), { cells: total, isTotal: true }];
}

/** The two tables of form SKV 2197. */
export function createDeductionTables(report: SaleReport): Table[] {
  const { rules } = report.estimate;
  return [
    {
      title: GAIN_LINE_NAMES.improvements,
      introduction:
        'Ny-, till- och ombyggnad samt höjd standard. Beloppen gäller hela bostaden och är minskade med ROT-avdrag och återbetalningar.',
      columns: [...LEADING_COLUMNS, { title: 'Belopp, kr', width: 100, isAmount: true }],
      rows: listRows(report, 'improvementDeduction', describeRow, () => []),
    },
    {
      title: GAIN_LINE_NAMES.repairs,
      introduction: `Utgifter under ${getFirstRepairYear(rules)}–${rules.saleYear}. Avdragsgill del är den del som gör att skicket är bättre vid försäljningen än vid köpet, på en skala från 0 (mycket dåligt) till ${MAX_CONDITION} (nytt).`,
      columns: [
        ...LEADING_COLUMNS,
        { title: 'Hela utgiften, kr', width: 100, isAmount: true },
        { title: 'Avdragsgill del, kr', width: 112, isAmount: true },
      ],
      rows: listRows(
        report,
        'repairDeduction',
        (row) => describeRow(row, describeCondition(row.cost.entry)),
        (row) => [row === null ? '' : formatAmount(getWholeRepairExpense(row))],
      ),
    },
  ];
}

/** The deduction is rounded upward, so it can be a krona above the rounded repair part. */
function getWholeRepairExpense({ repairAmount, repairDeduction }: DeductedRow): number {
  const expense = roundToKronor(repairAmount);
  return Math.abs(repairDeduction) > Math.abs(expense) ? repairDeduction : expense;
}
