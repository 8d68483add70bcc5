import { useFieldArray } from 'react-hook-form';

import { formatDecimal } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { useLedger } from '@/ledger/useLedger';

import type { HomeForm, HomeFormValues } from './homeFormSchema';
import { listEntryIdsPaidBy } from '../../data/saveHome';
import { areSharesEqual, createEqualSharePcts, parseSharePct } from '../../domain/ownerShares';
import { resolveOwnerId } from '../../domain/transferPayments';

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

  /** Equal shares stay equal and a sole owner gets all. Other shares are the user's to change. */
  function replaceOwners(owners: OwnerValues[]): void {
    const previousPcts = getValues('owners').map((owner) => parseSharePct(owner.sharePct) ?? 0);
    if (owners.length > 1 && !areSharesEqual(previousPcts)) {
      replace(owners);
      return;
    }
    const sharePcts = createEqualSharePcts(owners.length).map((share) => formatDecimal(share, 2));
    replace(owners.map((owner, index) => ({ ...owner, sharePct: sharePcts[index] ?? '' })));
  }

  function addOwner(): void {
    const newOwner = { id: ledger.createId(), name: '', sharePct: '', deferredGain: '' };
    replaceOwners([...getValues('owners'), newOwner]);
  }

  function askForSuccessorId(owner: OwnerValues, others: OwnerValues[]): Promise<string | null> {
    const successorIds = getValues('successorIds');
    const payerIds = [owner.id, ...Object.keys(successorIds)].filter(
      (payerId) => resolveOwnerId(payerId, successorIds) === owner.id,
    );
    const count = listEntryIdsPaidBy(ledger.database, homeId, payerIds).length;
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
    replaceOwners(others);
  }

  return { keys: fields.map((field) => field.key), addOwner, removeOwner };
}

/** The owner's name, or `Owner 2` until one is typed. */
export function getOwnerLabel(owner: Pick<OwnerValues, 'name'>, index: number): string {
  return owner.name.trim() || t('homes.form.ownerName', { number: index + 1 });
}
