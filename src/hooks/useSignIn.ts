import { sessionSchema, type VerifyRequest } from '@/common/api/auth';
import { useApi } from '@/src/context/api-context';
import { startSession } from '@/src/context/session-store';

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
