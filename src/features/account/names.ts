import type { Account } from '../../api/endpoints.generated';

/** The API's limit for the name of a user or a choir. */
export const MAX_NAME_LENGTH = 80;

/** Collapses white space, because the API refuses the tabs and line breaks of pasted text. */
export function normaliseName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The server names a new user after the local part of their email address. */
export function hasDefaultName({ displayName, email }: Account): boolean {
  return email.startsWith(`${displayName}@`);
}
