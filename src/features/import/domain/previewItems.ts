import { sumAmounts } from '@/lib/money';

import type { ImportPlan, PlannedRow } from './planImport';
import type { Doubt } from './rows/importRow';

export type PreviewSection = 'doubts' | 'duplicates' | 'rows' | 'skipped' | 'omitted';

interface RowItem {
  type: PreviewSection;
  key: string;
  row: PlannedRow;
  /** Set in the `doubts` section, which has one item per cell. */
  doubt?: Doubt;
  isFirst: boolean;
  isLast: boolean;
}

export type PreviewItem =
  | RowItem
  | { type: 'heading'; key: string; section: PreviewSection; count: number; total?: number }
  | { type: 'showAll'; key: string; section: PreviewSection; count: number };

/** A section shows this many items until the user expands it. */
const COLLAPSED_ITEM_COUNT = 5;

/** Lays out the preview as one flat list: what needs attention first, then all the rows. */
export function listPreviewItems(
  plan: ImportPlan,
  expandedSections: readonly PreviewSection[] = [],
): PreviewItem[] {
  const wrapRows = (isMember: (row: PlannedRow) => boolean): { row: PlannedRow }[] =>
    plan.rows.filter(isMember).map((row) => ({ row }));
  const sections: [PreviewSection, Pick<RowItem, 'row' | 'doubt'>[]][] = [
    ['doubts', plan.addedRows.flatMap((row) => row.doubts.map((doubt) => ({ row, doubt })))],
    ['duplicates', wrapRows((row) => row.possibleDuplicate !== null)],
    ['rows', wrapRows((row) => row.omission === null && row.outcome !== 'skipped')],
    ['skipped', wrapRows((row) => row.outcome === 'skipped')],
    ['omitted', wrapRows((row) => row.omission !== null && row.outcome !== 'skipped')],
  ];
  return sections.flatMap(([section, members]): PreviewItem[] => {
    const count = members.length;
    if (count === 0) return [];
    const isCollapsed = count > COLLAPSED_ITEM_COUNT + 1 && !expandedSections.includes(section);
    const items = members
      .slice(0, isCollapsed ? COLLAPSED_ITEM_COUNT : count)
      .map(({ row, doubt }, index): RowItem => ({
        type: section,
        key: `${section}:${row.tableIndex}:${row.rowIndex}:${doubt?.field ?? ''}`,
        row,
        doubt,
        isFirst: index === 0,
        isLast: index === count - 1,
      }));
    const total =
      section === 'rows'
        ? sumAmounts(plan.addedRows.map((row) => row.values.amount ?? 0))
        : undefined;
    const showAll = { type: 'showAll', key: `showAll:${section}`, section, count } as const;
    return [
      { type: 'heading', key: section, section, count, total },
      ...items,
      ...(isCollapsed ? [showAll] : []),
    ];
  });
}
