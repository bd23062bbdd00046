export interface CrashReporter {
  /** Returns at once, whether or not the report can be delivered. */
  reportError(error: unknown): void;
}

/** A word that contains "@" or "/": an email address, a link or a file path. */
const ADDRESS_PATTERN = /[@/]/;

export function redactAddresses(message: string): string {
  return message.replace(/\S+/g, word =>
    ADDRESS_PATTERN.test(word) ? '[redacted]' : word,
  );
}
