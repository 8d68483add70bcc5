import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ProgressBar';

import type { BuildingPart } from '../domain/buildingPart';

export function AgeBar({ part }: { part: BuildingPart }): ReactElement {
  // A part done this year still shows a dot, unlike one with no year.
  const fraction =
    part.age === null ? 0 : Math.max(Number.EPSILON, part.age / part.typicalLifeYears);
  return <ProgressBar fraction={fraction} color={part.isDueByAverage ? 'warningBar' : 'accent'} />;
}
