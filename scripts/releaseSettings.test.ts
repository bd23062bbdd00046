import { listSettingErrors } from './releaseSettings';

const SETTINGS = {
  API_URL: 'https://api.example.org',
  TERMS_URL: 'https://example.org/terms/',
  PRIVACY_URL: 'https://example.org/privacy',
};

test('three https addresses are accepted', () => {
  expect(listSettingErrors(SETTINGS)).toEqual([]);
});

test.each([
  ['API_URL', 'http://api.example.org'],
  ['API_URL', 'https://api.example.org/'],
  ['TERMS_URL', ''],
  ['PRIVACY_URL', undefined],
])('%s cannot be %p', (name, value) => {
  expect(listSettingErrors({ ...SETTINGS, [name]: value })).toEqual([
    expect.stringContaining(name),
  ]);
});
