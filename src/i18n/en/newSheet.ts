export const newSheet = {
  title: 'New sheet',
  quota: {
    guest: '3 free each week',
    weekly: '{{left}} of {{limit}} free this week',
    weeklyShort: '{{left}} of {{limit}} free',
    credits_one: '1 bought song',
    credits_other: '{{count}} bought songs',
    pro: 'Pro',
  },
  heading: 'Sing it. Read it.',
  message:
    'Hum, sing or play for up to three minutes and get it back in solfa and staff.',
  record: 'Record',
  otherSources: 'Or start from',
  shareHint: 'Is it in a chat? Tap Share there and choose Dohray.',
  upload: {
    title: 'Upload file',
    message: 'A recording or a video on this phone',
  },
  link: { title: 'Paste link', message: 'Choose up to three minutes' },
  import: {
    title: 'Import sheet',
    message: 'MusicXML, MIDI or ABC. Always free',
  },
  write: { title: 'Write solfa', message: 'Type or paste it. Always free' },
  preview: {
    title: 'Ready to transcribe',
    sources: {
      mic: 'Your recording',
      upload: '{{megabytes}} MB to send',
      link: 'From a link',
    },
    listen: 'Listen',
    position: 'Played so far',
    stop: 'Stop listening',
    playbackFailed:
      'This phone can’t play the file, but you can still transcribe it.',
    range: {
      title: 'Choose up to three minutes',
      start: 'Start',
      end: 'End',
      startEarlier: 'Start earlier',
      startLater: 'Start later',
      endEarlier: 'End earlier',
      endLater: 'End later',
    },
    titleLabel: 'Title',
    titleRequired: 'Give the song a title.',
    addWords: 'Add the words',
    addWordsMessage: 'Optional. We’ll set them under the notes',
    wordsLabel: 'Words',
    wordsHint:
      'Type what is sung, line by line. Use hyphens to split a word your way.',
    choirParts: 'Choir parts',
    choirPartsMessage: 'Write soprano, alto, tenor and bass',
    forChoir: 'For the choir',
    forChoirMessage: 'Share the sheet with {{choir}}',
    charges: {
      guest: 'Free. You’ll sign in next, with no card.',
      weekly_one: 'Uses your last free song this week.',
      weekly_other: 'Uses 1 of your {{count}} free songs left this week.',
      credit: 'Uses a song you bought.',
    },
    transcribe: 'Transcribe',
    offline:
      'You’re offline. Tap Transcribe, and we’ll send it once you’re connected.',
    offlineSignedOut:
      'You’re offline. This song will stay in your library until you can sign in.',
    kept: 'Kept at the top of your library',
    missing: 'This recording is no longer here',
  },
  discard: {
    action: 'Discard',
    title: 'Discard this song?',
    messages: {
      mic: 'The recording will be deleted from this phone.',
      upload: 'Your original file stays where it is.',
      link: 'You can paste the link again later.',
    },
    keep: 'Keep it',
  },
} as const;
