import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, type AppErrorCode } from './errors';

export interface Request {
  isPending: boolean;
  /** Why the latest run failed, in the user's words. */
  errorMessage?: string;
  run(task: () => Promise<unknown>): Promise<void>;
  clearError(): void;
}

/** Tracks an action that takes several calls, as a mutation hook tracks a single one. */
export function useRequest(): Request {
  const { t } = useTranslation();
  const [state, setState] = useState<{
    isPending: boolean;
    errorCode?: AppErrorCode;
  }>({ isPending: false });
  return {
    isPending: state.isPending,
    errorMessage: state.errorCode && t(`errors.${state.errorCode}`),
    clearError: () => setState(({ isPending }) => ({ isPending })),
    async run(task) {
      setState({ isPending: true });
      try {
        await task();
        setState({ isPending: false });
      } catch (error) {
        setState({ isPending: false, errorCode: getErrorCode(error) });
      }
    },
  };
}
