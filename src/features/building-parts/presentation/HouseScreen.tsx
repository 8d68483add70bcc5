import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { PART_ICONS } from '@/components/partIcons';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useToday } from '@/infrastructure/services/useServices';
import { useLedgerQuery } from '@/ledger/useLedger';
import { getYear } from '@/lib/calendarDate';

import { AgeBar } from './AgeBar';
import { describePart, formatAge } from './describePart';
import { listBuildingParts } from '../data/buildingParts';
import type { BuildingPart } from '../domain/buildingPart';

function renderStatus(part: BuildingPart, isReadOnly: boolean): ReactNode {
  if (part.isDueByAverage) return <Badge label={t('buildingParts.dueByAverage')} />;
  if (part.age !== null) return formatAge(part.age);
  if (isReadOnly) return null;
  return (
    <Text variant="label" color="link">
      {t('buildingParts.addYear')}
    </Text>
  );
}

export function HouseScreen(): ReactElement {
  const navigation = useNavigation();
  const home = useCurrentHome();
  const parts = useLedgerQuery(listBuildingParts, home.id, getYear(useToday()));
  return (
    <Screen>
      <Section title={t('buildingParts.title')}>
        <RowGroup>
          {parts.map((part) => (
            <ListRow
              key={part.kind}
              icon={PART_ICONS[part.kind]}
              title={t(`common.partKind.${part.kind}`)}
              detail={renderStatus(part, home.isReadOnly)}
              trailingIcon={null}
              onPress={() => navigation.navigate('BuildingPart', { kind: part.kind })}
            >
              <AgeBar part={part} />
              <Text variant="caption" color="secondaryText">
                {joinDetails([part.isDueByAverage && formatAge(part.age ?? 0), describePart(part)])}
              </Text>
            </ListRow>
          ))}
        </RowGroup>
        <Note>{t('buildingParts.averageNote')}</Note>
      </Section>
    </Screen>
  );
}
