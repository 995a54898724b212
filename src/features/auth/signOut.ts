import { endSession, useSessionStore } from '@/core/session';
import { revokeRefreshToken } from '@/services/auth';

/** Works offline too: the tokens then leave the device, and expire on the server. */
export async function signOut(): Promise<void> {
  const { credentials } = useSessionStore.getState();
  if (credentials) revokeRefreshToken(credentials.refreshToken).catch(() => undefined);
  await endSession();
}
