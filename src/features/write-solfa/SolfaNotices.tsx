import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseReading } from '../../music/importers/solfa/parseSolfa';
import type { SolfaProblem } from '../../music/importers/solfa/problems';
import { parseTimeSignature } from '../../music/time';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { describeProblem } from './problemNotice';
import type { SolfaEditor } from './useSolfaEditor';

const ROW_LAYOUTS = ['melody', 'parts'] as const;

/** The questions that the text leaves open: one bar or two, and one tune or several parts. */
function ReadingChoices({ editor }: { editor: SolfaEditor }): ReactElement {
  const { t } = useTranslation();
  const { reading, changeReading } = editor;
  const { timeSigs, rowLayouts } = editor.result;
  return (
    <>
      {timeSigs.length > 1 && (
        <SegmentedControl
          label={t('writeSolfa.reading.barLength')}
          options={timeSigs.map(value => ({
            value,
            label: t('writeSolfa.reading.beatsInBar', {
              beats: parseTimeSignature(value).numerator,
            }),
          }))}
          value={chooseReading(timeSigs, reading.timeSig)}
          onChange={timeSig => changeReading({ timeSig })}
        />
      )}
      {rowLayouts.length > 1 && (
        <SegmentedControl
          label={t('writeSolfa.reading.rows')}
          options={ROW_LAYOUTS.map(value => ({
            value,
            label: t(`writeSolfa.reading.${value}`),
          }))}
          value={chooseReading(rowLayouts, reading.rowLayout)}
          onChange={rowLayout => changeReading({ rowLayout })}
        />
      )}
    </>
  );
}

interface SolfaNoticesProps {
  editor: SolfaEditor;
  problem?: SolfaProblem;
  onShowProblem: (problem: SolfaProblem) => void;
}

export function SolfaNotices({
  editor,
  problem,
  onShowProblem,
}: SolfaNoticesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {editor.hasStorageFailed && (
        <Banner isError message={t('writeSolfa.storageFailed')} />
      )}
      {problem ? (
        <Banner isError message={describeProblem(problem, t)}>
          {problem.range.end > 0 && (
            <Button
              isCompact
              variant="plain"
              label={t('writeSolfa.showProblem')}
              onPress={() => onShowProblem(problem)}
            />
          )}
        </Banner>
      ) : (
        <ReadingChoices editor={editor} />
      )}
    </>
  );
}
