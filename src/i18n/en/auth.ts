export const auth = {
  onboarding: {
    appName: 'Dohray',
    tagline: 'Sing it. Read it in solfa.',
    sing: {
      title: 'Hum, sing or play',
      message: 'Get it back in tonic solfa and staff.',
    },
    learn: {
      title: 'Learn your part',
      message: 'Hear it loud, slow it down and loop it.',
    },
    hymns: {
      title: 'Carry the hymnbook',
      message: 'Hymns in four parts, even offline.',
    },
    continueAsGuest: 'Continue without an account',
  },
  signIn: 'Sign in',
  expired: 'You’ve been signed out. Your sheets are still on this phone.',
  email: {
    title: 'Three free songs a week',
    message:
      'No card and no password. Your sheets are kept safe and follow you to any phone.',
    expiredTitle: 'Welcome back',
    expiredMessage:
      'Sign in again, and everything you changed on this phone will be sent.',
    label: 'Email address',
    placeholder: 'you@example.com',
    hint: 'We’ll email you a six-digit code.',
    submit: 'Send my code',
    hasCode: 'I already have a code',
  },
  social: {
    or: 'or',
    google: 'Continue with Google',
    apple: 'Continue with Apple',
    reload: 'More ways to sign in',
  },
  code: {
    title: 'Check your email',
    message: 'We sent a six-digit code to',
    label: 'Six-digit code',
    paste: 'Paste code',
    nothingToPaste: 'Copy the code from the email first.',
    checking: 'Checking the code…',
    resend: 'Send a new code',
    resendIn:
      'Not there? Look in your spam folder.\nYou can ask for a new code in {{time}}.',
    resent: 'A new code is on its way',
  },
  signOut: {
    synced: {
      title: 'Sign out?',
      message:
        'Your sheets will be removed from this phone. They stay safe in your account.',
      confirm: 'Sign out',
    },
    unsynced: {
      title: 'Some work isn’t backed up',
      message_one:
        'One sheet or recording has work that is only on this phone. If you sign out now, that work is lost.',
      message_other:
        '{{count}} sheets or recordings have work that is only on this phone. If you sign out now, that work is lost.',
      confirm: 'Sign out and lose it',
    },
  },
} as const;
