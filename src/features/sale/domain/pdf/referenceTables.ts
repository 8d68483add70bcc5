import { groupBy } from '@/lib/groupBy';
import { formatAmount, roundToKronor } from '@/lib/money';

import type { Appendix, FileProblem } from './appendices';
import type { SaleReport } from './saleReport';
import type { Row, Table } from './table';
import {
  describeWork,
  formatEntryDate,
  formatNumberRange,
  joinParts,
  listExclusionTexts,
} from './wording';

export type ProblemsByAttachmentId = ReadonlyMap<string, FileProblem>;

const PROBLEM_TEXTS: Record<FileProblem, string> = {
  missing: 'saknas på telefonen',
  locked: 'är låst med lösenord',
  damaged: 'är skadad',
};

export function createExclusionTable({ estimate }: SaleReport): Table {
  const reasons = listExclusionTexts(estimate.rules);
  const rows = [...estimate.years].reverse().flatMap((year) =>
    year.rows.flatMap(({ cost, exclusion, repairExclusion, repairAmount }): Row[] => {
      const reason = exclusion ?? repairExclusion;
      if (reason === null) return [];
      const { entry } = cost;
      const isPartial = exclusion === null;
      const details = joinParts([entry.companyName, isPartial && 'Endast reparationsdelen']);
      const amount = roundToKronor(isPartial ? repairAmount : cost.netAmount);
      const cells = [
        details === '' ? describeWork(entry) : [describeWork(entry), details],
        formatEntryDate(entry) ?? '–',
        reasons[reason],
        entry.amount === null ? '–' : formatAmount(amount),
      ];
      return [{ cells }];
    }),
  );
  return {
    title: 'Utgifter som inte dras av',
    introduction: 'De här utgifterna ingår inte i punkt 4 eller 5.',
    columns: [
      { title: 'Åtgärd' },
      { title: 'Datum', width: 76 },
      { title: 'Skäl', width: 190 },
      { title: 'Belopp, kr', width: 90, isAmount: true },
    ],
    rows,
  };
}

function describeProblems(appendix: Appendix, problems: ProblemsByAttachmentId): string[] {
  return appendix.attachments.flatMap(({ id, originalName }, index) => {
    const problem = problems.get(id);
    if (problem === undefined) return [];
    const fileName = originalName === '' ? `Fil ${index + 1}` : `”${originalName}”`;
    return [`${fileName} ${PROBLEM_TEXTS[problem]} och är inte bifogad.`];
  });
}

export function createAppendixTable(report: SaleReport, problems: ProblemsByAttachmentId): Table {
  const hasVolumes = report.volumes.length > 1;
  const placements = groupBy(
    report.volumes.flatMap((files, index) =>
      files.map(({ appendix }) => ({ appendix, volumeNumber: index + 1 })),
    ),
    (placement) => placement.appendix,
  );
  const rows = [...placements].map(([appendix, appendixPlacements]): Row => {
    const volumeNumbers = appendixPlacements.map((placement) => placement.volumeNumber);
    const cells = [
      String(appendix.number),
      [appendix.title, appendix.details, ...describeProblems(appendix, problems)],
    ];
    return { cells: hasVolumes ? [...cells, formatNumberRange(volumeNumbers)] : cells };
  });
  const columns = [{ title: 'Bilaga', width: 52 }, { title: 'Kvitto eller faktura' }];
  return {
    title: 'Bilagor',
    columns: hasVolumes ? [...columns, { title: 'Del', width: 52 }] : columns,
    rows,
  };
}
