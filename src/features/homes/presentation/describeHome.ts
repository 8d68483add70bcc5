import type { IconName } from '@/components/Icon';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import type { HomeType } from '@/ledger/records';
import { getYear } from '@/lib/calendarDate';

import type { DeviceHome } from '../data/listHomes';

export const HOME_ICONS: Record<HomeType, IconName> = {
  house: 'home-variant',
  cottage: 'pine-tree',
  flat: 'office-building',
};

/** Returns `House · since 2018`. */
export function describeHome(home: DeviceHome): string {
  return joinDetails([
    t(`common.homeType.${home.type}`),
    home.purchaseDate && t('homes.since', { year: getYear(home.purchaseDate) }),
    home.isReadOnly && t('homes.readOnlyBadge'),
  ]);
}
