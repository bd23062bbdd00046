import type { PartGains } from '../../audio/mixer';
import type { PartName, Score } from '../../music/score';

export type PartChoice = 'all' | PartName;

/** A sheet with one part offers no choice. */
export function getPartChoices({ parts }: Score): PartChoice[] {
  return parts.length > 1
    ? ['all', ...parts.map(part => part.name), 'melody']
    : [];
}

/** The melody is the top part. A part that no longer exists gives all parts. */
export function getChosenPartNames(
  { parts }: Score,
  choice: PartChoice,
): PartName[] {
  const names = parts.map(part => part.name);
  const chosen = names.filter((name, index) =>
    choice === 'melody' ? index === 0 : name === choice,
  );
  return chosen.length > 0 ? chosen : names;
}

/** Only the parts on the page are heard. */
export function getPartGains(
  { parts }: Score,
  shownNames: PartName[],
): PartGains {
  return Object.fromEntries(
    parts.map(({ name }) => [name, shownNames.includes(name) ? 1 : 0]),
  );
}
