export const account = {
  guest: {
    title: 'Keep your sheets safe',
    message:
      'Sign in for three free songs a week, your choir’s music, and your sheets on any phone.',
  },
  status: {
    offline: 'You’re offline. This is your account as we last saw it.',
    unreachable: 'We can’t reach Dohray, so this may be out of date.',
  },
  rename: {
    title: 'Change your name',
    label: 'Your name',
    hint: 'Your choir sees you by this name.',
  },
  nameRequired: 'Enter a name.',
  plan: {
    label: 'Your plan',
    names: {
      free: 'Free',
      pro: 'Pro',
      choir_director: 'Choir plan',
      choir_member: 'Choir member',
    },
    paidUntil: 'Paid until {{date}}',
    member: 'Pro is included on songs for {{choir}}',
    upgrade: 'See plans',
  },
  quota: {
    free: '{{left}} of {{limit}} free songs left this week',
    subscribed: '{{left}} of {{limit}} songs left this week',
    reset: 'Starts again on {{date}}',
  },
  purchases: {
    credits_zero: 'You have no bought songs',
    credits_one: 'You have 1 bought song to use',
    credits_other: 'You have {{count}} bought songs to use',
    songAdded: 'One song added to your account',
    manage: 'Manage subscription',
    manageMessage: 'Change or cancel it in the store',
  },
  theme: {
    label: 'Appearance',
    system: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  naming: {
    label: 'Solfa names',
    standard: {
      name: 'Hymnbook',
      message: 'With ra and lo on the way down',
    },
    asSpelled: {
      name: 'As spelled',
      message: 'Flats are ra, ma, la and ta, with ba in minor',
    },
    diRi: { name: 'Di ri fi si', message: 'Raised notes end in i' },
  },
  about: 'About',
  legal: { termsUrl: 'Terms of use', privacyUrl: 'Privacy policy' },
  storage: {
    title: 'Storage used',
    message: '{{size}} of sheets and recordings',
  },
  licences: {
    title: 'Licences',
    message: 'Hymns, fonts and open-source software',
    sections: {
      hymns: 'Hymns',
      fonts: 'Fonts',
      libraries: 'Software',
    },
    noText:
      'Its authors publish it under the licence named above, and include no text of it.',
    nativeLibraries: [
      {
        name: 'FFmpeg',
        licence: 'LGPL-2.1-or-later',
        text: 'Dohray uses shared libraries from the FFmpeg project, through react-native-audio-api, under the GNU Lesser General Public License.\n\nSource code: ffmpeg.org\nLicence: gnu.org/licenses/old-licenses/lgpl-2.1.html',
      },
    ],
    hymnSources: [
      {
        name: 'The Open Hymnal Project',
        licence: 'Public domain',
        text: 'Dohray includes only the scores that the Open Hymnal Project marks as public domain. Each hymn keeps the credits of its words, tune and setting.\n\ngithub.com/mzealey/openhymnal',
      },
      {
        name: 'Free Hymns',
        licence: 'Public domain',
        text: 'Dohray includes only the tunes and words that Free Hymns marks as public domain. Each keeps its credits.\n\ngithub.com/freehymns/hymns',
      },
      {
        name: 'The Dohray edition',
        licence: 'Public-domain tunes and words',
        text: 'Traditional tunes and words, written out for Dohray by an AI model. Where Dohray wrote the alto, tenor and bass, the sheet says so.',
      },
    ],
  },
  signOut: 'Sign out',
  deletion: {
    action: 'Delete account and data',
    title: 'Delete your account?',
    message:
      'The sheets, recordings and profile of {{email}} will be deleted for good. This can’t be undone.',
    director:
      '{{choir}} will close. Your singers keep read-only copies of its sheets.',
    member: '{{choir}} keeps a copy of the sheets you shared with it.',
    credits_one: 'You’ll lose the song you bought and haven’t used.',
    credits_other:
      'You’ll lose the {{count}} songs you bought and haven’t used.',
    subscription:
      'This doesn’t stop your subscription. Cancel it in the store, or you’ll still be charged.',
    confirm: 'Delete everything',
    keep: 'Keep my account',
    done: 'Your account has been deleted',
  },
} as const;
