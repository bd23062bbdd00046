export const record = {
  title: 'Record',
  subtitle: 'Hold the phone near the singers',
  defaultTitle: 'Recording {{time}}',
  statuses: {
    ready: 'Ready',
    recording: 'Recording',
    paused: 'Paused',
    finished: 'Finished',
  },
  instruction: 'Tap the microphone to start',
  tip: 'A quiet room and a steady beat work best.',
  limit: 'Stops by itself at {{time}}',
  start: 'Start recording',
  stop: 'Stop recording',
  restart: 'Start again',
  resume: 'Carry on',
  level: 'Level',
  ratings: { quiet: 'Too quiet', good: 'Just right', loud: 'Too loud' },
  interrupted: 'The recording was interrupted. What you sang is saved.',
  errors: {
    microphone:
      'We couldn’t start the microphone. Close any app that is using it and try again.',
    storage: 'We couldn’t save the recording. Free some space on this phone.',
    tooShort: 'That was too short. Sing a few notes before you stop.',
  },
  permission: {
    title: 'Dohray can’t hear you',
    message:
      'Allow the microphone in your phone’s settings. We only listen while you record or sing along.',
    openSettings: 'Open settings',
  },
} as const;
