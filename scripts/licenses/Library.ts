export type Library = {
  name: string;
  /** An SPDX identifier. */
  licenseId: string;
  /** Copyright lines, or the author when there are none. */
  attribution: string;
};
