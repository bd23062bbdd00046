const FOR_THE_CHOIR_HINT =
  'Is it for your choir? Close this and turn on “For the choir”, and the choir’s plan covers it.';

export const paywall = {
  reasons: {
    quota: {
      title: 'That’s your three for this week',
      message:
        'Your recording is saved. Three more free songs arrive on Monday.',
      choirHint: FOR_THE_CHOIR_HINT,
    },
    fairUse: {
      title: 'That’s 60 songs this week',
      message:
        'It’s the most that any plan covers, and it starts again on Monday. A bought song works straight away.',
    },
    link: {
      title: 'Turn a link into a sheet',
      message:
        'A song from a link needs Pro or a bought song. Your free songs are for recordings and files.',
      choirHint: FOR_THE_CHOIR_HINT,
    },
    harmony: {
      title: 'Four parts for every tune',
      message: 'You’ve had your free try. Harmonise is part of Pro.',
      choirHint:
        'Is it for your choir? Share the sheet with them first, and the choir’s plan covers it.',
    },
    choir: {
      title: 'One plan for the whole choir',
      message: 'A choir needs the choir plan. Your singers pay nothing.',
    },
    upgrade: {
      title: 'Do more with Dohray',
      message: 'Hymns, imports, edits and PDFs are always free.',
    },
    song: {
      title: 'One more song',
      message:
        'Use it for a song from a link, or when this week’s songs have run out.',
    },
  },
  offersLabel: 'What to buy',
  offers: {
    pro: {
      name: 'Pro',
      summary: '60 songs a week, links and harmony',
      benefits: [
        'Up to 60 songs a week',
        'Songs from a link',
        'Alto, tenor and bass written for you',
      ],
      terms: 'Pro renews until you cancel it in the store.',
      action: 'Continue with Pro',
    },
    choir: {
      name: 'Choir plan',
      summary: 'Pro for you, and sheets for 25 singers',
      benefits: [
        'Share sheets with up to 25 singers',
        'Your corrections reach every phone',
        'Everything in Pro for you',
        'Pro for singers, on the choir’s sheets',
      ],
      terms: 'The plan renews until you cancel it in the store.',
      action: 'Get the choir plan',
    },
    song: {
      name: 'Just one song',
      summary: 'No subscription',
      benefits: ['No subscription', 'From a recording, file or link'],
      terms: 'Paid once, and kept until you use it.',
      action: 'Buy one song',
    },
  },
  prices: {
    once: '{{price}}',
    month: '{{price}} a month',
    year: '{{price}} a year',
  },
  restore: 'Restore purchases',
  checkAgain: 'Check again',
  comeBackLater: 'I’ll come back later',
  outcomes: {
    pending: {
      title: 'Waiting for your payment',
      message:
        'We’ll add your purchase once the store confirms it. There’s no need to buy it again.',
    },
    undelivered: {
      title: 'Your purchase is safe',
      message:
        'It hasn’t reached your account yet. We’ll keep trying, and you won’t pay again.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: 'You haven’t been charged.',
    },
    refused: {
      title: 'The payment didn’t go through',
      message:
        'You haven’t been charged. Check your payment method in the store.',
    },
    timedOut: {
      title: 'The store didn’t answer',
      message:
        'If you got a receipt, tap Restore purchases. Otherwise, try again.',
    },
    unavailable: {
      title: 'The store isn’t available',
      message: 'Nothing can be bought or restored on this phone just now.',
    },
    restored: {
      title: 'Purchases restored',
      message: 'Your account has everything you’ve bought.',
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: 'The store has no purchases for its account on this phone.',
    },
  },
} as const;
