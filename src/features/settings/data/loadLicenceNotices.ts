export interface LicenceNotice {
  /** The package's name. */
  id: string;
  /** An SPDX expression. */
  licence: string;
  /** Null for a package that includes no licence file. */
  text: string | null;
}

/** `npm ci` generates the file. The inline `require` keeps its evaluation out of start-up. */
export function loadLicenceNotices(): LicenceNotice[] {
  return require('./licenceNotices.generated.json');
}
