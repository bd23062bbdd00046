import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useHarmoniseScoreMutation,
  type Account,
  type Allowance,
} from '../../api/endpoints.generated';
import { getErrorCode } from '../../api/errors';
import { applyGeneratedParts } from '../../music/edits/sheetEdits';
import type { Part } from '../../music/score';
import type { Sheet } from '../../music/sheet';
import { useSession } from '../../sync/session/useSession';
import { copySheet } from '../../sync/sheets/sheetActions';
import { useAppDispatch } from '../../sync/storeHooks';
import { useShowToast } from '../../ui/Toast';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useSheetEditor } from '../editor/useSheetEditor';
import { usePaywall } from '../paywall/usePaywall';
import { useOpenCopy } from './useOpenCopy';

export interface Harmoniser {
  isOpen: boolean;
  isBusy: boolean;
  isTrial: boolean;
  error?: string;
  open(): void;
  close(): void;
  /** Leads through sign-in or the paywall when needed, and then writes the parts. */
  confirm(): void;
}

function getAllowance(
  account: Account | null,
  sheet: Sheet,
): Allowance | undefined {
  const isChoirSheet =
    sheet.choirId !== undefined && sheet.choirId === account?.choir?.id;
  return account?.allowances[isChoirSheet ? 'choirHarmonise' : 'harmonise'];
}

export function useHarmonise(sheet: Sheet): Harmoniser {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const requireSignIn = useRequireSignIn();
  const openPaywall = usePaywall();
  const openCopy = useOpenCopy();
  const { isSignedIn, account } = useSession();
  const { applyEdit, revertEdit } = useSheetEditor(sheet.id);
  const [harmoniseScore, { isLoading }] = useHarmoniseScoreMutation();
  const [isOpen, setIsOpen] = useState(false);
  const [error, setError] = useState<string>();
  const allowance = getAllowance(account, sheet);

  function applyParts(parts: Part[]): void {
    setIsOpen(false);
    const edited =
      !sheet.readOnly &&
      applyEdit(current => applyGeneratedParts(current, sheet, parts));
    if (edited) {
      showToast({
        message: t('sheet.harmonise.done'),
        action: { label: t('common.undo'), onPress: () => revertEdit(edited) },
      });
    } else if (isEqual(parts, sheet.parts)) {
      showToast({ message: t('sheet.harmonise.unchanged') });
    } else {
      // The sheet is read-only or its tune has changed; a copy keeps what was paid for.
      openCopy(dispatch(copySheet({ ...sheet, parts })));
    }
  }

  async function buyAndRequestParts(): Promise<void> {
    setIsOpen(false);
    if (await openPaywall('harmony')) {
      setIsOpen(true);
      await requestParts();
    }
  }

  async function requestParts(): Promise<void> {
    setError(undefined);
    const result = await harmoniseScore({
      score: sheet,
      sheetId: sheet.choirId && sheet.id,
    });
    if (result.data) {
      applyParts(result.data.parts);
    } else if (getErrorCode(result.error) === 'harmony_requires_plan') {
      await buyAndRequestParts();
    } else {
      setError(t(`errors.${getErrorCode(result.error)}`));
      setIsOpen(true);
    }
  }

  async function signIn(): Promise<void> {
    setIsOpen(false);
    setIsOpen(await requireSignIn());
  }

  function openDialog(): void {
    setError(undefined);
    setIsOpen(true);
  }

  return {
    isOpen,
    isBusy: isLoading,
    isTrial: allowance?.chargedFrom === 'trial',
    error,
    open:
      isSignedIn && allowance?.refusal === 'harmony_requires_plan'
        ? buyAndRequestParts
        : openDialog,
    close: () => setIsOpen(false),
    confirm: isSignedIn ? requestParts : signIn,
  };
}
