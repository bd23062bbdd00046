import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOpeningKey, transposeKey } from '../../music/key';
import type { PartName } from '../../music/score';
import type { TitledScore } from '../../music/sheet';
import { formatKeyHeading } from '../../notation/labels';
import type { Notation } from '../../notation/layout/options';
import { PAPER_SIZES } from '../../notation/print/printDocument';
import { Banner } from '../../ui/Banner';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { SectionLabel } from '../../ui/SectionLabel';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { usePreference } from '../preferences/usePreference';
import { NotationControl } from '../sheet/NotationControl';
import { PartChooser } from './PartChooser';
import { usePdfSharing } from './usePdfSharing';

const PAPER_NAMES = ['a4', 'letter'] as const;

interface PdfChoices {
  notation: Notation;
  /** The default is all parts. */
  partNames?: readonly PartName[];
}

/** The choices are those on screen, from which the user starts. */
interface PdfExportSheetProps extends PdfChoices {
  isVisible: boolean;
  score: TitledScore;
  transposeSemitones: number;
  onClose: () => void;
}

export function PdfExportSheet({
  isVisible,
  score,
  transposeSemitones,
  onClose,
  ...initialChoices
}: PdfExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const [naming] = usePreference('solfaNaming');
  const [paperName, setPaperName] = usePreference('paperSize');
  const [changes, setChanges] = useState<Partial<PdfChoices>>({});
  const { status, sharePdf } = usePdfSharing(onClose);

  const allPartNames = score.parts.map(part => part.name);
  const { notation, partNames = allPartNames } = {
    ...initialChoices,
    ...changes,
  };
  const pageSize = PAPER_SIZES[paperName];
  const key = transposeKey(getOpeningKey(score), transposeSemitones);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('pdf.title')}
      message={t('pdf.message', { keyHeading: formatKeyHeading(key, t) })}
      onClose={onClose}
      onHidden={() => setChanges({})}
      footer={
        <>
          {status === 'failed' && <Banner isError message={t('pdf.failed')} />}
          <Button
            icon={FileText}
            label={t(status === 'failed' ? 'common.retry' : 'pdf.create')}
            isBusy={status === 'working'}
            onPress={() =>
              sharePdf({
                score,
                pageSize,
                notation,
                partNames,
                naming,
                transposeSemitones,
              })
            }
          />
        </>
      }
    >
      <SectionLabel label={t('sheet.notationLabel')} />
      <NotationControl
        value={notation}
        onChange={value => setChanges({ ...changes, notation: value })}
      />
      {allPartNames.length > 1 && (
        <>
          <SectionLabel label={t('pdf.parts')} />
          <PartChooser
            partNames={allPartNames}
            chosenNames={partNames}
            onChange={names => setChanges({ ...changes, partNames: names })}
          />
        </>
      )}
      <SectionLabel label={t('pdf.paper')} />
      <SegmentedControl
        label={t('pdf.paper')}
        options={PAPER_NAMES.map(value => ({
          value,
          label: t(`pdf.papers.${value}`),
        }))}
        value={paperName}
        onChange={setPaperName}
      />
    </BottomSheet>
  );
}
