import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TaskProgress } from '@/components/TaskProgress';
import { useHomeSelection } from '@/features/homes/presentation/CurrentHomeProvider';
import { keepHomeAsOwn } from '@/features/sync/data/keepHomeAsOwn';
import { useSyncEngine } from '@/features/sync/presentation/SyncProvider';
import { t } from '@/infrastructure/localization/translate';

import { useDisconnect } from './useDisconnect';
import { useServerTask } from './useServerTask';

/** The choices for a copy whose token the server no longer accepts. */
export function ReadOnlyHome(): ReactElement {
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const { currentHome, selectHome } = useHomeSelection();
  const retry = useServerTask((task) => engine.syncWithServer(currentHome.id, task));
  const keep = useDisconnect('keep', (homeId) => selectHome(keepHomeAsOwn(engine, homeId)));
  const runningTask = [retry, keep].find((task) => task.isBusy);

  return (
    <Screen>
      <Banner
        icon="lock-outline"
        title={t('sharing.readOnly.title', { name: currentHome.name })}
        message={t('sharing.readOnly.message')}
      />
      <Section title={t('sharing.readOnly.choices')}>
        {runningTask ? (
          <TaskProgress
            title={t('sharing.fetchingLatest')}
            fraction={runningTask.fraction}
            onCancel={runningTask.cancel}
          />
        ) : (
          <RowGroup>
            <ListRow
              icon="home-account"
              title={t('sharing.keep.action')}
              subtitle={t('sharing.readOnly.keepHint')}
              onPress={keep.run}
            />
            <ListRow
              icon="export-variant"
              title={t('sharing.readOnly.export')}
              subtitle={t('sharing.readOnly.exportHint')}
              onPress={() => navigation.navigate('Export')}
            />
            <ListRow
              icon="email-open-outline"
              title={t('sharing.readOnly.rejoin')}
              subtitle={t('sharing.readOnly.rejoinHint')}
              onPress={() => navigation.navigate('Join')}
            />
            <ListRow
              icon="refresh"
              title={t('common.tryAgain')}
              subtitle={t('sharing.readOnly.retryHint')}
              onPress={retry.run}
            />
          </RowGroup>
        )}
      </Section>
    </Screen>
  );
}
