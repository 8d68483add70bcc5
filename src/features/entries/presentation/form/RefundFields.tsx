import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { SwitchRow } from '@/components/form/SwitchRow';
import { useSheet } from '@/components/hooks/useSheet';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { updateValues, useEntryForm } from './entryFormContext';
import { convertToDraft } from './entryFormValues';
import { FormRow } from './FormRow';
import { PurchasePickerSheet } from './PurchasePickerSheet';
import { findStoredEntry } from '../../data/findStoredEntry';
import { listReferenceOptions } from '../../data/listReferenceOptions';
import { findCompanyId } from '../../domain/companyNames';
import type { Refund } from '../../domain/rankPurchases';
import { getEntryTitle } from '../list/EntryRow';

/** The refund switch, and the purchase that the refund reduces. */
export function RefundFields(): ReactElement {
  const { database } = useLedger();
  const { form, home, entryId } = useEntryForm();
  const isRefund = useWatch({ control: form.control, name: 'isRefund' });
  const purchaseId = useWatch({ control: form.control, name: 'refundOfEntryId' });
  const purchase = useLedgerQuery(findStoredEntry, home.id, purchaseId);
  // Taken when the sheet opens, so that no keystroke loads or ranks the purchases.
  const [refund, setRefund] = useState<Refund | null>(null);
  const sheet = useSheet();

  function askForPurchase(): void {
    const { amount, date, companyName } = convertToDraft(form.getValues(), home);
    const companies = listReferenceOptions(database, home.id, 'company');
    setRefund({ id: entryId, amount, date, companyId: findCompanyId(companies, companyName) });
    sheet.open();
  }

  function toggleRefund(isOn: boolean): void {
    updateValues(form, { isRefund: isOn });
    if (isOn && purchaseId === null) askForPurchase();
  }

  /** The refund joins its purchase's room and project, so that their totals go down with it. */
  function linkPurchase(refundOfEntryId: string | null): void {
    const values = form.getValues();
    const names = findStoredEntry(database, home.id, refundOfEntryId)?.draft ?? values;
    updateValues(form, {
      refundOfEntryId,
      companyName: values.companyName || names.companyName,
      roomName: values.roomName || names.roomName,
      projectName: values.projectName || names.projectName,
    });
  }

  return (
    <>
      <RowGroup>
        <View style={styles.switchRow}>
          <SwitchRow
            label={t('entryForm.refund.switch')}
            value={isRefund}
            onChange={toggleRefund}
          />
        </View>
        {isRefund && (
          <FormRow
            icon="cash-refund"
            label={t('entryForm.label.refundOfEntryId')}
            valueText={purchase && !purchase.isDeleted ? getEntryTitle(purchase.draft) : null}
            emptyText={t('entryForm.refund.choose')}
            isRequired
            onPress={askForPurchase}
          />
        )}
      </RowGroup>
      {refund && (
        <PurchasePickerSheet
          controller={sheet}
          refund={refund}
          selectedId={purchaseId ?? undefined}
          onSelect={linkPurchase}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: spacing.margin, paddingVertical: spacing.tiny },
});
