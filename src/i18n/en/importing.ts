export const importing = {
  title: 'Import sheet',
  start: {
    heading: 'Bring your music into solfa',
    message:
      'Choose a score that’s on your phone. It’s always free, and needs no account or connection.',
    formatsLabel: 'Files that work',
    musicxml: {
      name: 'MusicXML',
      description: 'From MuseScore, Sibelius and others\n.musicxml, .xml, .mxl',
    },
    midi: {
      name: 'MIDI',
      description: 'From keyboards and hymn websites\n.mid, .midi',
    },
    abc: { name: 'ABC', description: 'One tune or a whole collection\n.abc' },
    choose: 'Choose a file',
  },
  reading: 'Reading the music…',
  tunes: {
    heading: 'Which tune?',
    count_one: '{{count}} tune in {{fileName}}',
    count_other: '{{count}} tunes in {{fileName}}',
    search: 'Search these tunes',
    untitled: 'Tune {{number}}',
    noMatchTitle: 'No tune by that name',
    noMatchMessage: 'Try fewer letters, or another spelling.',
  },
  review: {
    partCount_one: 'Melody',
    partCount_other: '{{count}} parts',
    barCount_one: '{{count}} bar',
    barCount_other: '{{count}} bars',
    verseCount_zero: 'no words',
    verseCount_one: '{{count}} verse',
    verseCount_other: '{{count}} verses',
    tracksLabel: 'Parts in this file',
    uncertainTracks:
      'The file doesn’t make clear which parts are sung. Switch on up to four.',
    omittedTracks:
      'The accompaniment is left out, because a sheet holds only the sung parts. You can switch on up to four.',
    untitledTrack: 'Part {{number}}',
    leftOut: 'Left out',
    register: { high: 'high notes', low: 'low notes' },
    withWords: 'with words',
    noTrackSelected: 'Switch on at least one part.',
    alphabetLabel: 'Alphabet of the words',
    alphabetMessage:
      'Some letters couldn’t be read. Choose the alphabet that makes these words look right.',
    alphabets: {
      'windows-1252': 'Western',
      'windows-1250': 'Central European',
      'windows-1251': 'Cyrillic',
      'windows-1253': 'Greek',
    },
    open: 'Open sheet',
  },
  warnings: {
    extraNotes:
      'Some chords have more notes than there are voices. The extra notes are left out.',
    percussionOmitted: 'Drums and spoken notes are left out.',
    unevenVoices:
      'The parts in this file have bars of different lengths, so they may fall out of step.',
    quantised:
      'This was played on a keyboard, so the rhythm and bar lines are our best guess. Check them against the tune you know.',
    codaWrittenOut:
      'The bars that repeat before the coda are written out again.',
    octaveLowered:
      'A tenor or bass part was written too high to sing, so we moved it down to its own octave.',
  },
  failure: {
    title: 'We couldn’t read this file',
    atLine: 'Reading stopped at line {{line}}.',
    atBar: 'Reading stopped at bar {{bar}}.',
    chooseFile: 'Choose another file',
    chooseTune: 'Choose another tune',
    unknown:
      'It couldn’t be opened. If it’s in cloud storage, download it to your phone first.',
  },
  errors: {
    unsupportedFormat:
      'It isn’t a MusicXML, MIDI or ABC score. Most score editors can export one; a PDF or a photo won’t work.',
    unsupportedEncoding:
      'Its words are saved in a way we can’t read. Save it again as Unicode.',
    fileTooLarge: 'It’s larger than {{limit}} MB.',
    unpackedTooLarge: 'The score inside it is larger than {{limit}} MB.',
    nestingTooDeep:
      'It’s more complicated than any score we can read. Try exporting it again.',
    tooManySymbols:
      'It’s too long to read. Try one movement or song at a time.',
    noNotes: 'It has no notes to sing.',
    tooManyNotes:
      'It has more than {{limit}} notes. Try one movement or song at a time.',
    tooManyBars:
      'It has more than {{limit}} bars. Try one movement or song at a time.',
    tooManyVoices:
      'It has more than {{limit}} parts. Try exporting only the voices.',
    tooManyVerses: 'It has more than {{limit}} verses under the notes.',
    damagedFile: 'It’s damaged or incomplete. Try downloading it again.',
    invalidSyntax: 'Something in it is mistyped or missing.',
    invalidKey: 'Its key is missing, or isn’t one we know.',
    invalidTimeSignature: 'It has a time signature we don’t know.',
    invalidDuration: 'A note has a length that doesn’t make sense.',
    invalidPitch: 'A note has a pitch that doesn’t make sense.',
  },
} as const;
