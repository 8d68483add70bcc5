import { useFieldArray } from 'react-hook-form';

import { formatDecimal } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { useLedger } from '@/ledger/useLedger';

import type { HomeForm, HomeFormValues } from './homeFormSchema';
import { listEntryIdsPaidBy } from '../../data/saveHome';
import { createEqualSharePcts } from '../../domain/ownerShares';

type OwnerValues = HomeFormValues['owners'][number];

interface OwnerList {
  /** One React key per owner. */
  keys: string[];
  addOwner: () => void;
  /** First asks who takes over the owner's payments, if there are any. */
  removeOwner: (index: number) => Promise<void>;
}

export function useOwnerList(
  { control, getValues, setValue }: HomeForm,
  homeId: string,
): OwnerList {
  const ledger = useLedger();
  const { showDialog } = useServices();
  const { fields, replace } = useFieldArray({ control, name: 'owners', keyName: 'key' });

  function replaceWithEqualShares(owners: OwnerValues[]): void {
    const sharePcts = createEqualSharePcts(owners.length).map((share) => formatDecimal(share, 2));
    replace(owners.map((owner, index) => ({ ...owner, sharePct: sharePcts[index] ?? '' })));
  }

  function addOwner(): void {
    const newOwner = { id: ledger.createId(), name: '', sharePct: '', deferredGain: '' };
    replaceWithEqualShares([...getValues('owners'), newOwner]);
  }

  function askForSuccessorId(owner: OwnerValues, others: OwnerValues[]): Promise<string | null> {
    const count = listEntryIdsPaidBy(ledger.database, homeId, [owner.id]).length;
    if (count === 0) return Promise.resolve(others[0]?.id ?? null);
    return showDialog({
      title: t('homes.removeOwner.title'),
      message: t('homes.removeOwner.message', { name: owner.name, count }),
      buttons: [
        ...others.map((other, index) => ({ label: getOwnerLabel(other, index), value: other.id })),
        { label: t('common.cancel'), value: null, style: 'cancel' },
      ],
    });
  }

  async function removeOwner(index: number): Promise<void> {
    const owner = getValues(`owners.${index}`);
    const others = getValues('owners').filter((other) => other.id !== owner.id);
    const successorId = await askForSuccessorId(owner, others);
    if (successorId === null) return;
    setValue('successorIds', { ...getValues('successorIds'), [owner.id]: successorId });
    replaceWithEqualShares(others);
  }

  return { keys: fields.map((field) => field.key), addOwner, removeOwner };
}

/** The owner's name, or `Owner 2` until one is typed. */
export function getOwnerLabel(owner: Pick<OwnerValues, 'name'>, index: number): string {
  return owner.name.trim() || t('homes.form.ownerName', { number: index + 1 });
}
