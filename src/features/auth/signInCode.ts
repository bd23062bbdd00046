export const CODE_LENGTH = 6;

const CODE_PATTERN = /\b\d{3}[ -]?\d{3}\b/;

/** Returns the code in typed or pasted text, or the digits typed so far. */
export function extractCode(text: string): string {
  return (CODE_PATTERN.exec(text)?.[0] ?? text)
    .replace(/\D/g, '')
    .slice(0, CODE_LENGTH);
}
