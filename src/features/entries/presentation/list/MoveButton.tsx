import type { ReactElement } from 'react';

import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { useSheet } from '@/components/hooks/useSheet';
import { OptionSheet } from '@/components/OptionSheet';
import { useHomeSelection } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedger } from '@/ledger/useLedger';

import { moveEntries } from '../../data/moveEntries';
import { ToolbarButton } from './ToolbarButton';

interface MoveButtonProps {
  entryIds: string[];
  onMoved: () => void;
}

/** Moves the selected entries to another home. Hidden when there is none to write to. */
export function MoveButton({ entryIds, onMoved }: MoveButtonProps): ReactElement | null {
  const ledger = useLedger();
  const { homes, currentHome } = useHomeSelection();
  const { askConfirmation } = useDialogs();
  const sheet = useSheet();
  const targetHomes = homes.filter((home) => home.id !== currentHome.id && !home.isReadOnly);
  const count = entryIds.length;

  const move = useAction(async (targetHomeId: string) => {
    const name = targetHomes.find((home) => home.id === targetHomeId)?.name ?? '';
    const isConfirmed = await askConfirmation({
      title: t('entries.move.title', { count, name }),
      message: t('entries.move.message'),
      confirmLabel: t('entries.move.button'),
    });
    if (!isConfirmed) return;
    moveEntries(ledger, currentHome.id, targetHomeId, entryIds);
    onMoved();
  });

  if (targetHomes.length === 0) return null;
  return (
    <>
      <ToolbarButton
        icon="home-export-outline"
        label={t('entries.move.button')}
        isDisabled={count === 0}
        onPress={sheet.open}
      />
      <OptionSheet
        controller={sheet}
        title={t('entries.move.sheetTitle')}
        options={targetHomes.map((home) => ({
          value: home.id,
          label: home.name,
          subtitle: t(`common.homeType.${home.type}`),
        }))}
        onSelect={move.run}
      />
    </>
  );
}
