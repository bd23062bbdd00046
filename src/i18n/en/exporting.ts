export const exporting = {
  title: 'Export',
  transposedTitle: 'Export with doh as {{doh}}',
  formats: {
    solfa: {
      label: 'Solfa text',
      description: 'For a chat message or an email',
    },
    musicxml: {
      label: 'MusicXML',
      description: 'For MuseScore, Sibelius and other score editors',
    },
    midi: {
      label: 'MIDI',
      description: 'For keyboards and players, with repeats played out',
    },
  },
  failed: 'The sheet couldn’t be shared.',
} as const;
