export interface LicenceNotice {
  name: string;
  /** The licence's short name, such as "MIT". */
  licence?: string;
  /** Empty when a package includes no licence file. */
  text: string;
}

export interface GeneratedNotices {
  fonts: LicenceNotice[];
  libraries: LicenceNotice[];
}

/** Reads the file that `npm run licences:build` writes. Start-up does not evaluate it. */
export function loadNotices(): GeneratedNotices {
  return require('../../../assets/licences/generated/notices.json');
}
