export const jobs = {
  title: 'Transcription',
  progress: 'Progress',
  stages: {
    draft: 'Not transcribed yet',
    offline: 'Waiting for a connection',
    signedOut: 'Waiting for you to sign in',
    retrying: 'Waiting to reach Dohray',
    uploading: 'Sending your recording…',
    queued: 'Waiting its turn…',
    fetching: 'Fetching the song…',
    analysing: 'Listening for the notes…',
    done: 'Your sheet is ready',
    failed: 'Couldn’t be transcribed',
  },
  steps: {
    upload: 'Uploading',
    fetch: 'Fetching',
    queue: 'Queued',
    analysis: 'Analysing',
    result: 'Done',
  },
  finishedSteps: {
    upload: 'Uploaded',
    fetch: 'Fetched',
    queue: 'Queued',
    analysis: 'Analysed',
    result: 'Done',
  },
  stepStates: {
    finished: '{{step}}: finished',
    active: '{{step}}: in progress',
    pending: '{{step}}: to come',
  },
  hints: {
    waiting:
      'Your song is saved on this phone. It will be sent as soon as it can be.',
    uploading:
      'You can use the rest of the app. If you close it, sending carries on when you come back.',
    running: 'You can leave this screen. We’ll tell you when it’s ready.',
  },
  offline:
    'You’re offline. We’re still working on it, and will show it when you’re connected again.',
  failures: {
    no_notes: {
      title: 'We couldn’t hear any notes',
      message: 'The tune needs to be heard clearly.',
      microphoneMessage:
        'Hold the phone closer, and sing or play a clear tune.',
    },
    unreadable_media: {
      title: 'We couldn’t read this file',
      message: 'It may be damaged, or not a recording at all.',
    },
    no_audio_track: {
      title: 'This video has no sound',
      message: 'Choose one in which the music can be heard.',
    },
    link_unreadable: {
      title: 'This link can’t be read',
      message: 'Try another link, record the song or upload a file.',
    },
    analysis_failed: {
      title: 'We couldn’t finish this one',
      message: 'Something went wrong on our side, not with your singing.',
    },
    cancelled: {
      title: 'Transcription cancelled',
      message: 'No sheet was made.',
    },
  },
  refused: 'Couldn’t be sent. Tap to see why',
  refunded: 'It didn’t use up one of your songs.',
  replaceSource: {
    mic: 'Record again',
    upload: 'Choose another file',
    link: 'Paste another link',
  },
  reopenDraft: {
    mic: 'Listen to the recording',
    upload: 'Check this file',
    link: 'Try this link again',
  },
  backToLibrary: 'Go to Library',
  openSheet: 'Open my sheet',
  cancel: 'Cancel transcription',
  missing: {
    title: 'Nothing is in progress',
    message: 'Finished sheets are in your library.',
  },
  hymnOffer: {
    title: 'This sounds like “{{title}}”',
    message: 'The hymnbook has it in four parts.',
    refundMessage:
      'Use the hymnbook’s four parts instead, and this song is free.',
    accept: 'Open the hymn',
    decline: 'Keep mine',
    chooseText: 'Which words?',
  },
} as const;
