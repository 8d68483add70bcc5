import type { Owner } from '@/ledger/records';
import { sumAmounts } from '@/lib/money';

import { type Column, filterByRole, measureShare } from './columns';
import {
  arePartsOfOneAmount,
  haveEqualSums,
  isRateColumn,
  MIN_TYPICAL_PRICE,
  type NumberColumn,
  sumRow,
} from './numberColumns';
import type { HeaderRole } from '../tables/headerRoles';
import { FOREIGN_CURRENCY_PATTERN } from '../values/parseAmount';
import { parseClassHeader } from '../values/parseDeductionClass';
import { findHeaderOwner } from '../values/parsePayer';

const NEARLY_FULL_SHARE = 0.8;
/** Roles that name the whole cost, the most explicit first. */
const WHOLE_COST_ROLES: HeaderRole[] = ['gross', 'inclVat', 'total', 'amount', 'price', 'paid'];

/** True for row numbers, and for account, invoice and phone numbers. */
function isIdentifier({ samples }: Column): boolean {
  const isSequence = samples.every((cell, index) => Number(cell) === Number(samples[0]) + index);
  const isCode = samples.every((cell) => /^(?:\d{8,}|0\d+|\d\d:\d\d)$/.test(cell));
  return isCode || (isSequence && samples.length > 1);
}

/** Prices are formatted or end in 0, 5 or 9 far more often than quantities and order numbers. */
function scorePriceColumn(column: NumberColumn): number {
  const isSmall = column.amounts.every((amount) => Math.abs(amount) < MIN_TYPICAL_PRICE);
  return measureShare(column, (cell) => /\D|[059]$/.test(cell)) - Number(isSmall);
}

/** Picks the cost among columns with unknown headers: a full column of prices, or the largest. */
function findUnnamedAmounts(columns: readonly NumberColumn[]): NumberColumn[] {
  const sumColumn = (column: NumberColumn): number => sumAmounts(column.amounts.map(Math.abs));
  const candidates = columns.filter((column) => columns.length === 1 || !isIdentifier(column));
  // Columns that take turns, such as one per payer or room, are parts of one amount.
  const usedRowIndexes = (candidates[0]?.amounts ?? []).flatMap((_, index) =>
    sumRow(candidates, index) === 0 ? [] : index,
  );
  const isNearlyFull = ({ amounts }: NumberColumn): boolean =>
    usedRowIndexes.filter((index) => amounts[index] !== 0).length >=
    NEARLY_FULL_SHARE * usedRowIndexes.length;
  if (!candidates.some(isNearlyFull)) return candidates;
  return candidates
    .filter(isNearlyFull)
    .sort(
      (a, b) =>
        Math.round(scorePriceColumn(b) - scorePriceColumn(a)) || sumColumn(b) - sumColumn(a),
    )
    .slice(0, 1);
}

/** Finds the column that is `price` with VAT or shipping added, or with a discount taken off. */
function findFinalPrice(
  price: NumberColumn,
  columns: readonly NumberColumn[],
): NumberColumn | undefined {
  const additions = filterByRole(columns, ['vat', 'shipping']);
  const discounts = filterByRole(columns, ['discount']);
  const rot = filterByRole(columns, ['rot']).slice(0, 1);
  const isFinal = (column: NumberColumn, reductions: NumberColumn[]): boolean =>
    [...additions, ...discounts].some((adjustment) =>
      haveEqualSums([column, ...reductions], [price, ...additions], adjustment),
    );
  return filterByRole(columns, WHOLE_COST_ROLES).find(
    (column) =>
      column !== price &&
      (isFinal(column, discounts) ||
        (column.role === 'paid' && isFinal(column, [...discounts, ...rot]))),
  );
}

/** Chooses among the columns whose headers name the whole cost. */
function findNamedCosts(
  columns: readonly NumberColumn[],
  owners: readonly Owner[],
): NumberColumn[] {
  const named = filterByRole(columns, WHOLE_COST_ROLES);
  const maxFilledCount = Math.max(...named.map((column) => column.filledCount));
  const filled = named.filter((column) => column.filledCount >= NEARLY_FULL_SHARE * maxFilledCount);
  const isInKronor = ({ header }: Column): boolean => !FOREIGN_CURRENCY_PATTERN.test(header);
  const cost = filled.find(isInKronor) ?? filled[0];
  if (!cost) return [];
  const siblings = filterByRole(named, [cost.role]).filter(isInKronor);
  if (siblings.length > 1 && arePartsOfOneAmount(siblings, owners)) return siblings;
  const finalPrice = findFinalPrice(cost, columns);
  if (finalPrice) return [finalPrice];
  return cost.role === 'price' ? [cost, ...filterByRole(columns, ['shipping'])] : [cost];
}

/** Lists what adds up to the cost in a table without a total, such as material, labour and VAT. */
function listCostParts(columns: readonly NumberColumn[]): NumberColumn[] {
  const [exclVat] = filterByRole(columns, ['exclVat']);
  const hasQuantity = filterByRole(columns, ['quantity']).length > 0;
  const unitPrices = hasQuantity ? filterByRole(columns, ['unitPrice']).slice(0, 1) : [];
  const parts = exclVat ? [exclVat] : [...unitPrices, ...filterByRole(columns, ['part'])];
  if (parts.length === 0) return [];
  const vat = filterByRole(columns, ['vat']).filter((column) => !isRateColumn(column));
  return [...parts, ...vat.slice(0, 1), ...(exclVat ? [] : filterByRole(columns, ['shipping']))];
}

/** Returns the columns that add up to a row's cost. */
export function findCostColumns(
  columns: readonly NumberColumn[],
  owners: readonly Owner[],
): NumberColumn[] {
  const named = findNamedCosts(columns, owners);
  if (named.length > 0) return [...named, ...filterByRole(columns, ['ore'])];
  const shares = columns.filter(
    ({ header, role }) =>
      parseClassHeader(header) ?? (role === null && findHeaderOwner(header, owners)),
  );
  if (shares.length > 0) return shares;
  const parts = listCostParts(columns);
  if (parts.length > 0) return parts;
  if (filterByRole(columns, ['afterRot']).length > 0) return [];
  const unnamed = findUnnamedAmounts(filterByRole(columns, [null, 'description', 'room']));
  return unnamed.length > 0 ? unnamed : filterByRole(columns, ['unitPrice']).slice(0, 1);
}
