import { ORE_PER_KRONA } from '@/lib/money';

/** The entries so far that a total could add up: the table's, or those of the current section. */
export interface RunningSums {
  addAmount: (amount: number | null) => void;
  endSection: () => void;
  /** Returns the number of rows that add up to `total`, or 0 if neither sum equals it. */
  countSummedRows: (total: number | null) => number;
}

export function createRunningSums(): RunningSums {
  const section = { amount: 0, rowCount: 0 };
  const table = { amount: 0, rowCount: 0 };
  return {
    addAmount(amount) {
      for (const sum of [section, table]) {
        sum.amount += amount ?? 0;
        sum.rowCount += 1;
      }
    },
    endSection: () => Object.assign(section, { amount: 0, rowCount: 0 }),
    countSummedRows(total) {
      if (!total) return 0;
      const sum = [table, section].find(({ amount }) => Math.abs(amount - total) <= ORE_PER_KRONA);
      return sum?.rowCount ?? 0;
    },
  };
}
