import type { ReactElement } from 'react';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';

import licences from '../data/licences.generated.json';

export function LicencesScreen(): ReactElement {
  return (
    <Screen>
      <RowGroup>
        {Object.entries(licences).map(([name, licence]) => (
          <ListRow key={name} title={name} titleVariant="body" subtitle={licence} />
        ))}
      </RowGroup>
    </Screen>
  );
}
