import { findChain } from '@/features/capture/domain/reading/company/chains';
import type { Owner } from '@/ledger/records';
import { foldText } from '@/lib/text';

import {
  type Column,
  filterByRole,
  type ImportField,
  isBankStatement,
  measureShare,
} from './columns';
import { isValueCell } from '../tables/headerRow';
import { parseDeductionClass } from '../values/parseDeductionClass';
import { parsePayer } from '../values/parsePayer';

const COMPANY_PATTERN =
  /\b(?:ab|hb|kb|aktiebolag|ltd|inc|llc|co|soner|sons)\b|firma|\.(?:se|com)\b/;
const TRADE_NAME_PATTERN = /\S (?:Bygg|VVS|El|Rör|Måleri|Tak|Plåt|Golv|Snickeri|Entreprenad)$/;
const ROOM_PATTERN =
  /^(?:\w+ )?(?:\w*rum(?:met)?|\w*room|kok(?:et)?|hall(?:en|way)?|kallare|vind|garage|tvattstuga|toalett|wc|entre|kontor|altan|tradgard|ute|utomhus|forrad|kitchen|basement|attic|laundry|garden|office)(?: \w+)?$/;
/** Yes-or-no columns, such as "receipt saved", hold no name or description. */
const FLAG_PATTERN =
  /^(?:ja|nej|yes|no|x|ok|true|false|sant|falskt|sek|betald|paid|[^\p{L}\d"”]+)$/iu;

function isCompanyName(cell: string): boolean {
  return (
    COMPANY_PATTERN.test(foldText(cell)) ||
    TRADE_NAME_PATTERN.test(cell) ||
    findChain(cell) !== undefined
  );
}

/** Returns 0–1. Capitalized words, as in `Nils Ek` or `BAUHAUS`, are weaker evidence. */
function scoreCompanyColumn(column: Column): number {
  const capitalizedPattern = /^\p{Lu}\S*(?: [\p{Lu}&]\S*)+$|^[\p{Lu} -]{4,}$/u;
  const capitalizedShare = measureShare(column, (cell) => capitalizedPattern.test(cell));
  const isUnknownHeader = column.header !== '' && column.role === null;
  const weight = isUnknownHeader && !isVaried(column) ? 0 : 0.5;
  return Math.max(measureShare(column, isCompanyName), capitalizedShare * weight);
}

function isRoomColumn(column: Column): boolean {
  return measureShare(column, (cell) => ROOM_PATTERN.test(foldText(cell))) > 0.6;
}

function isClassColumn(column: Column): boolean {
  const isNamed = column.role === 'deductionClass';
  const share = measureShare(
    column,
    (cell) => parseDeductionClass(cell) !== null && (isNamed || !FLAG_PATTERN.test(cell)),
  );
  const isFreeText = column.role === 'description' || column.role === 'note';
  return isNamed ? share > 0 : share > 0.6 && !isFreeText;
}

function isTextColumn(column: Column): boolean {
  return measureShare(column, (cell) => !isValueCell(cell) && !FLAG_PATTERN.test(cell)) >= 0.5;
}

function isVaried(column: Column): boolean {
  return new Set(column.samples).size > 1;
}

function sortDescending(columns: Column[], getScore: (column: Column) => number): Column[] {
  return columns.sort((a, b) => getScore(b) - getScore(a));
}

/** Chooses among `freeColumns` one column for each text field, by header first and then by value. */
export function suggestTextColumns(
  freeColumns: readonly Column[],
  owners: readonly Owner[],
): Partial<Record<ImportField, Column[]>> {
  const chosen: Partial<Record<ImportField, Column[]>> = {};
  let remaining = [...freeColumns];

  function assignFirst(field: ImportField, candidates: readonly Column[]): void {
    const [column] = candidates;
    if (!column || chosen[field]) return;
    chosen[field] = [column];
    remaining = remaining.filter((other) => other !== column);
  }

  const listText = (...roles: Column['role'][]): Column[] =>
    filterByRole(remaining, roles).filter(isTextColumn);
  const isPayerColumn = (column: Column): boolean =>
    measureShare(column, (cell) => parsePayer(cell, owners) !== null) > 0.6;

  assignFirst('deductionClass', filterByRole(remaining, ['deductionClass']).filter(isClassColumn));
  assignFirst('deductionClass', remaining.filter(isClassColumn));
  const hasCompanyHeader = listText('company').length > 0;
  // "Vem" heads the tradesmen as often as the owners.
  const payers = listText('payer').filter(
    (column) =>
      hasCompanyHeader || isPayerColumn(column) || measureShare(column, isCompanyName) === 0,
  );
  assignFirst('payer', [...payers, ...listText('paid', 'text', null).filter(isPayerColumn)]);
  assignFirst('project', filterByRole(remaining, ['project']));
  assignFirst('room', filterByRole(remaining, ['room']));
  assignFirst('room', listText('place', 'category', null).filter(isRoomColumn));
  assignFirst('company', listText('company', 'payer', 'place'));
  if (isBankStatement(freeColumns)) {
    const texts = listText('description', 'text');
    assignFirst(
      'company',
      sortDescending(texts, (column) => new Set(column.samples).size),
    );
    // The other columns name the account and the kind of transaction.
    assignFirst('description', listText('description', 'note', 'text').filter(isVaried));
    return chosen;
  }
  assignFirst('description', listText('description', 'part'));

  // An empty column with the field's own header wins over a guess from another column's values.
  for (const field of ['company', 'description', 'deductionClass', 'payer'] as const) {
    const emptyColumns = filterByRole(remaining, [field]).filter(({ samples }) => !samples.length);
    assignFirst(field, emptyColumns);
  }

  const unnamed = sortDescending(listText('text', null), scoreCompanyColumn);
  const isOneOfSeveral = unnamed.length > 1 || chosen.description !== undefined;
  assignFirst(
    'company',
    unnamed.filter(
      (column) =>
        scoreCompanyColumn(column) >= 0.25 ||
        (isOneOfSeveral && (column.header === '' || column.role === 'text')),
    ),
  );
  const leftovers = listText('text', 'note', 'amount', null).filter(
    (column) => column.role !== null || isVaried(column) || !column.header,
  );
  assignFirst('description', leftovers);
  assignFirst('description', listText('category'));
  return chosen;
}
