import type { ReactElement } from 'react';

import type { SheetController } from '@/components/hooks/useSheet';
import { type Option, OptionSheet } from '@/components/OptionSheet';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { describeValues, getEntryTitle } from './describeEntry';
import { listPurchases } from '../../data/listPurchases';
import { rankPurchases, type Refund } from '../../domain/rankPurchases';

interface PurchasePickerSheetProps {
  controller: SheetController;
  refund: Refund;
  selectedId?: string;
  /** Null when the refund belongs to none of the purchases. */
  onSelect: (entryId: string | null) => void;
}

/** Asks which purchase a refund reduces, with the likeliest first. */
export function PurchasePickerSheet({
  controller,
  refund,
  selectedId,
  onSelect,
}: PurchasePickerSheetProps): ReactElement {
  const purchases = useLedgerQuery(listPurchases, useCurrentHome().id);
  const options: Option<string | null>[] = rankPurchases(purchases, refund).map((purchase) => ({
    value: purchase.id,
    label: getEntryTitle(purchase),
    subtitle: joinDetails([purchase.description && purchase.companyName, describeValues(purchase)]),
  }));
  return (
    <OptionSheet
      controller={controller}
      title={t('entryForm.refund.question')}
      options={[{ value: null, label: t('entryForm.refund.noPurchase') }, ...options]}
      selectedValue={selectedId}
      onSelect={onSelect}
    />
  );
}
