import type { TokenStorage } from '@/services/tokenStorage';

import { startSession, useSessionStore } from './session';

const STORAGE_KEY = 'pipkin.session';

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  const sessionJson = await tokenStorage.getItem(STORAGE_KEY);
  if (sessionJson) startSession(JSON.parse(sessionJson));
}

/** Writes each change of the session to `tokenStorage`. Returns an unsubscribe function. */
export function persistSessionChanges(tokenStorage: TokenStorage): () => void {
  return useSessionStore.subscribe(({ session }) =>
    session
      ? tokenStorage.setItem(STORAGE_KEY, JSON.stringify(session))
      : tokenStorage.removeItem(STORAGE_KEY),
  );
}
