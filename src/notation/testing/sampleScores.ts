import type { TitledScore } from '../../music/sheet';
import { buildScore } from '../../music/testing/buildScore';

/** Four bars of 4/4 with a passing note, a chromatic note and one line of words. */
const PHRASE = {
  S: 'G4=Sing B4=to D5=the B4=Lord C5*3/2=with B4/2=cheer- A4/2_=ful B4/2 C5=voice, B4=and A4=tell G4=his A4/2_=prai- G4/2 F#4*2=ses G4*2;=forth.',
  A: 'D4 G4 F#4 G4 G4*3/2 G4/2 F#4 F#4 G4 F#4 E4 E4 D4*2 D4*2;',
  T: 'B3 D4 A3 D4 E4*3/2 D4/2 D4 D4 D4 D4/2_ C4/2 B3 C#4 A3*2 B3*2;',
  B: 'G3 G3 D3 G3 C3*3/2 G3/2 D3 A2 G2 D3 E3 A2 D3*2 G2*2;',
};

/** Builds four parts in G major. `barCount` must be a multiple of 4. */
export function buildChorale(barCount: number): TitledScore {
  const repeatPhrase = (notes: string): string =>
    `${notes} `.repeat(barCount / 4);
  return buildScore(
    {
      S: repeatPhrase(PHRASE.S),
      A: repeatPhrase(PHRASE.A),
      T: repeatPhrase(PHRASE.T),
      B: repeatPhrase(PHRASE.B),
    },
    { title: 'Sing to the Lord', keyTonic: 7, tempoBpm: 96 },
  );
}
