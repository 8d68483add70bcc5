import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Chip, ChipGroup } from '@/components/Chip';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';

import {
  clearInterruptedWork,
  findInterruptedWork,
  logMarkerError,
  type WorkKind,
} from '../data/workMarker';

/** Stays, also across launches, until it is dismissed or the work is started again. */
export function InterruptedWorkBanner(): ReactElement | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { keyValueStorage } = useServices();
  const { isReadOnly } = useCurrentHome();
  const [kind, setKind] = useState<WorkKind | null>(null);
  useEffect(() => {
    if (isFocused) findInterruptedWork(keyValueStorage).then(setKind, logMarkerError);
  }, [isFocused, keyValueStorage]);

  function dismissNotice(): void {
    setKind(null);
    clearInterruptedWork(keyValueStorage).catch(logMarkerError);
  }

  if (kind === null || (kind === 'import' && isReadOnly)) return null;
  return (
    <Banner
      title={t(`overview.interrupted.${kind}.title`)}
      message={t(`overview.interrupted.${kind}.message`)}
    >
      <ChipGroup>
        <Chip
          label={t(`overview.interrupted.${kind}.retry`)}
          onPress={() => navigation.navigate(kind === 'import' ? 'Import' : 'Restore')}
        />
        <Chip label={t('common.close')} onPress={dismissNotice} />
      </ChipGroup>
    </Banner>
  );
}
