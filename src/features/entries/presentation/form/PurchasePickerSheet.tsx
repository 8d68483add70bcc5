import type { ReactElement } from 'react';

import type { SheetController } from '@/components/hooks/useSheet';
import { type Option, OptionSheet } from '@/components/OptionSheet';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { listPurchases } from '../../data/listPurchases';
import { rankPurchases, type Refund } from '../../domain/rankPurchases';
import { formatReceiptValues } from '../formatEntryField';
import { getEntryTitle } from '../list/EntryRow';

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
    subtitle: joinDetails([
      purchase.description && purchase.companyName,
      formatReceiptValues(purchase),
    ]),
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
