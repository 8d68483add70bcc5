import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createOptionalIntegerSchema } from '@/components/form/fieldSchemas';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useScreenHeader } from '@/components/hooks/useScreenHeader';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useToday } from '@/infrastructure/services/useServices';
import type { PartKind } from '@/ledger/records';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';
import { getYear } from '@/lib/calendarDate';

import { loadBuildingPart, saveBuildingPart } from '../data/buildingParts';
import { DEFAULT_LIFE_YEARS } from '../domain/buildingPart';

const MIN_DONE_YEAR = 1600;
const MAX_LIFE_YEARS = 200;

export function BuildingPartFormScreen({
  route,
}: StaticScreenProps<{ kind: PartKind }>): ReactElement {
  const { kind } = route.params;
  const ledger = useLedger();
  const home = useCurrentHome();
  const currentYear = getYear(useToday());
  const part = useLedgerQuery(loadBuildingPart, home.id, kind, currentYear);
  const defaultLifeYears = DEFAULT_LIFE_YEARS[kind];
  const schema = z.object({
    manualDoneYear: createOptionalIntegerSchema(MIN_DONE_YEAR, currentYear),
    typicalLifeYears: createOptionalIntegerSchema(1, MAX_LIFE_YEARS).transform(
      (years) => years ?? defaultLifeYears,
    ),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      manualDoneYear: String(part.manualDoneYear ?? ''),
      typicalLifeYears: String(part.typicalLifeYears),
    },
  });
  useScreenHeader(t(`common.partKind.${kind}`), null);
  return (
    <FormScreen form={form} onSave={(data) => saveBuildingPart(ledger, home.id, kind, data)}>
      <TextField
        control={form.control}
        name="manualDoneYear"
        label={t('buildingParts.form.doneYear')}
        hint={t('buildingParts.form.doneYearHint')}
        inputMode="numeric"
        maxLength={4}
      />
      <TextField
        control={form.control}
        name="typicalLifeYears"
        label={t('buildingParts.typicalLife')}
        hint={t('buildingParts.form.typicalLifeHint', { count: defaultLifeYears })}
        inputMode="numeric"
        maxLength={3}
        trailing={t('buildingParts.form.yearUnit')}
      />
    </FormScreen>
  );
}
