export const library = {
  title: 'Library',
  search: 'Search your sheets',
  closeSearch: 'Close search',
  filterLabel: 'Show',
  filters: {
    all: 'All',
    mine: 'Mine',
    choir: 'Shared with choir',
    choirShort: 'Choir',
    hymns: 'Hymns',
  },
  sections: { thisWeek: 'This week', earlier: 'Earlier' },
  loading: 'Fetching your sheets…',
  loadFailed: 'We couldn’t fetch your sheets',
  empty: {
    title: 'No sheets yet',
    message: 'Sing a tune or bring in a score, and it will be kept here.',
    record: 'Record',
    import: 'Import',
  },
  firstSheet: {
    title: 'Your first sheet is on its way',
    message: 'While you wait, find a hymn that you know and read it in solfa.',
    action: 'Open the hymnbook',
  },
  noMatch: {
    title: 'Nothing found',
    message: 'No sheet here has “{{query}}” in its title.',
  },
  noChoirSheets: {
    title: 'Nothing shared yet',
    message: 'Sheets shared with your choir appear here, ready to use offline.',
    action: 'Go to Choir',
  },
  noHymns: {
    title: 'No hymns copied yet',
    message: 'Copy a hymn to your library to make your own version of it.',
    action: 'Open the hymnbook',
  },
  row: {
    untitled: 'Untitled',
    sources: {
      mic: 'Recorded',
      upload: 'Uploaded',
      link: 'From a link',
      import: 'Imported',
      typed: 'Written',
      hymn: 'Hymn',
      choir: 'From your choir',
    },
    partCounts: ['melody', 'two parts', 'three parts', 'four parts'],
    recovered: 'Your changes',
    today: 'Today',
    yesterday: 'Yesterday',
    availableOffline: 'Available offline',
    notDownloaded: 'Not downloaded',
  },
  status: {
    offline: 'You’re offline. Downloaded sheets still open.',
    offlineWithChanges:
      'You’re offline. Your changes are saved and will be sent later.',
    syncFailed: 'We couldn’t sync just now. Everything is saved on this phone.',
    awaitingStorage:
      'There’s no room to back up more sheets. Your changes are saved on this phone, and will sync once you delete some.',
    storageFailed:
      'Your latest changes aren’t saved yet. Free some space on this phone.',
  },
  deletion: {
    title: 'Delete this sheet?',
    message: '“{{title}}” will be deleted from your library for good.',
    sharedMessage:
      '“{{title}}” will no longer be yours. The choir keeps its copy.',
    choirMessage: '“{{title}}” will be deleted for the whole choir.',
  },
  notices: {
    lostEditTitle: 'A later change replaced yours',
    lostEditMessage: 'Your version is kept for 30 days.',
    review: 'Review',
    dismiss: 'Dismiss',
    recoveredCopy:
      'You can no longer change the original, so your changes were kept in this copy.',
    awaitingStorage:
      'This sheet is saved on this phone, but there’s no room to back it up. It will sync once some other sheets are deleted.',
    rejected:
      'This sheet is saved on this phone, but it couldn’t be backed up.',
  },
  versions: {
    title: 'Earlier versions',
    message:
      'When the same part is changed on two phones, the later change wins. The other is kept here for 30 days.',
    loading: 'Looking for versions…',
    loadFailed: 'We couldn’t fetch them',
    empty: 'Nothing on this sheet has been replaced.',
    byYou: 'You · {{time}}',
    byAnother: 'Someone in your choir · {{time}}',
    restore: 'Restore',
    restored: 'Version restored',
    confirmTitle: 'Restore this version?',
    confirmMessage: 'It takes the place of what the sheet has now: {{fields}}.',
    fields: {
      title: 'Title',
      tune: 'Tune name',
      metre: 'Metre',
      credits: 'Credits',
      key: 'Doh',
      tempoBpm: 'Tempo',
      transposeSemitones: 'Transposition',
      lyricsLang: 'Language',
      extraVerses: 'Verses',
      bars: 'All the music',
      melody: 'Melody',
      S: 'Soprano',
      A: 'Alto',
      T: 'Tenor',
      B: 'Bass',
    },
  },
} as const;
