import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useScreenHeader } from '@/components/hooks/useScreenHeader';
import { Note } from '@/components/Note';
import { SummaryCard } from '@/components/SummaryCard';
import { EntryList } from '@/features/entries/presentation/list/EntryList';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useEditAction } from '@/features/homes/presentation/useEditAction';
import { t } from '@/infrastructure/localization/translate';
import { useToday } from '@/infrastructure/services/useServices';
import type { PartKind } from '@/ledger/records';
import { useLedgerQuery } from '@/ledger/useLedger';
import { getYear } from '@/lib/calendarDate';

import { formatAge } from './describePart';
import { PartSuggestions } from './PartSuggestions';
import { loadBuildingPart } from '../data/buildingParts';

export function BuildingPartScreen({ route }: StaticScreenProps<{ kind: PartKind }>): ReactElement {
  const { kind } = route.params;
  const navigation = useNavigation();
  const home = useCurrentHome();
  const part = useLedgerQuery(loadBuildingPart, home.id, kind, getYear(useToday()));
  const openForm = (): void => navigation.navigate('BuildingPartForm', { kind });
  useScreenHeader(
    t(`common.partKind.${kind}`),
    useEditAction({ icon: 'pencil-outline', label: t('common.edit'), onPress: openForm }),
  );

  const header = (
    <>
      <SummaryCard
        label={t('buildingParts.lastDone')}
        figure={String(part.lastDoneYear ?? t('buildingParts.notRecorded'))}
        statistics={[
          {
            label: t('buildingParts.ageLabel'),
            value: part.age === null ? '–' : formatAge(part.age),
          },
          {
            label: t('buildingParts.typicalLife'),
            value: t('buildingParts.years', { count: part.typicalLifeYears }),
          },
        ]}
      />
      {part.isDueByAverage ? (
        <Banner title={t('buildingParts.dueByAverage')} message={t('buildingParts.averageNote')} />
      ) : (
        <Note>{t('buildingParts.averageNote')}</Note>
      )}
      {part.lastDoneYear === null && !home.isReadOnly && (
        <Button
          variant="secondary"
          icon="calendar-edit-outline"
          label={t('buildingParts.addYear')}
          onPress={openForm}
        />
      )}
      {!home.isReadOnly && <PartSuggestions homeId={home.id} kind={kind} />}
    </>
  );
  return (
    <EntryList filter={{ partId: kind }} header={header} emptyText={t('buildingParts.noEntries')} />
  );
}
