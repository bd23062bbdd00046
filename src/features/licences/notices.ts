import type { TFunction } from 'i18next';

export const SECTIONS = ['hymns', 'fonts', 'libraries'] as const;
export type Section = (typeof SECTIONS)[number];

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
function loadNotices(): GeneratedNotices {
  return require('../../../assets/licences/generated/notices.json');
}

export function listNotices(
  section: Section,
  t: TFunction,
): readonly LicenceNotice[] {
  switch (section) {
    case 'hymns':
      return t('account.licences.hymnSources', { returnObjects: true });
    case 'fonts':
      return loadNotices().fonts;
    case 'libraries':
      return [
        ...t('account.licences.nativeLibraries', { returnObjects: true }),
        ...loadNotices().libraries,
      ];
  }
}
