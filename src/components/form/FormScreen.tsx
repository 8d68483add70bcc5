import { StackActions, useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { t } from '@/infrastructure/localization/translate';

import { Button } from '../Button';
import { useAction } from '../hooks/useAction';
import { useDialogs } from '../hooks/useDialogs';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { Screen } from '../Screen';

export interface Deletion {
  label: string;
  /** Says in the confirmation what is deleted and what is kept. */
  message: string;
  /** 2 also closes the deleted record's page beneath the form. */
  closedScreenCount: 1 | 2;
  onDelete: () => void;
}

interface FormScreenProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (output: Output) => void;
  deletion?: Deletion | null;
  children: ReactNode;
}

/** A short form that closes after saving or deleting, and asks before it discards input. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSave,
  deletion,
  children,
}: FormScreenProps<Values, Output>): ReactElement {
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const liftDiscardGuard = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  function closeScreens(count: number): void {
    liftDiscardGuard();
    navigation.dispatch(StackActions.pop(count));
  }

  const save = useAction(
    form.handleSubmit((output) => {
      onSave(output);
      void notificationAsync(NotificationFeedbackType.Success);
      closeScreens(1);
    }),
  );

  const remove = useAction(async ({ label, message, closedScreenCount, onDelete }: Deletion) => {
    const confirmation = { title: `${label}?`, message, confirmLabel: t('common.delete') };
    if (!(await askConfirmation({ ...confirmation, isDestructive: true }))) return;
    onDelete();
    closeScreens(closedScreenCount);
  });

  return (
    <Screen footer={<Button label={t('common.save')} isBusy={save.isBusy} onPress={save.run} />}>
      {children}
      {deletion && (
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={deletion.label}
          onPress={() => remove.run(deletion)}
        />
      )}
    </Screen>
  );
}
