export const notation = {
  timing: '{{timeSig}} · {{tempo}} beats a minute',
  pageNumber: 'Page {{page}} of {{pageCount}}',
  fontsFailed: {
    title: 'The music couldn’t be drawn',
    message: 'Your sheet is safe. The phone may be short of memory.',
  },
  spoken: {
    part: '{{part}}, from bar {{bar}}: {{notes}}',
    partFromPickup: '{{part}}, from the pickup: {{notes}}',
    words: 'Words: {{words}}',
    partWords: 'Words for {{parts}}: {{words}}',
    terms: {
      high: 'high',
      low: 'low',
      hold: 'hold',
      rest: 'rest',
      sharp: 'sharp',
      flat: 'flat',
    },
  },
} as const;
