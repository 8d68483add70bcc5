import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { Input } from '@/components/form/Input';
import type { SheetController } from '@/components/hooks/useSheet';
import { Note } from '@/components/Note';
import { Sheet } from '@/components/Sheet';
import { t } from '@/infrastructure/localization/translate';
import type { Home } from '@/ledger/records';
import { useLedgerQuery } from '@/ledger/useLedger';
import { foldText } from '@/lib/text';

import { countEntries } from '../../data/countEntries';

interface DeleteHomeSheetProps {
  controller: SheetController;
  home: Home;
  onConfirm: () => void;
  onExport: () => void;
}

export function DeleteHomeSheet(props: DeleteHomeSheetProps): ReactElement {
  return (
    <Sheet controller={props.controller} title={t('homes.delete.title', { name: props.home.name })}>
      <DeleteHomeConfirmation {...props} />
    </Sheet>
  );
}

function DeleteHomeConfirmation({
  controller,
  home,
  onConfirm,
  onExport,
}: DeleteHomeSheetProps): ReactElement {
  const [typedName, setTypedName] = useState('');
  const count = useLedgerQuery(countEntries, home.id);
  const label = t('homes.delete.typeName', { name: home.name });
  return (
    <>
      <Banner tone="error" title={t('homes.delete.message', { count })} />
      {home.owners.length > 1 && <Note>{t('homes.delete.sharedNote')}</Note>}
      <Field label={label}>
        <Input
          aria-label={label}
          value={typedName}
          onChangeText={setTypedName}
          autoCorrect={false}
        />
      </Field>
      <Button
        variant="destructive"
        label={t('homes.delete.confirm')}
        isDisabled={foldText(typedName) !== foldText(home.name)}
        onPress={() => controller.closeAndRun(onConfirm)}
      />
      <Button
        variant="plain"
        label={t('homes.delete.exportFirst')}
        onPress={() => controller.closeAndRun(onExport)}
      />
    </>
  );
}
