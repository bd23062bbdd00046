import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportedTrack } from '../../music/importers/reduction/reduceScore';
import { MAX_PART_COUNT } from '../../music/importers/reduction/trackProfile';
import { MIDDLE_C } from '../../music/pitch';
import { Card, Divider } from '../../ui/Card';
import { SwitchRow } from '../../ui/SwitchRow';

interface TrackListProps {
  tracks: ImportedTrack[];
  selectedIndexes: number[];
  onChange: (selectedIndexes: number[]) => void;
}

export function TrackList({
  tracks,
  selectedIndexes,
  onChange,
}: TrackListProps): ReactElement {
  const { t } = useTranslation();

  function describeTrack(track: ImportedTrack): string {
    const partNames = track.partNames
      .map(name => t(`common.partName.${name}`))
      .join(', ');
    const register = track.linePitches[0] >= MIDDLE_C ? 'high' : 'low';
    return [
      selectedIndexes.includes(track.index)
        ? partNames
        : t('importing.review.leftOut'),
      t(`importing.review.register.${register}`),
      track.hasWords && t('importing.review.withWords'),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Card isPadded={false}>
      {tracks.map(track => {
        const otherIndexes = selectedIndexes.filter(
          index => index !== track.index,
        );
        return (
          <Fragment key={track.index}>
            {track.index > 0 && <Divider />}
            <SwitchRow
              title={
                track.name ||
                t('importing.review.untitledTrack', { number: track.index + 1 })
              }
              subtitle={describeTrack(track)}
              value={selectedIndexes.includes(track.index)}
              disabled={otherIndexes.length >= MAX_PART_COUNT}
              onChange={isSelected =>
                onChange(
                  isSelected ? [...otherIndexes, track.index] : otherIndexes,
                )
              }
            />
          </Fragment>
        );
      })}
    </Card>
  );
}
