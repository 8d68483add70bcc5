import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FooterCaption } from '@/components/Footer';
import { useAction } from '@/components/hooks/useAction';
import { Screen } from '@/components/Screen';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';

interface FormScreenProps {
  hasErrors: boolean;
  onSubmit: () => Promise<void>;
  children: ReactNode;
}

/** A form with a Save button, or with a notice instead when the home is read-only. */
export function FormScreen({ hasErrors, onSubmit, children }: FormScreenProps): ReactElement {
  const { isReadOnly } = useCurrentHome();
  const submit = useAction(onSubmit);
  const footer = (
    <>
      {hasErrors && <FooterCaption>{t('homes.form.hasErrors')}</FooterCaption>}
      <Button label={t('common.save')} isBusy={submit.isBusy} onPress={submit.run} />
    </>
  );
  return (
    <Screen footer={!isReadOnly && footer}>
      {isReadOnly && <Banner tone="info" icon="lock-outline" title={t('common.readOnly')} />}
      {children}
    </Screen>
  );
}
