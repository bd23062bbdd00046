import {
  useGetCurrentChoirQuery,
  type Choir,
} from '../../api/endpoints.generated';
import { getErrorCode, type AppErrorCode } from '../../api/errors';
import { useSession } from '../../sync/session/useSession';

export interface Roster {
  /** As last received. It is not stored on the device. */
  choir?: Choir;
  errorCode?: AppErrorCode;
  reload(): void;
}

/** Follows the choir's singers and invite code. */
export function useRoster(choirId: string): Roster {
  const { isSignedIn } = useSession();
  const { currentData, error, refetch } = useGetCurrentChoirQuery(undefined, {
    skip: !isSignedIn,
  });
  const choir = currentData?.choir;
  return {
    choir: choir?.id === choirId ? choir : undefined,
    errorCode: isSignedIn ? error && getErrorCode(error) : 'unauthenticated',
    reload: refetch,
  };
}
