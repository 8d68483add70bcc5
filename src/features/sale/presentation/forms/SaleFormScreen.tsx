import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { FormScreen } from '@/components/form/FormScreen';
import { Screen } from '@/components/Screen';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';

/** A `FormScreen` that a read-only home can view, with a notice in place of the Save button. */
export function SaleFormScreen<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormScreen<Values, Output>>,
): ReactElement {
  const { isReadOnly } = useCurrentHome();
  if (!isReadOnly) return <FormScreen {...props} />;
  return (
    <Screen>
      <Banner tone="info" icon="lock-outline" title={t('common.readOnly')} />
      {props.children}
    </Screen>
  );
}
