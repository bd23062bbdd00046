import { importScore } from '../../music/importers/importScore';
import { buildScore } from '../../music/testing/buildScore';
import { formatPart } from '../../music/testing/formatPart';
import { shareScore } from './shareScore';

const SCORE = buildScore('C4 D4 E4 C5');

async function getSharedArguments(format, transposeSemitones) {
  const share = jest.fn();
  await shareScore({ shareText: share, shareBytes: share }, SCORE, {
    format,
    transposeSemitones,
    naming: 'standard',
  });
  return share.mock.calls[0];
}

test.each(['musicxml', 'midi'])(
  'a shared %s file is in the transposed key',
  async format => {
    const [bytes, { extension }] = await getSharedArguments(format, -2);
    const { score } = importScore({ name: `shared.${extension}`, bytes });
    expect(formatPart(score)).toBe('Bb3 C4 D4 Bb4');
  },
);

test('transposing changes only the key heading of solfa text', async () => {
  const [original] = await getSharedArguments('solfa', 0);
  const [transposed] = await getSharedArguments('solfa', -2);
  expect(transposed).toBe(original.replace('Doh is C', 'Doh is B♭'));
});
