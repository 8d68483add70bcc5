import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { useScreenHeader } from '@/components/hooks/useScreenHeader';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useEditAction } from '@/features/homes/presentation/useEditAction';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';
import { formatMoney } from '@/lib/money';

import { BudgetBar } from './BudgetBar';
import { listProjects } from '../data/projects';

const STATE_SECTIONS = [
  { state: 'ongoing', icon: 'hammer-wrench' },
  { state: 'done', icon: 'check-circle-outline' },
  { state: 'planned', icon: 'calendar-month-outline' },
] as const;

export function ProjectsScreen(): ReactElement {
  const navigation = useNavigation();
  const projects = useLedgerQuery(listProjects, useCurrentHome().id);
  const addAction = useEditAction({
    icon: 'plus',
    label: t('projects.add'),
    onPress: () => navigation.navigate('ProjectForm', {}),
  });
  useScreenHeader(t('more.projects'), addAction);

  if (projects.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="hammer-wrench"
          title={t('projects.empty.title')}
          message={t('projects.empty.message')}
        >
          {addAction && <Button {...addAction} />}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <CardList
      header={<Note>{t('projects.listNote')}</Note>}
      sections={STATE_SECTIONS.map(({ state, icon }) => ({
        title: t(`projects.section.${state}`),
        items: projects
          .filter((project) => project.state === state)
          .map((project) => ({ ...project, icon })),
      }))}
      renderRow={(project) => (
        <ListRow
          icon={project.icon}
          title={project.name}
          value={formatMoney(project.amountAfterRot)}
          trailingIcon={null}
          onPress={() => navigation.navigate('Project', { projectId: project.id })}
        >
          <BudgetBar project={project} />
        </ListRow>
      )}
    />
  );
}
