import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import type { Task } from '@/components/hooks/useTask';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { useSyncEngine } from '@/features/sync/presentation/SyncProvider';
import { t } from '@/infrastructure/localization/translate';

import { useServerTask } from './useServerTask';
import { prepareDisconnect } from '../data/prepareDisconnect';

/** Confirms, fetches what only the server has, warns if that fails, and then calls `disconnect`. */
export function useDisconnect(
  kind: 'stop' | 'leave' | 'keep',
  disconnect: (homeId: string) => void,
): Task<[]> {
  const engine = useSyncEngine();
  const home = useCurrentHome();
  const { askConfirmation } = useDialogs();

  function confirmAction(title: string, message: string): Promise<boolean> {
    const confirmLabel = t(`sharing.${kind}.confirm`);
    return askConfirmation({ title, message, confirmLabel, isDestructive: kind !== 'keep' });
  }

  const transfer = useServerTask(async (task) => {
    const risk = await prepareDisconnect(engine, home.id, task);
    const isAccepted =
      risk === null || (await confirmAction(t('sharing.risk.title'), t(`sharing.risk.${risk}`)));
    if (isAccepted && !task.signal.aborted) disconnect(home.id);
  });

  const question = useAction(async () => {
    const title = t(`sharing.${kind}.title`, { name: home.name });
    if (await confirmAction(title, t(`sharing.${kind}.message`))) transfer.run();
  });

  return { ...transfer, run: question.run };
}
