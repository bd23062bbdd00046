export const notices = {
  channelName: 'Finished sheets',
  done: '“{{title}}” is ready',
  failed: 'We couldn’t write down “{{title}}”',
  open: 'Open',
} as const;
