import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  useListLinkHostsQuery,
  usePreviewLinkMutation,
  type LinkHost,
} from '../../api/endpoints.generated';
import { getErrorCode, type AppErrorCode } from '../../api/errors';
import { useAppDispatch } from '../../sync/storeHooks';
import { createDraft } from '../../sync/transcriptions/draftActions';
import { useRequireAllowance } from '../new-sheet/useRequireAllowance';
import { extractLink, isLinkSupported } from './links';

export type LinkErrorCode = AppErrorCode | 'not_a_link' | 'unsupported_host';

interface LinkReader {
  /** Undefined until the server has listed them. */
  hosts?: LinkHost[];
  isReading: boolean;
  errorCode?: LinkErrorCode;
  clearError(): void;
  /** Checks the host, then sign-in and the allowance, and only then has the link fetched. */
  readLink(text: string, forChoir: boolean): Promise<void>;
}

export function useLinkReader(): LinkReader {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requireAllowance = useRequireAllowance();
  const hostsQuery = useListLinkHostsQuery();
  const [previewLink] = usePreviewLinkMutation();
  const [isReading, setIsReading] = useState(false);
  const [errorCode, setErrorCode] = useState<LinkErrorCode>();

  async function openPreview(url: string, forChoir: boolean): Promise<void> {
    const preview = await previewLink({ url, forChoir }).unwrap();
    if (navigation.isFocused()) {
      const draftId = dispatch(
        createDraft({
          source: 'link',
          sourceUrl: preview.url,
          title: preview.title,
          durationSec: preview.durationSec ?? null,
          forChoir,
        }),
      );
      navigation.dispatch(StackActions.replace('Preview', { draftId }));
    }
  }

  async function readLink(text: string, forChoir: boolean): Promise<void> {
    const link = extractLink(text);
    setErrorCode(link ? undefined : 'not_a_link');
    if (!link || isReading) {
      return;
    }
    setIsReading(true);
    try {
      const { hosts } =
        hostsQuery.data ?? (await hostsQuery.refetch().unwrap());
      if (!isLinkSupported(link, hosts)) {
        setErrorCode('unsupported_host');
      } else if (await requireAllowance({ source: 'link', forChoir })) {
        await openPreview(link.url, forChoir);
      }
    } catch (error) {
      setErrorCode(getErrorCode(error));
    }
    setIsReading(false);
  }

  return {
    hosts: hostsQuery.data?.hosts,
    isReading,
    errorCode,
    clearError: () => setErrorCode(undefined),
    readLink,
  };
}
