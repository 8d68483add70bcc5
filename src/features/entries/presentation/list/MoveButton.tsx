import type { ReactElement } from 'react';

import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { useSheet } from '@/components/hooks/useSheet';
import { OptionSheet } from '@/components/OptionSheet';
import { useHomeSelection } from '@/features/homes/presentation/CurrentHomeProvider';
import { findShare } from '@/features/sync/data/shareState';
import { t } from '@/infrastructure/localization/translate';
import { useLedger } from '@/ledger/useLedger';

import { ToolbarButton } from './ToolbarButton';

interface MoveButtonProps {
  count: number;
  onMove: (targetHomeId: string) => void;
}

/** Asks which home the selected entries move to. Hidden when there is none to write to. */
export function MoveButton({ count, onMove }: MoveButtonProps): ReactElement | null {
  const { homes, currentHome } = useHomeSelection();
  const { database } = useLedger();
  const { askConfirmation } = useDialogs();
  const sheet = useSheet();
  const targetHomes = homes.filter((home) => home.id !== currentHome.id && !home.isReadOnly);

  const confirmMove = useAction(async (targetHomeId: string) => {
    const name = targetHomes.find((home) => home.id === targetHomeId)?.name ?? '';
    const isShared = findShare(database, currentHome.id) !== null;
    const paragraphs = [t('entries.move.message'), isShared && t('entries.move.sharedMessage')];
    const isConfirmed = await askConfirmation({
      title: t('entries.move.title', { count, name }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('entries.move.button'),
    });
    if (isConfirmed) onMove(targetHomeId);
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
        onSelect={confirmMove.run}
      />
    </>
  );
}
