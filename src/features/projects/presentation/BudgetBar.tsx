import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { WithTotals } from '@/features/entries/data/referenceTotals';
import { t } from '@/infrastructure/localization/translate';
import { formatMoney } from '@/lib/money';

import { getBudgetUse } from '../domain/getBudgetUse';

/** The budget bar and what remains, in words. */
export function BudgetBar({ project }: { project: WithTotals<'project'> }): ReactElement {
  const use = getBudgetUse(project);
  if (use === null) {
    return (
      <Text variant="caption" color="secondaryText">
        {t('projects.noBudget')}
      </Text>
    );
  }
  const isOver = use.remaining < 0;
  const amounts = {
    amount: formatMoney(Math.abs(use.remaining)),
    budget: formatMoney(project.budget ?? 0),
  };
  return (
    <>
      <ProgressBar
        fraction={use.fraction}
        color={isOver ? 'warningBar' : 'accent'}
        markerFraction={isOver ? 1 / use.fraction : undefined}
      />
      <Text
        variant={isOver ? 'captionStrong' : 'caption'}
        color={isOver ? 'warning' : 'secondaryText'}
      >
        {t(isOver ? 'projects.overBudget' : 'projects.remainingOfBudget', amounts)}
      </Text>
    </>
  );
}
