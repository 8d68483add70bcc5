export const BYTES_PER_MEGABYTE = 1_000_000;
/** The limit for one zip, both as picked and expanded. */
export const MAX_ZIP_BYTES = 250 * BYTES_PER_MEGABYTE;
/** The limit for one expanded file in a zip. */
export const MAX_ZIP_ENTRY_BYTES = 100 * BYTES_PER_MEGABYTE;

const MESSAGES = {
  damaged: 'is damaged, incomplete or not a zip',
  damagedFile: 'contains a file that does not match its checksum or format',
  locked: 'is encrypted',
  tooLarge: `exceeds ${MAX_ZIP_BYTES} bytes, or ${MAX_ZIP_ENTRY_BYTES} bytes for one file`,
  unsafePath: 'contains a path outside its directory',
  notAnExport: 'contains no ledger.json of this app',
  tooNew: 'has a newer format version',
  differentExports: 'belongs to another export than the other volumes',
};

export type RestoreErrorReason = keyof typeof MESSAGES;

/** A refusal of the zip `zipName`, raised before anything is written. */
export class RestoreError extends Error {
  readonly reason: RestoreErrorReason;
  readonly zipName: string;
  /** The file in the zip that caused the refusal, or ''. */
  readonly path: string;

  constructor(reason: RestoreErrorReason, zipName: string, path = '') {
    super(`${zipName} ${MESSAGES[reason]}${path && `: ${path}`}`);
    this.reason = reason;
    this.zipName = zipName;
    this.path = path;
  }
}
