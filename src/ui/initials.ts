/** Returns the first code point of the name's first and last words, in upper case. */
export function getInitials(name: string): string {
  const [firstWord, ...laterWords] = name.trim().split(/\s+/);
  return [firstWord, ...laterWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
