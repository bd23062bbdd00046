import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { HymnLoader } from '../sheet/HymnLoader';
import { SheetLoader } from '../sheet/SheetLoader';
import { PracticeView } from './PracticeView';

type PracticeParams =
  | { sheetId: string }
  | { hymnId: string; transposeSemitones: number };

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
        />
      )}
    </HymnLoader>
  );
}
