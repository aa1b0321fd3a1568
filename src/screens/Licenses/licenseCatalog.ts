export interface LicenseEntry {
  name: string;
  /** SPDX identifier. */
  licenseId: string;
  /** The license text, as indexes into LicenseCatalog.paragraphs. */
  paragraphIndexes: number[];
}

/** Written by `npm run generate:licenses`. A paragraph that licenses share is stored once. */
export interface LicenseCatalog {
  entries: LicenseEntry[];
  paragraphs: string[];
}
