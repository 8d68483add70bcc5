import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { AmountField } from '@/components/form/AmountField';
import { Field, FieldRow } from '@/components/form/Field';
import {
  formatOptionalAmount,
  nameSchema,
  optionalAmountSchema,
  optionalYearSchema,
} from '@/components/form/fieldSchemas';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { PROJECT_STATES } from '@/ledger/records';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { ProjectStateControl } from './ProjectStateControl';
import { deleteProject, findProject, saveProject } from '../data/projects';

/** Without `projectId`, the form adds a project, which is ongoing unless `isPlan` is set. */
type ProjectFormScreenProps = StaticScreenProps<{ projectId?: string; isPlan?: boolean }>;

const projectFormSchema = z.object({
  name: nameSchema,
  state: z.enum(PROJECT_STATES),
  year: optionalYearSchema,
  budget: optionalAmountSchema,
});

export function ProjectFormScreen({ route }: ProjectFormScreenProps): ReactElement {
  const { projectId, isPlan } = route.params;
  const ledger = useLedger();
  const homeId = useCurrentHome().id;
  const project = useLedgerQuery(findProject, homeId, projectId ?? null);
  const form = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: {
      name: project?.name ?? '',
      state: project?.state ?? (isPlan ? 'planned' : 'ongoing'),
      year: String(project?.year ?? ''),
      budget: formatOptionalAmount(project?.budget ?? null),
    },
  });
  const { control } = form;
  const { field: stateField } = useController({ control, name: 'state' });
  return (
    <FormScreen
      form={form}
      onSave={(fields) => saveProject(ledger, homeId, projectId, fields)}
      deletion={
        project && {
          label: t('projects.delete'),
          message: t('projects.deleteMessage'),
          closedScreenCount: 2,
          onDelete: () => deleteProject(ledger, homeId, project.id),
        }
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('projects.name')}
        placeholder={t('projects.namePlaceholder')}
        autoFocus={!project}
      />
      <FieldRow
        left={
          <TextField
            control={control}
            name="year"
            label={t('projects.year')}
            inputMode="numeric"
            maxLength={4}
          />
        }
        right={<AmountField control={control} name="budget" label={t('projects.budget')} />}
      />
      <Field label={t('projects.stateLabel')}>
        <ProjectStateControl value={stateField.value} onChange={stateField.onChange} />
      </Field>
    </FormScreen>
  );
}
