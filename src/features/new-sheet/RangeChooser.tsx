import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../i18n/formatDuration';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useBreakpoints } from '../../ui/useBreakpoints';
import { moveEnd, moveStart, type ExcerptRange } from './excerptRange';
import { Timeline } from './Timeline';

const STEP_SEC = 5;

const EDGES = [
  { name: 'start', property: 'excerptStartSec', moveEdge: moveStart },
  { name: 'end', property: 'excerptEndSec', moveEdge: moveEnd },
] as const;

interface RangeChooserProps {
  /** Without a duration there is no timeline, and the steppers have no upper limit. */
  durationSec: number | null;
  range: ExcerptRange;
  onChange: (range: ExcerptRange) => void;
}

export function RangeChooser({
  durationSec,
  range,
  onChange,
}: RangeChooserProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useBreakpoints();
  // A drag is stored once, when the finger lifts.
  const [draggedRange, setDraggedRange] = useState<ExcerptRange>();
  const shownRange = draggedRange ?? range;
  return (
    <>
      <Text role="heading" variant="bodyStrong">
        {t('newSheet.preview.range.title')}
      </Text>
      {durationSec !== null && (
        <Timeline
          durationSec={durationSec}
          range={shownRange}
          onDrag={setDraggedRange}
          onChange={nextRange => {
            setDraggedRange(undefined);
            onChange(nextRange);
          }}
        />
      )}
      <View style={[styles.edges, isWide && styles.row]}>
        {EDGES.map(({ name, property, moveEdge }) => {
          const label = t(`newSheet.preview.range.${name}`);
          const stepEdge = (direction: number): ExcerptRange =>
            moveEdge(range, direction * STEP_SEC, durationSec ?? Infinity);
          return (
            <View key={name} style={isWide && styles.column}>
              <Stepper
                decrementLabel={t(`newSheet.preview.range.${name}Earlier`)}
                incrementLabel={t(`newSheet.preview.range.${name}Later`)}
                valueText={`${label}, ${formatDuration(range[property])}`}
                canDecrement={stepEdge(-1)[property] < range[property]}
                canIncrement={stepEdge(1)[property] > range[property]}
                onStep={direction => onChange(stepEdge(direction))}
              >
                <Text
                  variant="caption"
                  color="textSecondary"
                  maxFontScale={1.5}
                >
                  {label}
                </Text>
                <Text variant="heading" maxFontScale={1.5}>
                  {formatDuration(shownRange[property])}
                </Text>
              </Stepper>
            </View>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  edges: { gap: spacing.gap },
  row: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
});
