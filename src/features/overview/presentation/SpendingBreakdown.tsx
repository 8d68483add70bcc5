import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { getRoomIcon } from '@/components/roomIcons';
import { SegmentedControl } from '@/components/SegmentedControl';
import { t } from '@/infrastructure/localization/translate';
import { formatMoney } from '@/lib/money';

import type { SpendingSummary } from '../domain/summarizeSpending';

const COLLAPSED_ROW_COUNT = 8;

export function SpendingBreakdown({ summary }: { summary: SpendingSummary }): ReactElement {
  const navigation = useNavigation();
  const [dimension, setDimension] = useState<'rooms' | 'projects'>('rooms');
  const [isExpanded, setIsExpanded] = useState(false);
  const isRooms = dimension === 'rooms';
  const { totals, unassignedAmount } = summary[dimension];
  const visibleTotals = isExpanded ? totals : totals.slice(0, COLLAPSED_ROW_COUNT);
  const maxAmount = Math.max(1, totals[0]?.amount ?? 0, unassignedAmount ?? 0);
  const unassignedTitle = t(isRooms ? 'overview.noRoom' : 'overview.noProject');

  function openDetail(id: string): void {
    if (isRooms) navigation.navigate('Room', { roomId: id });
    else navigation.navigate('Project', { projectId: id });
  }

  function openUnassigned(): void {
    const filter = isRooms ? { roomId: null } : { projectId: null };
    navigation.navigate('FilteredEntries', { title: unassignedTitle, filter });
  }

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'rooms', label: t('overview.perRoom') },
          { value: 'projects', label: t('overview.perProject') },
        ]}
        value={dimension}
        onChange={setDimension}
      />
      <RowGroup>
        {visibleTotals.map(({ id, name, amount }) => (
          <ListRow
            key={id}
            icon={isRooms ? getRoomIcon(name) : 'hammer-wrench'}
            title={name}
            value={formatMoney(amount)}
            trailingIcon={null}
            onPress={() => openDetail(id)}
          >
            <ProgressBar fraction={amount / maxAmount} />
          </ListRow>
        ))}
        {visibleTotals.length < totals.length && (
          <Button
            variant="plain"
            label={t('overview.showAll', { count: totals.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {unassignedAmount !== null && (
          <ListRow
            icon="dots-horizontal"
            title={unassignedTitle}
            titleVariant="body"
            value={formatMoney(unassignedAmount)}
            trailingIcon={null}
            onPress={openUnassigned}
          >
            <ProgressBar fraction={unassignedAmount / maxAmount} color="accentMuted" />
          </ListRow>
        )}
      </RowGroup>
    </>
  );
}
