import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { DeletedRecordScreen } from '@/components/DeletedRecordScreen';
import { useAction } from '@/components/hooks/useAction';
import { useScreenHeader } from '@/components/hooks/useScreenHeader';
import { ListRow } from '@/components/ListRow';
import { SummaryCard } from '@/components/SummaryCard';
import { Text } from '@/components/Text';
import { EntryList } from '@/features/entries/presentation/list/EntryList';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useEditAction } from '@/features/homes/presentation/useEditAction';
import { t } from '@/infrastructure/localization/translate';
import type { ProjectState } from '@/ledger/records';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';
import { formatMoney } from '@/lib/money';

import { BudgetBar } from './BudgetBar';
import { ProjectStateControl } from './ProjectStateControl';
import { findProject, setProjectState } from '../data/projects';

export function ProjectScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const ledger = useLedger();
  const homeId = useCurrentHome().id;
  const project = useLedgerQuery(findProject, homeId, projectId);
  const changeState = useAction((state: ProjectState) =>
    setProjectState(ledger, homeId, projectId, state),
  );
  const editAction = useEditAction({
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('ProjectForm', { projectId }),
  });
  useScreenHeader(project?.name ?? '', project && editAction);
  if (project === null) return <DeletedRecordScreen />;

  const header = (
    <>
      <SummaryCard
        label={t('projects.paidAfterRot')}
        figure={formatMoney(project.amountAfterRot)}
        statistics={[
          { label: t('projects.beforeRot'), value: formatMoney(project.amount) },
          { label: t('projects.stateLabel'), value: t(`projects.state.${project.state}`) },
          { label: t('projects.year'), value: String(project.year ?? '–') },
        ]}
      />
      {project.budget === null ? (
        <RowGroup>
          <ListRow
            icon="wallet-outline"
            title={t(editAction ? 'projects.setBudget' : 'projects.noBudget')}
            titleVariant="body"
            onPress={editAction?.onPress}
          />
        </RowGroup>
      ) : (
        <Card>
          <Text variant="strong">{t('projects.budgetTitle')}</Text>
          <BudgetBar project={project} />
        </Card>
      )}
      {editAction && <ProjectStateControl value={project.state} onChange={changeState.run} />}
      {editAction && project.state === 'ongoing' && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('projects.addEntry')}
          onPress={() => navigation.navigate('EntryForm', { projectId })}
        />
      )}
    </>
  );
  return <EntryList filter={{ projectId }} header={header} emptyText={t('projects.noEntries')} />;
}
