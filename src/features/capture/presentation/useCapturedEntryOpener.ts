import { StackActions, useNavigation } from '@react-navigation/native';

import type { Attachment } from '@/ledger/records';

import { listEntryIds } from '../domain/captureMode';

/** Returns a function that replaces this screen with the forms of newly captured entries. */
export function useCapturedEntryOpener(): (attachments: readonly Attachment[]) => void {
  const navigation = useNavigation();
  return (attachments) => {
    const [entryId, ...nextEntryIds] = listEntryIds(attachments);
    if (entryId === undefined || !navigation.isFocused()) return;
    navigation.dispatch(
      StackActions.replace('EntryForm', { entryId, isCaptured: true, nextEntryIds }),
    );
  };
}
