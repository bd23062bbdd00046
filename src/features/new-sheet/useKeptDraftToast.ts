import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../sync/storeHooks';
import { selectDraft } from '../../sync/transcriptions/transcriptionSelectors';
import { useShowToast } from '../../ui/Toast';

/** Tells the user where to find the draft when they go back without sending or discarding it. */
export function useKeptDraftToast(draftId: string | null): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const showToast = useShowToast();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        if (
          data.action.type !== 'REPLACE' &&
          draftId &&
          selectDraft(store.getState(), draftId)
        ) {
          showToast({ message: t('newSheet.preview.kept') });
        }
      }),
    [draftId, navigation, showToast, store, t],
  );
}
