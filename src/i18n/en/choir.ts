export const choir = {
  none: {
    title: 'Sing from the same sheet',
    message:
      'Share a song once, and every singer has it on their phone, ready to learn their part.',
  },
  start: {
    title: 'Start a choir',
    summary: 'For a director and up to 25 singers',
    heading: 'What’s your choir called?',
    placeholder: 'St Mary’s Choir',
    hint: 'You can change it later.',
    continue: 'Continue',
    submit: 'Start the choir',
    benefits: 'With the choir plan',
  },
  join: {
    title: 'Join with code',
    summary: 'Free. Ask your director for the code',
    header: 'Join a choir',
    typed: {
      heading: 'Enter your code',
      message:
        'Type the code from your director, or paste their whole message.',
    },
    invited: {
      heading: 'You’re invited to sing',
      message:
        'Join to get the choir’s sheets and learn your part. It’s free for singers.',
    },
    placeholder: 'XXXX XXXX',
    paste: 'Paste the invite',
    submit: 'Join the choir',
    signIn: 'Sign in and join',
    malformed: 'A code has eight letters and numbers, and never 0, 1, I or O.',
    nothingToPaste: 'Copy the invite from your director first.',
    fullMessage: 'It already has 25 singers. Ask your director to make room.',
  },
  nameLabel: 'Choir name',
  rename: 'Rename the choir',
  menu: 'Choir options',
  loading: 'Fetching your choir…',
  directedBy: 'Directed by {{name}}',
  namePrompt: {
    message: 'Your choir sees you as “{{name}}”.',
    action: 'Add my name',
  },
  invite: {
    label: 'Invite code',
    copy: 'Copy the invite code',
    copied: 'Invite code copied',
    send: 'Send invite link',
    message:
      'Join {{choir}} on Dohray to get our music and learn your part. Enter the code {{code}}, or open {{url}}',
    full: 'Your choir is full. Remove a singer to invite another.',
    unavailable: 'We couldn’t fetch the invite code.',
  },
  ended: {
    title: 'The choir plan has ended',
    director:
      'Your singers keep read-only copies. Renew it to share sheets and corrections again.',
    member:
      'You keep read-only copies of its sheets. They’ll update again if your director renews it.',
    renew: 'Renew the plan',
  },
  sectionLabel: 'Show',
  sheets: {
    label: 'Shared sheets',
    emptyTitle: 'Nothing shared yet',
    emptyMessage:
      'The choir’s sheets will appear here. To add one, open it and tap Share.',
    openLibrary: 'Go to Library',
  },
  singers: {
    label: 'Singers',
    count: '{{memberCount}} of {{memberLimit}} singers',
    director: 'Director',
    you: 'You',
    joined: 'Joined {{date}}',
    remove: 'Remove {{name}}',
    empty: 'Your singers will appear here as they join.',
    failed: 'We can’t show the singers',
  },
  changes: {
    replaceCode: {
      action: 'Replace the code',
      description: 'If the invite has gone further than you meant',
      title: 'Replace the invite code?',
      message:
        'The old code and link will stop working. Everyone who has joined stays in the choir.',
    },
    remove: {
      action: 'Remove from the choir',
      title: 'Remove {{name}}?',
      message:
        'They’ll lose the choir’s sheets and keep their own. To stop them joining again, replace the invite code too.',
    },
    leave: {
      action: 'Leave the choir',
      title: 'Leave {{name}}?',
      message:
        'You’ll lose the choir’s sheets and keep your own. The choir keeps a copy of any that you shared.',
    },
    close: {
      action: 'Close the choir',
      title: 'Close {{name}}?',
      message:
        'Your singers keep read-only copies of its sheets. This can’t be undone, and it doesn’t cancel your subscription.',
    },
  },
} as const;
