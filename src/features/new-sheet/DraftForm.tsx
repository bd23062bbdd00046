import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../sync/session/useSession';
import { MAX_TITLE_LENGTH } from '../../sync/sheets/sheetFields';
import type { DraftOptions } from '../../sync/transcriptions/draft';
import { Card, Divider } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { TextField } from '../../ui/TextField';
import { LanguageSheet, useLanguageName } from '../editor/LanguageSheet';
import { ChoirPartsSwitch } from './ChoirPartsSwitch';
import { ForChoirSwitch } from './ForChoirSwitch';

/** Half of the API's limit, which applies after hyphenation. */
const MAX_WORDS_LENGTH = 5000;

interface DraftFormProps {
  options: DraftOptions;
  onChange: (changes: Partial<DraftOptions>) => void;
}

function WordsField({ options, onChange }: DraftFormProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(options.words !== '');
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const languageName = useLanguageName(options.lyricsLang);
  if (!isExpanded) {
    return (
      <Card isPadded={false}>
        <ListRow
          title={t('newSheet.preview.addWords')}
          subtitle={t('newSheet.preview.addWordsMessage')}
          trailing={<Icon icon={Plus} color="primary" />}
          onPress={() => setIsExpanded(true)}
        />
      </Card>
    );
  }
  return (
    <>
      <TextField
        multiline
        autoFocus={options.words === ''}
        label={t('newSheet.preview.wordsLabel')}
        hint={t('newSheet.preview.wordsHint')}
        value={options.words}
        maxLength={MAX_WORDS_LENGTH}
        onChangeText={words => onChange({ words })}
      />
      <Card isPadded={false}>
        <ListRow
          hasChevron
          title={t('editor.words.language')}
          subtitle={languageName}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </Card>
      <LanguageSheet
        isVisible={isChoosingLanguage}
        lang={options.lyricsLang}
        onChange={lyricsLang => onChange({ lyricsLang })}
        onClose={() => setIsChoosingLanguage(false)}
      />
    </>
  );
}

export function DraftForm({ options, onChange }: DraftFormProps): ReactElement {
  const { t } = useTranslation();
  const choir = useSession().account?.choir;
  return (
    <>
      <TextField
        selectTextOnFocus
        label={t('newSheet.preview.titleLabel')}
        error={
          options.title.trim() === ''
            ? t('newSheet.preview.titleRequired')
            : undefined
        }
        value={options.title}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        onChangeText={title => onChange({ title })}
      />
      <WordsField options={options} onChange={onChange} />
      <Card isPadded={false}>
        <ChoirPartsSwitch
          value={options.separateParts}
          onChange={separateParts => onChange({ separateParts })}
        />
        {(choir?.active || options.forChoir) && (
          <>
            <Divider />
            <ForChoirSwitch
              value={options.forChoir}
              onChange={forChoir => onChange({ forChoir })}
            />
          </>
        )}
      </Card>
    </>
  );
}
