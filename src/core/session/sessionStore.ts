import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

export interface SessionCredentials {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

interface CredentialStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

interface SessionSnapshot {
  /** `expired` is a guest whose session the server ended; the navigator then opens Sign-in. */
  status: 'restoring' | 'guest' | 'member' | 'expired';
  credentials: SessionCredentials | null;
}

type SignOutHandler = () => unknown;

const DATA_OWNER_KEY = 'hereabouts.dataOwnerId';

const signOutHandlers = new Set<SignOutHandler>();
let credentialStorage: CredentialStorage | undefined;

export const useSessionStore = create<SessionSnapshot>(() => ({
  status: 'restoring',
  credentials: null,
}));

/** Registers a handler that erases one kind of private data from the device. */
export function onSignOut(handler: SignOutHandler): void {
  signOutHandlers.add(handler);
}

async function erasePrivateData(): Promise<void> {
  await Promise.all([...signOutHandlers].map((handler) => handler()));
  await AsyncStorage.removeItem(DATA_OWNER_KEY);
}

export async function restoreSession(storage: CredentialStorage): Promise<void> {
  credentialStorage = storage;
  // The keychain rejects reads while it is locked or after a restore onto another device.
  const storedValue = await storage.read().catch(() => null);
  const credentials = storedValue ? (JSON.parse(storedValue) as SessionCredentials) : null;
  useSessionStore.setState({ status: credentials ? 'member' : 'guest', credentials });
}

export async function saveCredentials(credentials: SessionCredentials): Promise<void> {
  useSessionStore.setState({ status: 'member', credentials });
  await credentialStorage?.write(JSON.stringify(credentials));
}

/** Signs in. Drafts that outlived an expired session are erased unless the same user returns. */
export async function startSession(credentials: SessionCredentials): Promise<void> {
  const dataOwnerId = await AsyncStorage.getItem(DATA_OWNER_KEY);
  if (dataOwnerId && dataOwnerId !== credentials.userId) await erasePrivateData();
  await AsyncStorage.setItem(DATA_OWNER_KEY, credentials.userId);
  await saveCredentials(credentials);
}

/** Drops credentials that the server rejected, and keeps the user's drafts. */
export async function expireSession(): Promise<void> {
  useSessionStore.setState({ status: 'expired', credentials: null });
  await credentialStorage?.clear();
}

/** Signs out on this device and erases everything private from it. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({ status: 'guest', credentials: null });
  await Promise.all([credentialStorage?.clear(), erasePrivateData()]);
}

/** Returns the signed-in user's id, or null for a guest. Available offline. */
export function useSessionUserId(): string | null {
  return useSessionStore((session) => session.credentials?.userId ?? null);
}
