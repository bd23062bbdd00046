export const notices = {
  channelName: 'Finished sheets',
  done: '“{{title}}” is ready',
  failed: 'We couldn’t transcribe “{{title}}”',
  open: 'Open',
} as const;
