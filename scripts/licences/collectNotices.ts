import fs from 'node:fs';
import path from 'node:path';
import type {
  GeneratedNotices,
  LicenceNotice,
} from '../../src/features/licences/notices';

interface LockedPackage {
  license?: string;
  dev?: boolean;
  optional?: boolean;
  devOptional?: boolean;
}

interface LockFile {
  packages: Record<string, LockedPackage>;
}

const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;
const FONT_LICENCE_PATTERN = /SIL Open Font License, Version \d\.\d/;

/** Joins each paragraph's hard-wrapped lines, so that the text wraps at a phone's width. */
function unwrapLines(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

/** A font file is named FAMILY-STYLE or FAMILY, and its licence FAMILY.txt. */
function collectFontNotices(assetDirectory: string): LicenceNotice[] {
  const families = fs
    .readdirSync(path.join(assetDirectory, 'fonts'))
    .filter(fileName => /\.[ot]tf$/.test(fileName))
    .map(fileName => fileName.split(/[-.]/)[0]);
  return [...new Set(families)].map(family => {
    const licencePath = path.join(assetDirectory, 'licences', `${family}.txt`);
    const text = unwrapLines(fs.readFileSync(licencePath, 'utf8'));
    return {
      name: family.replace(/\B[A-Z]/g, ' $&'),
      licence: FONT_LICENCE_PATTERN.exec(text)?.[0],
      text,
    };
  });
}

function readLicenceFiles(packageDirectory: string): string {
  const texts = fs
    .readdirSync(packageDirectory, { withFileTypes: true })
    .filter(entry => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .map(({ name }) =>
      fs.readFileSync(path.join(packageDirectory, name), 'utf8'),
    );
  return unwrapLines(texts.join('\n\n'));
}

/** Covers every production dependency, direct or not. Versions with the same notice appear once. */
function collectLibraryNotices(projectDirectory: string): LicenceNotice[] {
  const { packages }: LockFile = JSON.parse(
    fs.readFileSync(path.join(projectDirectory, 'package-lock.json'), 'utf8'),
  );
  const notices = new Map<string, LicenceNotice>();
  for (const [location, entry] of Object.entries(packages)) {
    // The project's own location is empty.
    if (location && !entry.dev && !entry.optional && !entry.devOptional) {
      const name = location.replace(/.*node_modules\//, '');
      const text = readLicenceFiles(path.join(projectDirectory, location));
      notices.set(`${name} ${text}`, { name, licence: entry.license, text });
    }
  }
  return [...notices.values()].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}

export function collectNotices(projectDirectory: string): GeneratedNotices {
  return {
    fonts: collectFontNotices(path.join(projectDirectory, 'assets')),
    libraries: collectLibraryNotices(projectDirectory),
  };
}
