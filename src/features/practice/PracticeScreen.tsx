import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { HymnLoader } from '../sheet/HymnLoader';
import { SheetLoader } from '../sheet/SheetLoader';
import { PracticeView } from './PracticeView';

type PracticeParams = { verseIndex: number } & (
  | { sheetId: string }
  | { hymnId: string; transposeSemitones: number }
);

export function PracticeScreen({
  route: { params },
}: StaticScreenProps<PracticeParams>): ReactElement {
  if ('sheetId' in params) {
    return (
      <SheetLoader sheetId={params.sheetId}>
        {sheet => (
          <PracticeView
            score={sheet}
            transposeSemitones={sheet.transposeSemitones}
            verseIndex={params.verseIndex}
          />
        )}
      </SheetLoader>
    );
  }
  return (
    <HymnLoader hymnId={params.hymnId}>
      {hymn => (
        <PracticeView
          score={hymn}
          transposeSemitones={params.transposeSemitones}
          verseIndex={params.verseIndex}
        />
      )}
    </HymnLoader>
  );
}
