import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen, useContentPadding } from '@/components/Screen';
import { SectionLabel } from '@/components/Section';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { formatTimestamp } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { useLedgerQuery } from '@/ledger/useLedger';

import { type ImportSummary, listImports } from '../data/listImports';
import { formatCounts } from './result/formatCounts';
import { ImportOutcome } from './result/ImportOutcome';
import { UndoButton } from './result/UndoButton';
import { SOURCE_ICONS } from './sourceIcons';

function ImportCard({ summary }: { summary: ImportSummary }): ReactElement {
  const header = (
    <ListRow
      icon={SOURCE_ICONS[summary.source]}
      title={summary.fileName}
      subtitle={formatCounts(summary)}
      detail={summary.undoneAt !== null && <Badge tone="info" label={t('import.undo.badge')} />}
    />
  );
  return (
    <View>
      <SectionLabel title={formatTimestamp(summary.createdAt)} />
      <View style={styles.card}>
        <ImportOutcome summary={summary} header={header} />
        <UndoButton batch={summary} />
      </View>
    </View>
  );
}

export function ImportHistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const home = useCurrentHome();
  const contentPadding = useContentPadding();
  const imports = useLedgerQuery(listImports, home.id);
  if (imports.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="history"
          title={t('import.history.emptyTitle')}
          message={t('import.history.emptyMessage')}
        >
          {!home.isReadOnly && (
            <Button
              icon="table-arrow-down"
              label={t('more.import')}
              onPress={() => navigation.navigate('Import')}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <FlatList
      data={imports}
      keyExtractor={(summary) => summary.id}
      contentContainerStyle={[styles.list, contentPadding]}
      renderItem={({ item }) => <ImportCard summary={item} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.margin },
  card: { gap: spacing.small },
});
