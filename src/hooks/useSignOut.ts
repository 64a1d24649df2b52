import { useApi } from '@/src/context/api-context';
import { endSession } from '@/src/context/session-store';

/** Signs out at once, even offline: a token that the server could not revoke is held by nobody. */
export function useSignOut(): () => void {
  const api = useApi();
  return () => {
    api.request('POST', '/auth/sign-out').catch(() => {});
    endSession();
  };
}
