/** The API's limit for the name of a user or a choir. */
export const MAX_NAME_LENGTH = 80;

/** Collapses white space, because the API refuses the tabs and line breaks of pasted text. */
export function normaliseName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
