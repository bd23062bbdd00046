import path from 'node:path';
import { dependencies } from '../../package.json';
import { collectNotices } from './collectNotices';

const { fonts, libraries } = collectNotices(path.join(__dirname, '../..'));
const libraryNames = libraries.map(library => library.name);

test('every dependency of the app has a notice', () => {
  expect(libraryNames).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

test('an indirect dependency has its licence text', () => {
  expect(libraries.find(library => library.name === 'immer').text).toContain(
    'Permission is hereby granted',
  );
});

test('a development tool has no notice', () => {
  expect(libraryNames).not.toContain('@playwright/test');
});

test('every font names its licence', () => {
  expect(new Set(fonts.map(font => font.licence))).toEqual(
    new Set(['SIL Open Font License, Version 1.1']),
  );
});
