export const link = {
  heading: 'Start from a link',
  message:
    'Copy the link to a song or video. Next, you’ll choose up to three minutes of it.',
  label: 'Link',
  placeholder: 'https://',
  paste: 'Paste',
  clear: 'Clear the link',
  continue: 'Continue',
  checking: 'Checking the link…',
  sites: 'Works with',
  noSites:
    'Dohray isn’t reading links at the moment. Record the song or upload a file instead.',
  rights:
    'Only use music that you have the right to copy. We keep the notes, never the sound.',
  offline: 'You’re offline. Reading a link needs a connection.',
  notALink: 'We couldn’t find a link. Copy it from the song’s Share button.',
  unreadable:
    'It may be private, live or taken down. You haven’t been charged.',
  unsupported:
    'We can’t take music from this site, or from protected services such as Spotify, Apple Music and Deezer. Record the song or upload a file instead.',
} as const;
