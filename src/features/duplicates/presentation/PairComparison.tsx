import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { FooterCaption } from '@/components/Footer';
import { useAction } from '@/components/hooks/useAction';
import { useDialogs } from '@/components/hooks/useDialogs';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { ENTRY_FIELDS } from '@/features/entries/domain/entryFields';
import { FieldComparison } from '@/features/entries/presentation/FieldComparison';
import {
  formatEntryField,
  formatReceiptValues,
} from '@/features/entries/presentation/formatEntryField';
import { useCurrentHome } from '@/features/homes/presentation/CurrentHomeProvider';
import { t } from '@/infrastructure/localization/translate';
import { spacing } from '@/infrastructure/theme/metrics';
import { useLedger } from '@/ledger/useLedger';

import { CandidateCard } from './CandidateCard';
import type { DuplicatePair } from '../data/loadDuplicatePair';
import { markDistinct } from '../data/markDistinct';
import { mergeEntries } from '../data/mergeEntries';
import { mergeEntryFields } from '../domain/mergeEntryFields';

interface PairComparisonProps {
  pair: DuplicatePair;
  onResolved: () => void;
}

/** Two entries side by side, with the choice to merge them or to keep both. */
export function PairComparison({ pair, onResolved }: PairComparisonProps): ReactElement {
  const ledger = useLedger();
  const home = useCurrentHome();
  const { askConfirmation } = useDialogs();
  const [first, second] = pair;
  const [keptId, setKeptId] = useState(first.id);
  const [kept, merged] = keptId === second.id ? [second, first] : [first, second];
  const columns = pair.map((entry, index) => ({
    name: t('duplicates.entryNumber', { number: index + 1 }),
    entry,
  }));
  const filledFields = ENTRY_FIELDS.filter((field) =>
    pair.some((entry) => formatEntryField(field, entry, home.owners) !== null),
  );
  const resultText = formatReceiptValues(mergeEntryFields(kept, merged));

  const merge = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('duplicates.mergeTitle'),
      message: t('duplicates.mergeMessage', { result: resultText }),
      confirmLabel: t('duplicates.merge'),
    });
    if (!isConfirmed) return;
    mergeEntries(ledger, home.id, kept.id, merged.id);
    onResolved();
  });
  const keepBoth = useAction(() => {
    markDistinct(ledger, home.id, first.id, second.id);
    onResolved();
  });

  const footer = (
    <>
      <FooterCaption>{t('duplicates.result', { result: resultText })}</FooterCaption>
      <View style={styles.buttons}>
        <View style={styles.button}>
          <Button variant="secondary" label={t('duplicates.keepBoth')} onPress={keepBoth.run} />
        </View>
        <View style={styles.button}>
          <Button label={t('duplicates.merge')} onPress={merge.run} />
        </View>
      </View>
    </>
  );
  return (
    <Screen footer={!home.isReadOnly && footer}>
      <Text variant="small" color="secondaryText" style={styles.reason}>
        {t(first.amount === second.amount ? 'duplicates.sameAmount' : 'duplicates.afterRot')}
      </Text>
      <View role="radiogroup" style={styles.columns}>
        {columns.map(({ name, entry }) => (
          <CandidateCard
            key={entry.id}
            name={name}
            entry={entry}
            isKept={entry.id === kept.id}
            onKeep={home.isReadOnly ? undefined : () => setKeptId(entry.id)}
          />
        ))}
      </View>
      <RowGroup>
        {filledFields.map((field) => (
          <FieldComparison key={field} field={field} columns={columns} />
        ))}
      </RowGroup>
      <Note>{t(home.isReadOnly ? 'common.readOnly' : 'duplicates.mergeHint')}</Note>
    </Screen>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: spacing.tiny },
  columns: { flexDirection: 'row', gap: spacing.small },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
