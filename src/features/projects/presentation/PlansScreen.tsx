import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { BarChart } from '@/components/BarChart';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { useAction } from '@/components/hooks/useAction';
import { Screen } from '@/components/Screen';
import { SummaryCard } from '@/components/SummaryCard';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useToday } from '@/infrastructure/services/useServices';
import type { Project } from '@/ledger/records';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';
import { getYear } from '@/lib/calendarDate';
import { formatMoney } from '@/lib/money';

import { loadPlans, setProjectState } from '../data/projects';

export function PlansScreen(): ReactElement {
  const navigation = useNavigation();
  const ledger = useLedger();
  const home = useCurrentHome();
  const currentYear = getYear(useToday());
  const { groups, forecast, forecastBudget } = useLedgerQuery(loadPlans, home.id, currentYear);
  const openProject = (projectId: string): void => navigation.navigate('Project', { projectId });
  const start = useAction((projectId: string) => {
    setProjectState(ledger, home.id, projectId, 'ongoing');
    openProject(projectId);
  });

  function renderPlan({ id, name, year, budget }: Project): ReactElement {
    const isOverdue = year !== null && year < currentYear;
    return (
      <ActionRow
        icon={isOverdue ? 'calendar-alert-outline' : 'calendar-month-outline'}
        iconTone={isOverdue ? 'warning' : undefined}
        title={name}
        subtitle={joinDetails([
          budget === null ? t('projects.noBudget') : formatMoney(budget),
          isOverdue && String(year),
        ])}
        onPress={() => openProject(id)}
        action={
          home.isReadOnly
            ? null
            : { label: t('projects.plans.start'), onPress: () => start.run(id) }
        }
      />
    );
  }

  const addButton = !home.isReadOnly && (
    <Button
      variant={groups.length === 0 ? 'primary' : 'secondary'}
      icon="plus"
      label={t('projects.plans.add')}
      onPress={() => navigation.navigate('ProjectForm', { isPlan: true })}
    />
  );

  if (groups.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="calendar-month-outline"
          title={t('projects.plans.emptyTitle')}
          message={t('projects.plans.emptyMessage')}
        >
          {addButton}
        </EmptyState>
      </Screen>
    );
  }
  const header = (
    <>
      <SummaryCard label={t('projects.plans.total')} figure={formatMoney(forecastBudget)} />
      {forecastBudget > 0 && (
        <BarChart
          title={t('projects.plans.perYear')}
          initialEdge="start"
          bars={forecast.map(({ year, budget }) => ({
            year,
            amount: budget,
            isHighlighted: year === currentYear,
          }))}
        />
      )}
      {addButton}
    </>
  );
  const sections = groups.map(({ period, budget, projects }) => ({
    title: typeof period === 'number' ? String(period) : t(`projects.plans.${period}`),
    value: formatMoney(budget),
    items: projects,
  }));
  return <CardList header={header} sections={sections} renderRow={renderPlan} />;
}
