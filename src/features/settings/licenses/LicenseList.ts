export interface LicensedPackage {
  name: string;
  license: string;
  source: 'npm' | 'Rust';
  paragraphIndexes: number[];
}

/** The content of `assets/licenses.json`, which `scripts/generateLicenses.ts` writes. */
export interface LicenseList {
  packages: LicensedPackage[];
  paragraphs: string[];
}
