import { sessionSchema, type VerifyRequest } from '@/common/api/auth';
import { useApi } from '@/src/context/api-context';
import { endSession, startSession } from '@/src/context/session-store';

interface SignIn {
  sendCode: (email: string) => Promise<void>;
  signIn: (request: VerifyRequest) => Promise<void>;
}

export function useSignIn(): SignIn {
  const api = useApi();
  return {
    sendCode: (email) => api.request('POST', '/auth/code', { body: { email } }),
    signIn: async (body) =>
      startSession(await api.request('POST', '/auth/verify', { body, schema: sessionSchema })),
  };
}

/** Signs out at once, even offline: a token that the server could not revoke is held by nobody. */
export function useSignOut(): () => void {
  const api = useApi();
  return () => {
    api.request('POST', '/auth/sign-out').catch(() => {});
    endSession();
  };
}
