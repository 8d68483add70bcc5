import {
  findWithTotals,
  listWithTotals,
  type WithTotals,
} from '@/features/entries/data/referenceTotals';
import type { Database } from '@/ledger/database';
import { deleteRecords, patchRecords } from '@/ledger/editRecords';
import type { Ledger } from '@/ledger/ledger';
import { listEntities } from '@/ledger/readRecords';
import type { Project, ProjectState } from '@/ledger/records';
import { writeRecords } from '@/ledger/writeRecords';

import { type Plans, summarizePlans } from '../domain/plans';

export function listProjects(database: Database, homeId: string): WithTotals<'project'>[] {
  return listWithTotals(database, homeId, 'project');
}

export function findProject(
  database: Database,
  homeId: string,
  projectId: string | null,
): WithTotals<'project'> | null {
  return projectId === null ? null : findWithTotals(database, homeId, 'project', projectId);
}

export function loadPlans(database: Database, homeId: string, currentYear: number): Plans {
  return summarizePlans(listEntities(database, homeId, 'project'), currentYear);
}

/** Without `projectId`, adds a project. */
export function saveProject(
  ledger: Ledger,
  homeId: string,
  projectId: string | undefined,
  fields: Pick<Project, 'name' | 'state' | 'year' | 'budget'>,
): void {
  const data = { ...fields, importBatchId: null };
  writeRecords(ledger, homeId, [{ type: 'project', id: projectId ?? ledger.createId(), data }]);
}

export function setProjectState(
  ledger: Ledger,
  homeId: string,
  projectId: string,
  state: ProjectState,
): void {
  patchRecords(ledger, homeId, 'project', [projectId], () => ({ state }));
}

/** The project's entries stay, and read as having no project. */
export function deleteProject(ledger: Ledger, homeId: string, projectId: string): void {
  deleteRecords(ledger, homeId, 'project', [projectId]);
}
