import type { CalendarDate } from '@/lib/calendarDate';
import { truncateText } from '@/lib/text';

import type { SaleEstimate, SaleInput } from '../calculateSaleEstimate';
import type { LabelledEntry } from '../labelledEntry';
import type { Appendix, AppendixFile } from './appendices';

/** Everything that the PDF's text is made from. */
export interface SaleReport {
  home: SaleInput['home'];
  estimate: SaleEstimate<LabelledEntry>;
  appendices: Appendix[];
  volumes: AppendixFile[][];
  createdOn: CalendarDate;
}

const MAX_HOME_NAME_LENGTH = 40;

/** Returns `Del 2 av 3`, or null when there is only one volume. */
export function getVolumeName(report: SaleReport, volumeIndex: number): string | null {
  const volumeCount = report.volumes.length;
  return volumeCount === 1 ? null : `Del ${volumeIndex + 1} av ${volumeCount}`;
}

/** Returns the file name without its extension. It holds only letters, digits and spaces. */
export function getVolumeTitle(report: SaleReport, volumeIndex: number): string {
  const homeName = truncateText(report.home.name.normalize('NFC'), MAX_HOME_NAME_LENGTH);
  const volumeName = getVolumeName(report, volumeIndex)?.toLowerCase() ?? '';
  const title = `Försäljningsunderlag ${homeName} ${report.estimate.rules.saleYear} ${volumeName}`;
  return title.replace(/[^\p{L}\p{N}]+/gu, ' ').trim();
}
