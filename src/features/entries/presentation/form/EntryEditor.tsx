import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { RowGroup } from '@/components/Card';
import { FieldRow } from '@/components/form/Field';
import { Screen } from '@/components/Screen';
import { listAttachments } from '@/features/attachments/data/listAttachments';
import { AttachmentStrip } from '@/features/attachments/presentation/AttachmentStrip';
import { ReadingStatus } from '@/features/capture/presentation/ReadingStatus';
import { useReceiptReading } from '@/features/capture/presentation/useReceiptReading';
import type { DeviceHome } from '@/features/homes/data/listHomes';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';

import { AmountNotes, ReductionField, TotalField } from './AmountFields';
import { CompanyField } from './CompanyField';
import { DeductionRow } from './DeductionRow';
import { DescriptionField } from './DescriptionField';
import { DuplicateBanner } from './DuplicateBanner';
import { EntryActions } from './EntryActions';
import { EntryFormContext } from './entryFormContext';
import { EntryFormExit } from './EntryFormExit';
import type { EntryFormParams } from './entryFormParams';
import { createFormValues, entryFormSchema, type EntryFormValues } from './entryFormValues';
import { ImportedTextBanner } from './ImportedTextBanner';
import { MoreDetails } from './MoreDetails';
import { PartRow } from './PartRow';
import { PayersSection } from './PayersSection';
import { ReceiptDateField } from './ReceiptDateField';
import { ReceiptDifferenceBanner } from './ReceiptDifferenceBanner';
import { ReferenceRow } from './ReferenceRow';
import { RefundFields } from './RefundFields';
import { SavedMatchBanner } from './SavedMatchBanner';
import { SaveFooter } from './SaveFooter';
import { StoredChangeBanner } from './StoredChangeBanner';
import { LastUsedSuggestion, PartSuggestion } from './Suggestions';
import { useReceiptPrefill } from './useReceiptPrefill';
import { findStoredEntry, loadReferenceNames } from '../../data/findStoredEntry';
import { BLANK_DRAFT } from '../../domain/entryDraft';

interface EntryEditorProps {
  home: DeviceHome;
  entryId: string;
  params: EntryFormParams;
}

const resolver = zodResolver(entryFormSchema, undefined, { raw: true });

export function EntryEditor({ home, entryId, params }: EntryEditorProps): ReactElement {
  const { database } = useLedger();
  const target = { purpose: 'entry', entryId } as const;
  const stored = useLedgerQuery(findStoredEntry, home.id, entryId);
  const attachments = useLedgerQuery(listAttachments, home.id, target);
  const [initial] = useState(() => ({
    values: {
      ...createFormValues(stored?.draft ?? BLANK_DRAFT, home),
      ...(stored === null && {
        ...loadReferenceNames(database, home.id, params),
        partId: params.partId ?? null,
      }),
    },
    isUnread: !stored || (stored.data.amount === null && stored.data.recognizedText === ''),
    attachmentIds: attachments.map(({ id }) => id),
  }));
  const form = useForm<EntryFormValues>({ defaultValues: initial.values, resolver });
  const hasNewAttachment = attachments.some(({ id }) => !initial.attachmentIds.includes(id));
  const readingState = useReceiptReading(entryId, initial.isUnread || hasNewAttachment);
  const { reading } = readingState;
  useReceiptPrefill(form, home, reading);

  const hasAttachments = attachments.length > 0;
  const isSavedEntry = params.entryId !== undefined && !params.isCaptured;
  const footer = (
    <SaveFooter
      hasNextEntry={Boolean(params.nextEntryIds?.length)}
      isReading={readingState.status === 'reading'}
    />
  );
  return (
    <EntryFormContext value={{ form, home, entryId, stored, hasAttachments, reading }}>
      <EntryFormExit params={params} isSavedEntry={isSavedEntry}>
        <Screen footer={footer}>
          <AttachmentStrip target={target}>
            <ReadingStatus state={readingState} />
          </AttachmentStrip>
          <StoredChangeBanner />
          {isSavedEntry && <DuplicateBanner />}
          <ImportedTextBanner text={stored?.data.importedText} />
          {initial.isUnread && hasAttachments && <SavedMatchBanner />}
          {reading && <ReceiptDifferenceBanner reading={reading} />}
          <TotalField />
          <FieldRow left={<ReductionField name="rotAmount" />} right={<ReceiptDateField />} />
          <AmountNotes />
          <CompanyField />
          <DescriptionField />
          <PartSuggestion />
          {(initial.isUnread || stored?.data.deductionClass === 'unset') && <LastUsedSuggestion />}
          <RowGroup>
            <DeductionRow />
            <ReferenceRow type="room" />
            <ReferenceRow type="project" />
            <PartRow />
          </RowGroup>
          <RefundFields />
          <PayersSection />
          <MoreDetails />
          {isSavedEntry && <EntryActions />}
        </Screen>
      </EntryFormExit>
    </EntryFormContext>
  );
}
