import { extractLink, isLinkSupported } from './links';

const HOSTS = [{ name: 'Videos', domains: ['videos.example'] }];

test.each([
  'https://videos.example/watch?v=aB_c-1',
  '  HTTP://Videos.Example/watch?v=aB_c-1\n',
  'videos.example/watch?v=aB_c-1',
  'Watch "St.Anne" by choir.example: https://videos.example/watch?v=aB_c-1 #hymn',
  'Sing this (https://videos.example/watch?v=aB_c-1).',
])('%j gives the link', text => {
  expect(extractLink(text).url).toBe('https://videos.example/watch?v=aB_c-1');
});

test.each([
  '',
  'Amazing grace',
  'https://',
  'ada@videos.example',
  'file:///song.mp3',
])('%j has no link', text => {
  expect(extractLink(text)).toBeUndefined();
});

test('a subdomain of a listed site is supported', () => {
  expect(isLinkSupported(extractLink('m.videos.example/a'), HOSTS)).toBe(true);
});

test.each([
  'https://myvideos.example/a',
  'https://videos.example.test/a',
  'https://other.example/videos.example',
])('%s only resembles a listed site', url => {
  expect(isLinkSupported(extractLink(url), HOSTS)).toBe(false);
});
