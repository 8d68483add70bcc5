import { formatAmount } from '@/lib/money';

import type { GainLine } from '../gainLines';
import type { Column } from './table';
import { NOT_GIVEN } from './wording';

// What the summary's and the owners' tables of the form's points have in common.

export const POINT_COLUMNS: Column[] = [
  { title: 'Punkt', width: 50 },
  { title: 'Uppgift' },
  { title: 'Hela bostaden, kr', width: 130, isAmount: true },
];

export function formatLineAmount({ sign }: GainLine, amount: number | null): string {
  return amount === null ? NOT_GIVEN : formatAmount(sign * amount);
}

export function getResultName(gain: number): string {
  return gain < 0 ? 'Förlust' : 'Vinst';
}
