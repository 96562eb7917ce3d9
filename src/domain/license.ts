export interface LicenseNotice {
  /** The name of the package or font. */
  name: string;
  /** An SPDX license expression. */
  license: string;
  copyright: string;
  /** An index into `LicenseCatalog.texts`. */
  textIndex: number;
}

export interface LicenseCatalog {
  fonts: LicenseNotice[];
  packages: LicenseNotice[];
  /** Each distinct license text once, without its copyright lines. */
  texts: string[];
}
