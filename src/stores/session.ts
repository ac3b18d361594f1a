import { create } from 'zustand';

export interface Session {
  token: string;
  userId: string;
  /** False until the user has chosen a nickname. */
  hasProfile: boolean;
}

type SessionEndReason = 'signedOut' | 'deleted' | 'expired' | 'suspended';

interface SessionState {
  session: Session | null;
  endReason: SessionEndReason | null;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, endReason: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function startSession(session: Session): void {
  useSessionStore.setState({ session, endReason: null });
}

export function markProfileCreated(): void {
  useSessionStore.setState(({ session }) => ({
    session: session && { ...session, hasProfile: true },
  }));
}

export function endSession(endReason: SessionEndReason): void {
  useSessionStore.setState({ session: null, endReason });
}

/** Whatever stores a user's data on the phone clears it here. Returns an unsubscribe function. */
export function subscribeToSessionEnd(listener: (endedSession: Session) => void): () => void {
  return useSessionStore.subscribe(({ session }, previousState) => {
    if (previousState.session && !session) listener(previousState.session);
  });
}
