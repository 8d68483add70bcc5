import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { useLedgerQuery } from '@/ledger/useLedger';

import { formatCounts } from './formatCounts';
import { ImportOutcome } from './ImportOutcome';
import { UndoButton } from './UndoButton';
import type { ImportResult } from '../../data/commitImport';
import { listImports } from '../../data/listImports';

export function ResultStep({ result }: { result: ImportResult }): ReactElement {
  const navigation = useNavigation();
  const home = useCurrentHome();
  const summary = useLedgerQuery(listImports, home.id).find(({ id }) => id === result.batchId);
  return (
    <Screen footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      {summary?.undoneAt ? (
        <EmptyState
          icon="undo"
          title={t('import.undo.doneTitle')}
          message={t('import.undo.doneMessage')}
        />
      ) : (
        <EmptyState icon="check" title={t('import.result.title')} message={formatCounts(result)} />
      )}
      {summary && <ImportOutcome summary={summary} />}
      {summary && <UndoButton batch={summary} />}
    </Screen>
  );
}
