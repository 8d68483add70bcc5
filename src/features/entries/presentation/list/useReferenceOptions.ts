import type { Option } from '@/components/OptionSheet';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { listReferenceOptions } from '../../data/listReferenceOptions';

/** The home's rooms or projects, followed by the choice of none. */
export function useReferenceOptions(type: 'room' | 'project'): Option<string | null>[] {
  const home = useCurrentHome();
  const references = useLedgerQuery(listReferenceOptions, home.id, type);
  return [
    ...references.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t(`entries.unassigned.${type}`) },
  ];
}
