import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  listTuneTitles,
  type ScoreFile,
} from '../../music/importers/importScore';
import type { ParsedScore } from '../../music/importers/parsedScore';
import {
  reduceScore,
  type ImportResult,
} from '../../music/importers/reduction/reduceScore';
import type { TitledScore } from '../../music/sheet';
import type { ExternalFile, PickedFile } from '../../services/pickers';
import { useServices } from '../../services/ServicesContext';
import {
  loadScoreFile,
  needsReview,
  parseInTimeSlices,
  pickScoreFile,
} from './importSteps';

export interface ImportSource {
  file: ScoreFile;
  tuneTitles: string[];
}

export interface ImportDraft {
  source: ImportSource;
  tuneIndex: number;
  parsed: ParsedScore;
  /** The reduction with the tracks that appear to be sung. */
  result: ImportResult;
}

export type ImportState =
  | { step: 'start'; source?: undefined }
  | {
      step: 'reading';
      source?: ImportSource;
      fileName: string;
      progress: number;
    }
  | { step: 'choosingTune'; source: ImportSource }
  | ({ step: 'reviewing' } & ImportDraft)
  | { step: 'failed'; source?: ImportSource; error: unknown };

interface ImportFlow {
  state: ImportState;
  pickFile: () => void;
  chooseTune: (source: ImportSource, tuneIndex: number) => void;
  chooseEncoding: (draft: ImportDraft, encoding: string) => void;
  /** Abandons the current step for the list of tunes, or else for the start. */
  cancelStep: () => void;
}

export function hasSeveralTunes(source: ImportSource | undefined): boolean {
  return source !== undefined && source.tuneTitles.length > 1;
}

/** Turns `openedFile`, or a picked file, into a score. `onImported` gets a score that needs no review. */
export function useImport(
  onImported: (score: TitledScore) => void,
  openedFile?: ExternalFile,
): ImportFlow {
  const { files, pickers } = useServices();
  const [state, setState] = useState<ImportState>({ step: 'start' });
  const runningTask = useRef<AbortController>(undefined);
  useEffect(() => () => runningTask.current?.abort(), []);

  function startTask(
    runTask: (signal: AbortSignal) => Promise<void>,
    source?: ImportSource,
  ): void {
    runningTask.current?.abort();
    runningTask.current = new AbortController();
    const { signal } = runningTask.current;
    runTask(signal).catch(error => {
      if (!signal.aborted) {
        setState({ step: 'failed', source, error });
      }
    });
  }

  async function readTune(
    source: ImportSource,
    tuneIndex: number,
    signal: AbortSignal,
  ): Promise<void> {
    const parsed = await parseInTimeSlices(
      source.file,
      tuneIndex,
      signal,
      progress =>
        setState({
          step: 'reading',
          source,
          fileName: source.file.name,
          progress,
        }),
    );
    if (!parsed) {
      return;
    }
    const result = reduceScore(parsed);
    if (needsReview(result)) {
      setState({ step: 'reviewing', source, tuneIndex, parsed, result });
    } else {
      onImported(result.score);
    }
  }

  async function readPickedFile(
    pickedFile: PickedFile,
    signal: AbortSignal,
  ): Promise<void> {
    setState({ step: 'reading', fileName: pickedFile.name, progress: 0 });
    const file = await loadScoreFile(files, pickedFile);
    const source = { file, tuneTitles: listTuneTitles(file) };
    if (!hasSeveralTunes(source)) {
      await readTune(source, 0, signal);
    } else if (!signal.aborted) {
      setState({ step: 'choosingTune', source });
    }
  }

  function pickFile(): void {
    pickScoreFile(pickers).then(
      pickedFile =>
        pickedFile && startTask(signal => readPickedFile(pickedFile, signal)),
      error => setState({ step: 'failed', error }),
    );
  }

  const receiveFile = useEffectEvent((file: ExternalFile) =>
    startTask(async signal => {
      setState({ step: 'reading', fileName: file.name, progress: 0 });
      const pickedFile = await pickScoreFile(pickers, file);
      if (pickedFile && !signal.aborted) {
        await readPickedFile(pickedFile, signal);
      }
    }),
  );
  useEffect(() => {
    if (openedFile) {
      receiveFile(openedFile);
    }
  }, [openedFile]);

  async function decodeAgain(
    draft: ImportDraft,
    encoding: string,
    signal: AbortSignal,
  ): Promise<void> {
    const file = { ...draft.source.file, encoding };
    const parsed = await parseInTimeSlices(file, draft.tuneIndex, signal);
    if (parsed) {
      const source = { file, tuneTitles: listTuneTitles(file) };
      setState({
        ...draft,
        step: 'reviewing',
        source,
        parsed,
        result: reduceScore(parsed),
      });
    }
  }

  return {
    state,
    pickFile,
    chooseTune: (source, tuneIndex) =>
      startTask(signal => readTune(source, tuneIndex, signal), source),
    chooseEncoding: (draft, encoding) =>
      startTask(signal => decodeAgain(draft, encoding, signal), draft.source),
    cancelStep: () => {
      const { source } = state;
      runningTask.current?.abort();
      setState(
        source && hasSeveralTunes(source)
          ? { step: 'choosingTune', source }
          : { step: 'start' },
      );
    },
  };
}
