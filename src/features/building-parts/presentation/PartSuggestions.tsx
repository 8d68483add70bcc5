import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionRow } from '@/components/ActionRow';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { useAction } from '@/components/hooks/useAction';
import { Section } from '@/components/Section';
import { getEntryTitle } from '@/features/entries/presentation/list/EntryRow';
import { formatDate, joinDetails } from '@/infrastructure/localization/format';
import { t } from '@/infrastructure/localization/translate';
import type { PartKind } from '@/ledger/records';
import { useLedger, useLedgerQuery } from '@/ledger/useLedger';
import { formatMoney } from '@/lib/money';

import { linkEntry, listSuggestedEntries, type SuggestedEntry } from '../data/partSuggestions';

const PAGE_SIZE = 4;

function describeSuggestion(entry: SuggestedEntry): string {
  return joinDetails([
    entry.date && formatDate(entry.date, entry.datePrecision),
    entry.amount !== null && formatMoney(entry.amount),
    entry.isMaintenanceOnly && t('buildingParts.suggestions.maintenanceOnly'),
  ]);
}

/** Entries that seem to belong to the part. Nothing is linked until the user says so. */
export function PartSuggestions({
  homeId,
  kind,
}: {
  homeId: string;
  kind: PartKind;
}): ReactElement | null {
  const navigation = useNavigation();
  const ledger = useLedger();
  const suggestions = useLedgerQuery(listSuggestedEntries, homeId, kind);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const link = useAction((entry: SuggestedEntry) => linkEntry(ledger, homeId, entry.id, entry));
  if (suggestions.length === 0) return null;
  return (
    <Section title={t('buildingParts.suggestions.title')}>
      <RowGroup>
        {suggestions.slice(0, visibleCount).map((entry) => (
          <ActionRow
            key={entry.id}
            title={getEntryTitle(entry)}
            subtitle={describeSuggestion(entry)}
            onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })}
            action={{ label: t('buildingParts.suggestions.link'), onPress: () => link.run(entry) }}
          />
        ))}
        {suggestions.length > visibleCount && (
          <Button
            variant="plain"
            label={t('buildingParts.suggestions.showMore')}
            onPress={() => setVisibleCount(visibleCount + 2 * PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
