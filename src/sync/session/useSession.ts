import { selectIsSignedIn } from '../../api/credentialsSlice';
import type { Account } from '../../api/endpoints.generated';
import { useAppSelector } from '../storeHooks';

interface SessionState {
  isSignedIn: boolean;
  /** The server has refused the token. The account and its library are still on the device. */
  isExpired: boolean;
  /** As last received, so it is also available offline. */
  account: Account | null;
}

export function useSession(): SessionState {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const account = useAppSelector(state => state.account);
  return { isSignedIn, isExpired: account !== null && !isSignedIn, account };
}
