import type { RecordType } from './records';
import { attachments, entries } from './schema/entryTables';
import { homes, saleScenarios } from './schema/homeTables';
import {
  buildingParts,
  companies,
  importBatches,
  paintRecords,
  projects,
  rooms,
} from './schema/referenceTables';

export const recordTables = {
  home: homes,
  saleScenario: saleScenarios,
  company: companies,
  room: rooms,
  project: projects,
  buildingPart: buildingParts,
  importBatch: importBatches,
  entry: entries,
  attachment: attachments,
  paintRecord: paintRecords,
} satisfies Record<RecordType, unknown>;

export type RecordTable = (typeof recordTables)[RecordType];
