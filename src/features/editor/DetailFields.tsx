import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { setTempo } from '../../music/edits/sheetEdits';
import { getMetre } from '../../music/metre';
import type { Sheet } from '../../music/sheet';
import {
  convertTicksToBeats,
  MAX_TEMPO_BPM,
  MIN_TEMPO_BPM,
} from '../../music/time';
import { MAX_TITLE_LENGTH } from '../../sync/sheets/sheetFields';
import { InputBox } from '../../ui/InputBox';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { useSheetEditor } from './useSheetEditor';

const TEMPO_STEP = 4;
/** The API's limits on one credit and on their number. */
const MAX_CREDIT_LENGTH = 2000;
const MAX_CREDIT_COUNT = 100;

function splitCredits(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim().slice(0, MAX_CREDIT_LENGTH))
    .filter(Boolean)
    .slice(0, MAX_CREDIT_COUNT);
}

export function TitleField({ sheet }: { sheet: Sheet }): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useSheetEditor(sheet.id);
  return (
    <InputBox
      aria-label={t('editor.details.titleLabel')}
      value={sheet.title}
      placeholder={t('library.row.untitled')}
      maxLength={MAX_TITLE_LENGTH}
      enterKeyHint="done"
      onChangeText={title =>
        applyEdit(current => ({ ...current, title }), 'title')
      }
    />
  );
}

/** One credit to a line. Holds its own text, because the sheet keeps no empty lines. */
export function CreditsField({ sheet }: { sheet: Sheet }): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useSheetEditor(sheet.id);
  const [typedText, setTypedText] = useState('');
  const savedText = sheet.credits?.join('\n') ?? '';

  function saveText(text: string): void {
    setTypedText(text);
    applyEdit(
      current => ({ ...current, credits: splitCredits(text) }),
      'credits',
    );
  }

  return (
    <InputBox
      multiline
      aria-label={t('editor.details.credits')}
      value={
        splitCredits(typedText).join('\n') === savedText ? typedText : savedText
      }
      placeholder={t('editor.details.creditsPlaceholder')}
      onChangeText={saveText}
      style={styles.credits}
    />
  );
}

/** Counts the beats that the heading counts: dotted quarters in 6/8. */
export function TempoField({ sheet }: { sheet: Sheet }): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useSheetEditor(sheet.id);
  const [invalidText, setInvalidText] = useState<string>();
  const quartersPerBeat = convertTicksToBeats(
    getMetre(sheet.timeSig).beatTicks,
  );
  const tempo = Math.round(sheet.tempoBpm / quartersPerBeat);
  const min = Math.ceil(MIN_TEMPO_BPM / quartersPerBeat);
  const max = Math.floor(MAX_TEMPO_BPM / quartersPerBeat);

  function saveTempo(nextTempo: number): void {
    setInvalidText(undefined);
    applyEdit(
      current => setTempo(current, nextTempo * quartersPerBeat),
      'tempo',
    );
  }

  function changeText(text: string): void {
    if (Number(text) >= min && Number(text) <= max) {
      saveTempo(Number(text));
    } else {
      setInvalidText(text);
    }
  }

  return (
    <>
      <Stepper
        decrementLabel={t('editor.details.slower')}
        incrementLabel={t('editor.details.faster')}
        valueText={String(tempo)}
        canDecrement={tempo > min}
        canIncrement={tempo < max}
        onStep={direction => saveTempo(tempo + direction * TEMPO_STEP)}
      >
        <View style={styles.tempoBox}>
          <InputBox
            aria-label={t('editor.details.tempo')}
            variant="title"
            value={invalidText ?? String(tempo)}
            isInvalid={invalidText !== undefined}
            inputMode="numeric"
            maxLength={3}
            selectTextOnFocus
            onChangeText={changeText}
            style={styles.tempoText}
          />
        </View>
      </Stepper>
      {invalidText !== undefined && (
        <Text role="alert" variant="caption" color="danger" align="center">
          {t('editor.details.tempoInvalid', { min, max })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  credits: { minHeight: 0, maxHeight: 120 },
  tempoBox: { alignSelf: 'stretch' },
  tempoText: { textAlign: 'center' },
});
