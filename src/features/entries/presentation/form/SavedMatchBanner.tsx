import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Chip, ChipGroup } from '@/components/Chip';
import { Text } from '@/components/Text';
import { findSavedMatches, type SavedMatch } from '@/features/duplicates/data/findSavedMatches';
import { joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { updateValues, useDraft, useEntryForm } from './entryFormContext';
import { useSubmitEntry } from './useSubmitEntry';
import { attachToSavedEntry } from '../../data/attachToSavedEntry';
import { getReceiptTakeover, type ReceiptValues } from '../../domain/getReceiptTakeover';
import { formatReceiptValues } from '../formatEntryField';

/** Offers to attach the receipt to a saved entry of the same cost, so that it counts once. */
export function SavedMatchBanner(): ReactElement | null {
  const { form, home, entryId, stored } = useEntryForm();
  const receipt = useDraft(({ amount, rotAmount, otherReductionAmount, date, datePrecision }) => ({
    amount,
    rotAmount,
    otherReductionAmount,
    date,
    datePrecision,
  }));
  const dismissedIds = useWatch({ control: form.control, name: 'distinctEntryIds' });
  const distinctEntryIds = [...dismissedIds, ...(stored?.data.distinctEntryIds ?? [])];
  const cost = { ...receipt, id: entryId, distinctEntryIds };
  const [match] = useLedgerQuery(findSavedMatches, home.id, cost);
  if (match === undefined) return null;
  return (
    <MatchOffer
      match={match}
      receipt={receipt}
      onDismiss={() => updateValues(form, { distinctEntryIds: [...dismissedIds, match.id] })}
    />
  );
}

interface MatchOfferProps {
  match: SavedMatch;
  receipt: ReceiptValues;
  onDismiss: () => void;
}

function MatchOffer({ match, receipt, onDismiss }: MatchOfferProps): ReactElement {
  const ledger = useLedger();
  const { home } = useEntryForm();
  const attach = useSubmitEntry((save) => attachToSavedEntry(ledger, home.id, save, match));
  const savedValues = formatReceiptValues(match);
  const newValues = formatReceiptValues(getReceiptTakeover(match, receipt));
  return (
    <Banner
      icon="content-duplicate"
      title={t('entryForm.match.title')}
      message={joinDetails([match.description, match.companyName, savedValues])}
    >
      {newValues !== savedValues && (
        <Text variant="caption">{t('entryForm.match.result', { values: newValues })}</Text>
      )}
      <ChipGroup>
        <Chip
          variant="warning"
          icon="paperclip"
          label={t('entryForm.match.attach')}
          onPress={attach.run}
        />
        <Chip label={t('entryForm.match.distinct')} onPress={onDismiss} />
      </ChipGroup>
    </Banner>
  );
}
