import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  canHalveLengths,
  getPickupTicks,
  scaleLengths,
  setDownbeat,
  setTimeSignature,
} from '../../music/edits/barEdits';
import type { Sheet } from '../../music/sheet';
import { formatOpeningSolfa } from '../../music/solfa/openingSolfa';
import {
  getFullBarTicks,
  getPulseTicks,
  MAX_TEMPO_BPM,
  TICKS_PER_QUARTER,
} from '../../music/time';
import { SolfaLine } from '../../notation/SolfaLine';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { SectionLabel } from '../../ui/SectionLabel';
import { Stepper } from '../../ui/Stepper';
import { FIXED_BAR_FONT_SCALE, Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import type { DialogProps } from '../../ui/useDialogs';
import { usePreference } from '../preferences/usePreference';
import { CreditsField, TempoField, TitleField } from './DetailFields';
import { formatBeats } from './formatBeats';
import { TimeSignatureChips } from './TimeSignatureChips';
import { useSheetEditor } from './useSheetEditor';

const PICKUP_STEP_TICKS = TICKS_PER_QUARTER / 2;

function PickupStepper({ sheet }: { sheet: Sheet }): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useSheetEditor(sheet.id);
  const pickupTicks = getPickupTicks(sheet);
  const stepCount = Math.round(pickupTicks / PICKUP_STEP_TICKS);
  const pulses = pickupTicks / getPulseTicks(sheet.timeSig);
  const valueText =
    pulses === 0
      ? t('editor.details.noPickup')
      : t('editor.details.pickupBeats', {
          count: Math.ceil(pulses),
          beats: formatBeats(pulses),
        });
  return (
    <Stepper
      decrementLabel={t('editor.details.earlier')}
      incrementLabel={t('editor.details.later')}
      valueText={valueText}
      canDecrement={pickupTicks > 0}
      canIncrement={
        pickupTicks + PICKUP_STEP_TICKS < getFullBarTicks(sheet.timeSig)
      }
      onStep={direction =>
        applyEdit(current =>
          setDownbeat(
            current,
            Math.max(0, stepCount + direction) * PICKUP_STEP_TICKS,
          ),
        )
      }
    >
      <Text
        variant="bodyStrong"
        align="center"
        maxFontScale={FIXED_BAR_FONT_SCALE}
      >
        {valueText}
      </Text>
    </Stepper>
  );
}

function LengthButtons({ sheet }: { sheet: Sheet }): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useSheetEditor(sheet.id);
  return (
    <View style={styles.row}>
      <Button
        isCompact
        variant="secondary"
        label={t('editor.details.halve')}
        disabled={!canHalveLengths(sheet)}
        onPress={() => applyEdit(current => scaleLengths(current, 0.5))}
        style={styles.fill}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('editor.details.double')}
        disabled={sheet.tempoBpm * 2 > MAX_TEMPO_BPM}
        onPress={() => applyEdit(current => scaleLengths(current, 2))}
        style={styles.fill}
      />
    </View>
  );
}

/** Shows the opening bars as they now read, because the bottom sheet covers the music. */
function DetailsFooter({
  sheet,
  onClose,
}: {
  sheet: Sheet;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [naming] = usePreference('solfaNaming');
  const { undo, canUndo } = useSheetEditor(sheet.id);
  return (
    <>
      <SolfaLine
        solfa={formatOpeningSolfa(sheet, naming)}
        color="primary"
        align="center"
        maxFontScale={FIXED_BAR_FONT_SCALE}
      />
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('common.undo')}
          disabled={!canUndo}
          onPress={undo}
          style={styles.fill}
        />
        <Button
          label={t('common.done')}
          onPress={onClose}
          style={styles.fill}
        />
      </View>
    </>
  );
}

/** The fixes that apply to the whole sheet. Each is saved as it is made. */
export function DetailsSheet({
  sheet,
  isVisible,
  onClose,
}: DialogProps & { sheet: Sheet }): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useSheetEditor(sheet.id);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('editor.details.title')}
      onClose={onClose}
      footer={<DetailsFooter sheet={sheet} onClose={onClose} />}
    >
      <View style={styles.fields}>
        <SectionLabel label={t('editor.details.titleLabel')} />
        <TitleField sheet={sheet} />
        <SectionLabel label={t('editor.details.tempo')} />
        <TempoField sheet={sheet} />
        <TimeSignatureChips
          value={sheet.timeSig}
          onChange={timeSig =>
            applyEdit(current => setTimeSignature(current, timeSig))
          }
        />
        <SectionLabel label={t('editor.details.pickup')} />
        <PickupStepper sheet={sheet} />
        <SectionLabel label={t('editor.details.lengths')} />
        <LengthButtons sheet={sheet} />
        <SectionLabel label={t('editor.details.credits')} />
        <CreditsField sheet={sheet} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
