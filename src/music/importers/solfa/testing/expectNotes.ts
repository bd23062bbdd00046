import { describeMusic } from '../../../exporters/solfa/testing/describeMusic';
import { buildScore } from '../../../testing/buildScore';
import { importSolfa } from '../importSolfa';

/** Asserts that `text` has the notes that `buildScore` makes of `partSources`. */
export function expectNotes(
  text: string,
  partSources: Parameters<typeof buildScore>[0],
): void {
  const { parts, ...fields } = importSolfa(text);
  expect(describeMusic({ ...fields, parts })).toEqual(
    describeMusic(buildScore(partSources, fields)),
  );
}
