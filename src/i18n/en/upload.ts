export const upload = {
  title: 'Upload file',
  subtitle: 'Up to {{megabytes}} MB',
  heading: 'Bring a recording',
  message:
    'If it’s longer than three minutes, you’ll choose the part to transcribe.',
  document: {
    title: 'Choose a file',
    message: 'A voice note, MP3 or other audio',
  },
  video: {
    title: 'Choose a video',
    message: 'From this phone’s gallery',
  },
  reading: 'Getting your file…',
  defaultTitle: 'Uploaded song',
  errors: {
    tooLarge:
      'That file is over {{megabytes}} MB. Choose a smaller one, or trim it first.',
    empty: 'That file is empty. Choose another.',
    unreadable:
      'We couldn’t open that file. Check that this phone has space, and try again.',
  },
} as const;
