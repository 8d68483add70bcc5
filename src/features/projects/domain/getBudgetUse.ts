export interface BudgetUse {
  /** Negative when the project is over budget. */
  remaining: number;
  /** The part of the budget that is spent. Above 1 when over budget. */
  fraction: number;
}

/** Compares the budget with the amount after ROT. Returns null for a project without a budget. */
export function getBudgetUse(project: {
  budget: number | null;
  amountAfterRot: number;
}): BudgetUse | null {
  const { budget, amountAfterRot } = project;
  if (budget === null) return null;
  return { remaining: budget - amountAfterRot, fraction: amountAfterRot / Math.max(1, budget) };
}
