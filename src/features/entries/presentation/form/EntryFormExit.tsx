import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, useContext, useRef } from 'react';
import { useFormState } from 'react-hook-form';

import { useAction } from '@/components/hooks/useAction';
import { t } from '@/infrastructure/localization/translate';
import type { Dialog, DialogButton } from '@/infrastructure/services/coreServices';
import { useServices } from '@/infrastructure/services/useServices';
import { useLedger } from '@/ledger/useLedger';

import { useEntryForm } from './entryFormContext';
import type { EntryFormParams } from './entryFormParams';
import { deleteEntries, eraseEntries } from '../../data/deleteEntries';
import { isBlankDraft } from '../../domain/entryDraft';

type CloseChoice = 'keep' | 'keepAll' | 'discard' | 'stay';

interface EntryFormExitProps {
  params: EntryFormParams;
  isSavedEntry: boolean;
  children: ReactNode;
}

const FinishContext = createContext<(() => void) | null>(null);

/** Returns a function that opens the next captured entry, or closes the form, without asking. */
export function useFinishEntry(): () => void {
  const finishEntry = useContext(FinishContext);
  if (finishEntry === null) throw new Error('useFinishEntry requires an EntryFormExit');
  return finishEntry;
}

function createCloseDialog(receiptCount: number): Dialog<CloseChoice> {
  const hasReceipt = receiptCount > 0;
  const texts = hasReceipt ? 'entryForm.close' : 'common.discard';
  const keepButtons: DialogButton<CloseChoice>[] = [
    { label: t('entryForm.close.keep'), value: 'keep' },
    { label: t('entryForm.close.keepAll', { count: receiptCount }), value: 'keepAll' },
  ];
  const discardLabel = t(hasReceipt ? 'entryForm.close.discard' : 'common.discard.confirm');
  return {
    title: t(`${texts}.title`),
    message: t(`${texts}.message`),
    buttons: [
      ...keepButtons.slice(0, receiptCount),
      { label: discardLabel, value: 'discard', style: 'destructive' },
      { label: t('common.discard.keepEditing'), value: 'stay', style: 'cancel' },
    ],
  };
}

/** Asks before the form closes with unsaved input, or with a receipt that is not filled in. */
export function EntryFormExit({
  params,
  isSavedEntry,
  children,
}: EntryFormExitProps): ReactElement {
  const navigation = useNavigation();
  const ledger = useLedger();
  const { showDialog } = useServices();
  const { form, home, entryId, stored, hasAttachments } = useEntryForm();
  const { isDirty } = useFormState({ control: form.control });
  const isFinished = useRef(false);
  const { nextEntryIds = [], stepNumber = 1 } = params;
  // The first attachment writes a blank entry, so that the receipt outlives the app being killed.
  const isProvisional = !isSavedEntry && stored?.isDeleted === false && isBlankDraft(stored.draft);

  function finishEntry(closeAction: NavigationAction = StackActions.pop()): void {
    const [nextId, ...laterIds] = nextEntryIds;
    const nextParams: EntryFormParams = {
      entryId: nextId,
      isCaptured: true,
      nextEntryIds: laterIds,
      stepNumber: stepNumber + 1,
    };
    isFinished.current = true;
    navigation.dispatch(nextId ? StackActions.replace('EntryForm', nextParams) : closeAction);
  }

  const close = useAction(async (closeAction: NavigationAction) => {
    const receiptCount = isProvisional && hasAttachments ? 1 + nextEntryIds.length : 0;
    const needsQuestion = isDirty || receiptCount > 0;
    const choice = needsQuestion ? await showDialog(createCloseDialog(receiptCount)) : 'discard';
    if (choice === 'stay') return;
    if (choice === 'discard' && isProvisional) {
      // Without a receipt, the blank entry holds nothing worth restoring.
      const removeEntries = hasAttachments ? deleteEntries : eraseEntries;
      removeEntries(ledger, home.id, [entryId]);
    }
    if (choice === 'keepAll') navigation.dispatch(closeAction);
    else finishEntry(closeAction);
  });

  usePreventRemove(isDirty || isProvisional, ({ data }) => {
    if (isFinished.current) navigation.dispatch(data.action);
    else close.run(data.action);
  });

  return <FinishContext value={() => finishEntry()}>{children}</FinishContext>;
}
