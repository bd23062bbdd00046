export const hymns = {
  title: 'Hymns',
  search: 'Title, first line, number or metre',
  shortSearch: 'Search hymns',
  sectionLabel: 'Part of the hymnbook',
  sectionWithTotal: '{{name}} · {{total}}',
  searchAdvice:
    'Try fewer words, the name of the tune, or a metre such as CM or 8.7.8.7.',
  showAll: 'Show the whole hymnbook',
  words: {
    name: 'With words',
    noMatch: 'No hymn found',
    show_one: 'Show 1 hymn with words',
    show_other: 'Show {{count}} hymns with words',
  },
  tunes: {
    name: 'Tunes',
    noMatch: 'No tune found',
    show_one: 'Show 1 tune without words',
    show_other: 'Show {{count}} tunes without words',
  },
} as const;
