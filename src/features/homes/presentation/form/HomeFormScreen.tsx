import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FooterCaption } from '@/components/Footer';
import { useAction } from '@/components/hooks/useAction';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { useSheet } from '@/components/hooks/useSheet';
import { Screen } from '@/components/Screen';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { HOME_DEFAULTS } from '@/ledger/recordDefaults';
import { useLedger } from '@/ledger/useLedger';

import { deleteHome } from '../../data/deleteHome';
import { saveHome } from '../../data/saveHome';
import { useHomeSelection } from '../CurrentHomeProvider';
import { BasicFields } from './BasicFields';
import { DeleteHomeSheet } from './DeleteHomeSheet';
import { HomeFacts } from './HomeFacts';
import { createHomeFormValues, homeFormSchema, type HomeFormValues } from './homeFormSchema';
import { OwnerFields } from './OwnerFields';
import { SaleFields } from './SaleFields';

/** Without `homeId`, the form adds a home. */
type HomeFormScreenProps = StaticScreenProps<{ homeId?: string }>;

function createNewHomeValues(ownerId: string): HomeFormValues {
  const owners = [{ id: ownerId, name: '', sharePct: 100, deferredGain: 0 }];
  return createHomeFormValues({ ...HOME_DEFAULTS, name: '', owners, deviceOwnerId: ownerId });
}

export function HomeFormScreen({ route }: HomeFormScreenProps): ReactElement {
  const navigation = useNavigation();
  const ledger = useLedger();
  const { files } = useServices();
  const { homes, selectHome } = useHomeSelection();
  const savedHome = homes.find((home) => home.id === route.params.homeId);
  const [newHomeId] = useState(ledger.createId);
  // A home that sync deletes while the form is open is saved as a new one.
  const homeId = savedHome?.id ?? newHomeId;
  const [openedHome] = useState(savedHome);
  const [defaultValues] = useState(() =>
    savedHome ? createHomeFormValues(savedHome) : createNewHomeValues(ledger.createId()),
  );
  const form = useForm({ resolver: zodResolver(homeFormSchema), defaultValues });
  const { isDirty, errors } = useFormState({ control: form.control });
  const liftDiscardGuard = useDiscardGuard(isDirty);
  const deleteSheet = useSheet();

  const save = useAction(
    form.handleSubmit((edit) => {
      saveHome(ledger, homeId, edit, openedHome);
      selectHome(homeId);
      void notificationAsync(NotificationFeedbackType.Success);
      liftDiscardGuard();
      navigation.goBack();
    }),
  );

  const deletion = useAction(() => {
    deleteHome(ledger, files, homeId);
    liftDiscardGuard();
    navigation.navigate('Tabs', { screen: 'Overview' }, { pop: true });
  });

  const footer = (
    <>
      {Object.keys(errors).length > 0 && <FooterCaption>{t('homes.form.hasErrors')}</FooterCaption>}
      <Button label={t('common.save')} isBusy={save.isBusy} onPress={save.run} />
    </>
  );

  return (
    <Screen footer={savedHome?.isReadOnly ? null : footer}>
      {savedHome?.isReadOnly ? (
        <HomeFacts home={savedHome} />
      ) : (
        <>
          <BasicFields form={form} />
          <OwnerFields form={form} homeId={homeId} />
          <SaleFields form={form} />
        </>
      )}
      {savedHome && !savedHome.isPlaceholder && (
        <>
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label={t('homes.delete.action')}
            onPress={deleteSheet.open}
          />
          <DeleteHomeSheet
            controller={deleteSheet}
            home={savedHome}
            onConfirm={deletion.run}
            onExport={() => navigation.navigate('Export')}
          />
        </>
      )}
    </Screen>
  );
}
