import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';

import type { BuildingPart } from '../domain/buildingPart';

export function formatAge(age: number): string {
  return age === 0 ? t('buildingParts.doneThisYear') : t('buildingParts.age', { count: age });
}

/** Returns `Done 2004 · typically 40 years`. */
export function describePart({ lastDoneYear, typicalLifeYears }: BuildingPart): string {
  return joinDetails([
    lastDoneYear === null
      ? t('buildingParts.notRecorded')
      : t('buildingParts.done', { year: lastDoneYear }),
    t('buildingParts.typically', { count: typicalLifeYears }),
  ]);
}
