import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '../../api/useRequest';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import type { DialogProps } from '../../ui/useDialogs';
import { MAX_NAME_LENGTH, normaliseName } from './names';

interface RenameSheetProps extends DialogProps {
  title: string;
  label: string;
  hint?: string;
  currentName: string;
  onSave: (name: string) => Promise<unknown>;
}

/** Edits the name of a user or a choir. Unsaved text is still there when it opens again. */
export function RenameSheet({
  label,
  hint,
  currentName,
  onSave,
  ...sheetProps
}: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const request = useRequest();
  const [typedText, setTypedText] = useState<string>();
  const text = typedText ?? currentName;
  const name = normaliseName(text);

  async function saveName(): Promise<void> {
    if (name !== '' && !request.isPending) {
      await request.run(async () => {
        await onSave(name);
        setTypedText(undefined);
        sheetProps.onClose();
      });
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      onHidden={request.clearError}
      footer={
        <Button
          label={t('common.save')}
          disabled={name === ''}
          isBusy={request.isPending}
          onPress={saveName}
        />
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        hint={hint}
        error={name === '' ? t('account.nameRequired') : request.errorMessage}
        value={text}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setTypedText}
        onSubmitEditing={saveName}
      />
    </BottomSheet>
  );
}
