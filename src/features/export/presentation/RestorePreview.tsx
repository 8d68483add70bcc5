import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useTask } from '@/components/hooks/useTask';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { TaskProgress } from '@/components/TaskProgress';
import { useHomeSelection } from '@/features/homes/presentation/CurrentHomeProvider';
import { useWorkMarker } from '@/features/interruptions/presentation/useWorkMarker';
import { formatTimestamp } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { useServices } from '@/infrastructure/services/useServices';
import { useLedger } from '@/ledger/useLedger';

import { ContentCard } from './ContentCard';
import { describeRestoreError } from './describeRestoreError';
import { MissingFileList } from './MissingFileList';
import type { InspectedExport } from '../data/inspectExport';
import { restoreExport, type RestoreResult } from '../data/restoreExport';

interface RestorePreviewProps {
  inspected: InspectedExport;
  onPickAgain: () => void;
}

function explainMissingFile(volumeNumber: number | null, total: number): string | undefined {
  if (volumeNumber === null) return t('export.restore.neverExported');
  return total > 1 ? t('export.volume', { number: volumeNumber, total }) : undefined;
}

function MissingBanner({ missing, content }: InspectedExport): ReactElement | null {
  if (missing.files.length === 0) return null;
  const message =
    missing.volumeNumbers.length > 0
      ? t('export.restore.missingVolumes', {
          numbers: missing.volumeNumbers.join(', '),
          total: content.volumeCount,
        })
      : t('export.restore.missingMessage');
  return (
    <Banner title={t('export.missingCount', { count: missing.files.length })} message={message} />
  );
}

/** Shows what an export holds and lacks, restores it, and then shows the outcome. */
export function RestorePreview({ inspected, onPickAgain }: RestorePreviewProps): ReactElement {
  const { homeName, summary, content, missing } = inspected;
  const navigation = useNavigation();
  const ledger = useLedger();
  const services = useServices();
  const { selectHome } = useHomeSelection();
  const [result, setResult] = useState<RestoreResult | null>(null);
  useWorkMarker('restore', result === null);
  const restoration = useTask(async (task) => {
    const restored = await restoreExport(ledger, services, inspected, task);
    selectHome(restored.homeId);
    setResult(restored);
  }, describeRestoreError);

  if (result) {
    const outcome = result.hasChanges ? 'restored' : 'unchanged';
    const showOverview = (): void =>
      navigation.navigate('Tabs', { screen: 'Overview' }, { pop: true });
    return (
      <Screen footer={<Button label={t('export.restore.showHome')} onPress={showOverview} />}>
        <MissingBanner {...inspected} />
        <EmptyState
          icon="check"
          title={t(`export.restore.${outcome}.title`)}
          message={t(`export.restore.${outcome}.message`, { name: homeName })}
        />
      </Screen>
    );
  }
  if (restoration.isBusy) {
    return (
      <Screen>
        <ContentCard homeName={homeName} summary={summary} />
        <TaskProgress
          title={t('export.restore.restoring')}
          fraction={restoration.fraction}
          onCancel={restoration.cancel}
        />
      </Screen>
    );
  }
  const files = missing.files.map(({ path, volumeNumber }) => ({
    path,
    explanation: explainMissingFile(volumeNumber, content.volumeCount),
  }));
  const footer = (
    <Button icon="backup-restore" label={t('export.restore.confirm')} onPress={restoration.run} />
  );
  return (
    <MissingFileList files={files} footer={footer}>
      <ContentCard homeName={homeName} summary={summary} />
      <MissingBanner {...inspected} />
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={t('export.restore.exportedAt')}
          subtitle={formatTimestamp(content.exportedAt)}
        />
        <ListRow
          icon="folder-open-outline"
          title={t('export.restore.pickAgain')}
          onPress={onPickAgain}
        />
      </RowGroup>
      <Note icon="shield-check-outline">{t('export.restore.note')}</Note>
    </MissingFileList>
  );
}
