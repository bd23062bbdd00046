export const writeSolfa = {
  title: 'Write solfa',
  draftKept: 'Draft kept',
  more: 'More',
  loading: 'Opening your draft',
  loadFailed: {
    title: 'Your draft didn’t open',
    message: 'It is still on this phone.',
  },
  storageFailed:
    'This draft can’t be kept. Free some space on your phone before you leave.',
  field: 'Solfa text',
  placeholder: '|d :r !m :f |s :- !- :- ||',
  play: 'Play',
  stop: 'Stop',
  emptyClipboard: 'Nothing to paste. Copy some solfa first.',
  fixFirst: 'Put this right first, then save.',
  showProblem: 'Show',
  empty: {
    title: 'Your sheet appears here',
    message: 'Tap the notes below, or paste a message.',
    paste: 'Paste solfa',
    showExample: 'Example',
    example: `Amazing grace
Doh is G
Time: 3/4
:s₁ |d :- :[m.d] |m :- :r |d :- :l₁ |s₁ :- ||
:s₁ |d :- :[m.d] |m :- :r |s :- ||

1. A-maz-ing grace, how sweet the sound
That saved a wretch like me`,
  },
  noNotes: {
    title: 'No notes yet',
    message: 'Write them on a line of their own, like d :r :m |f :s :l',
  },
  tools: {
    headings: 'Key',
    signs: 'Insert',
    paste: 'Paste',
    keyboard: 'Words',
    keypad: 'Notes',
  },
  keypad: 'Solfa keypad',
  newLine: 'New line',
  keys: {
    low: { caption: 'low', label: 'Lower octave' },
    high: { caption: 'high', label: 'Higher octave' },
    flat: { caption: 'flat', label: 'Half a step down' },
    sharp: { caption: 'sharp', label: 'Half a step up' },
    hold: { caption: 'hold', label: 'Hold' },
    rest: { caption: 'rest', label: 'Rest' },
    bar: { caption: 'bar', label: 'Bar line' },
    beat: { caption: 'beat', label: 'Next beat' },
    half: { caption: 'half', label: 'Half beat' },
    quarter: { caption: 'quarter', label: 'Quarter beat' },
    join: { caption: 'slur', label: 'Slur the last two notes' },
    lineEnd: { caption: 'end', label: 'Double bar' },
  },
  location: {
    bar: 'Bar {{barNumber}}',
    pickup: 'Lead-in',
    barOfPart: '{{part}}, bar {{barNumber}}',
    pickupOfPart: '{{part}}, lead-in',
  },
  problems: {
    wrongBarLength_one: '{{bar}}: {{beats}} beat, but it needs {{expected}}.',
    wrongBarLength_other:
      '{{bar}}: {{beats}} beats, but it needs {{expected}}.',
    partTooShort: '{{bar}}: this part stops before the others.',
    unknownSymbol: '{{bar}}: “{{text}}” isn’t solfa.',
    unknownHeading:
      '“{{text}}” isn’t clear. Write it like “Doh is G”, “Time: 3/4” or “Tempo: 90”.',
    noNotes: 'There are no notes yet.',
    tooManyWords: 'There are far more words than notes.',
    textTooLong: 'That is too long for one sheet. Take one song at a time.',
  },
  reading: {
    barLength: 'Length of a bar',
    beatsInBar: '{{beats}} beats in a bar',
    rows: 'How the rows are sung',
    melody: 'Rows are one tune',
    parts: 'Rows are parts',
  },
  headings: {
    title: 'Title, key and time',
    songTitle: 'Title',
    doh: 'Doh is',
    mode: 'Home note',
    major: 'Major, ends on doh',
    minor: 'Minor, ends on lah',
  },
  signs: {
    title: 'Insert',
    newRow: 'A new row for',
    repeats: 'Repeats and pauses',
    repeatStart: 'Start of repeat',
    repeatEnd: 'End of repeat',
    firstTime: '1st time',
    secondTime: '2nd time',
    daCapo: 'D.C.',
    fine: 'Fine',
    dalSegno: 'D.S.',
    segno: 'Segno',
    fermata: 'Pause on the last note',
  },
  clear: {
    action: 'Start again',
    title: 'Start again?',
    message: 'This clears everything you have written here.',
    confirm: 'Clear the draft',
  },
  help: {
    title: 'How to type solfa',
    beats:
      'A bar of four beats. The keypad writes these marks for you as you tap notes.',
    hold: 'A dash holds the note. An x or a blank is a rest.',
    halves: 'A full stop halves a beat, and a comma quarters it.',
    triplet: 'Three notes in one beat.',
    octaves:
      'Low soh and high doh. On the keypad, tap the note, then low or high.',
    pickup: 'For a lead-in, tap its notes and then the bar line.',
    slur: 'Notes sung to one syllable.',
    repeat: 'At the end of a row, to sing it twice.',
    parts: 'Start a row with the letter of its part.',
    words: 'Numbered verses go below the music. Hyphens are optional.',
  },
} as const;
