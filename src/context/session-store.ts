import { create } from 'zustand';
import { type Session, sessionSchema } from '@/common/api/auth';
import { reportError, setReportedUser } from '@/src/utils/crash-reports';
import { wipeOfflineCaches } from '@/src/utils/offline-cache';
import { secretStorage } from '@/src/utils/secret-storage';

const STORAGE_KEY = 'session';

interface SessionState {
  session: Session | null;
  /** The server ended the last session, so Sign-in owes the user an explanation. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({ session: null, expired: false }));

function setSession(session: Session | null, expired = false): void {
  useSession.setState({ session, expired });
  setReportedUser(session?.user.id);
  if (!session) wipeOfflineCaches().catch(reportError);
}

/** Storage that fails costs the user another sign-in at the next launch, and nothing now. */
async function store(session: Session | null): Promise<void> {
  try {
    if (session) secretStorage.setItem(STORAGE_KEY, JSON.stringify(session));
    else await secretStorage.removeItem(STORAGE_KEY);
  } catch (error) {
    reportError(error);
  }
}

/** Needs no connection: the server is first asked about the token when it is used. */
export function restoreSession(): void {
  try {
    setSession(sessionSchema.parse(JSON.parse(secretStorage.getItem(STORAGE_KEY) ?? '')));
  } catch {
    setSession(null);
  }
}

secretStorage.watch(STORAGE_KEY, restoreSession);

export function startSession(session: Session): void {
  setSession(session);
  void store(session);
}

/** Returns to Sign-in, and leaves nothing of the user's on the device. */
export function endSession({ expired = false } = {}): void {
  setSession(null, expired);
  void store(null);
}

export const currentToken = (): string | undefined => useSession.getState().session?.token;

/** A late 401 for an earlier sign-in must not end the present one. */
export function expireToken(token: string): void {
  if (token === currentToken()) endSession({ expired: true });
}
