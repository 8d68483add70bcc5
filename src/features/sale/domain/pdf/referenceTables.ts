import { groupBy } from '@/lib/groupBy';
import { formatAmount, roundToKronor } from '@/lib/money';

import type { Appendix, FileProblem } from './appendices';
import type { SaleReport } from './saleReport';
import type { Column, Row, Table } from './table';
import {
  describeWork,
  formatEntryDate,
  formatNumberRange,
  joinParts,
  listExclusionTexts,
  PROBLEM_TABLE_TITLE,
} from './wording';

export type ProblemsByAttachmentId = ReadonlyMap<string, FileProblem>;

const PROBLEM_TEXTS: Record<FileProblem, string> = {
  missing: 'saknas på telefonen',
  locked: 'är låst med lösenord',
  damaged: 'är skadad',
};

const APPENDIX_COLUMNS: Column[] = [
  { title: 'Bilaga', width: 52 },
  { title: 'Kvitto eller faktura' },
];

export function createExclusionTable({ estimate }: SaleReport): Table {
  const reasons = listExclusionTexts(estimate.rules);
  const rows = [...estimate.years].reverse().flatMap((year) =>
    year.rows.flatMap(({ cost, exclusion, repairExclusion, repairAmount }): Row[] => {
      const reason = exclusion ?? repairExclusion;
      if (reason === null) return [];
      const { entry } = cost;
      const isPartial = exclusion === null;
      const work = joinParts([describeWork(entry), entry.companyName]);
      const amount = roundToKronor(isPartial ? repairAmount : cost.netAmount);
      const cells = [
        isPartial ? [work, 'Endast reparationsdelen'] : work,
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
      { title: 'Skäl', width: 180 },
      { title: 'Belopp, kr', width: 90, isAmount: true },
    ],
    rows,
  };
}

function describeAppendix({ title, details }: Appendix): string {
  return joinParts([title, details]);
}

function describeProblems(appendix: Appendix, problems: ProblemsByAttachmentId): string[] {
  return appendix.attachments.flatMap(({ id, originalName }, index) => {
    const problem = problems.get(id);
    if (problem === undefined) return [];
    const fileName = originalName === '' ? `Fil ${index + 1}` : `”${originalName}”`;
    return [`${fileName} ${PROBLEM_TEXTS[problem]} och är inte bifogad.`];
  });
}

/** Stands apart from the list of appendices, which can have a thousand rows. */
export function createProblemTable(report: SaleReport, problems: ProblemsByAttachmentId): Table {
  const rows = report.appendices
    .filter(({ attachments }) => attachments.some(({ id }) => problems.has(id)))
    .map((appendix) => ({
      cells: [
        String(appendix.number),
        [describeAppendix(appendix), ...describeProblems(appendix, problems)],
      ],
    }));
  return { title: PROBLEM_TABLE_TITLE, columns: APPENDIX_COLUMNS, rows };
}

export function createAppendixTable(report: SaleReport): Table {
  const hasVolumes = report.volumes.length > 1;
  const placements = groupBy(
    report.volumes.flatMap((files, index) =>
      files.map(({ appendix }) => ({ appendix, volumeNumber: index + 1 })),
    ),
    (placement) => placement.appendix,
  );
  const rows = [...placements].map(([appendix, appendixPlacements]): Row => {
    const volumeNumbers = appendixPlacements.map((placement) => placement.volumeNumber);
    const cells = [String(appendix.number), describeAppendix(appendix)];
    return { cells: hasVolumes ? [...cells, formatNumberRange(volumeNumbers)] : cells };
  });
  return {
    title: 'Bilagor',
    columns: hasVolumes ? [...APPENDIX_COLUMNS, { title: 'Del', width: 52 }] : APPENDIX_COLUMNS,
    rows,
  };
}
