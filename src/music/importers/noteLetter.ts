import { NOTE_LETTERS, type NoteLetter } from '../score';
import { ImportError } from './importError';

const LETTERS_BY_NAME = new Map<string, NoteLetter>(
  NOTE_LETTERS.map(letter => [letter, letter]),
);

export function parseNoteLetter(text: string): NoteLetter {
  const letter = LETTERS_BY_NAME.get(text.toUpperCase());
  if (!letter) {
    throw new ImportError('invalidPitch', `invalid note letter "${text}"`);
  }
  return letter;
}
