import type { AxiosInstance } from 'axios';

import type { Credentials } from '@/services/api/apiClient';
import { hasErrorCode } from '@/services/api/apiError';
import { deleteAccount as requestAccountDeletion, logOut } from '@/services/api/authApi';
import { createHttpClient } from '@/services/api/httpClient';
import type { DeviceServices } from '@/services/device/deviceServices';
import { createObservable, type Observable } from '@/utils/createObservable';

import { openSession, type Session, type SessionHandle, type SignedInMember } from './openSession';
import { loadCredentials, removeCredentials, saveCredentials } from './storedCredentials';
import { createUserStorage } from './userStorage';

type SignedOutState = {
  status: 'signed_out';
  /** Null on a first start and after an ordinary sign-out. */
  reason: 'expired' | 'account_deleted' | null;
  /** After `expired`, the address of the member whose work waits on this device. */
  email: string | null;
};

export type AuthState =
  { status: 'loading' } | SignedOutState | { status: 'signed_in'; session: Session };

export type SessionManager = {
  state: Observable<AuthState>;
  /** For the endpoints that take no token: login, signup and password reset. */
  anonymousHttp: AxiosInstance;
  /** Opens the stored session, if there is one, without contacting the server. */
  restoreSession: () => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Keeps the member's database, with any unsynced work, for their next sign-in. */
  signOut: () => Promise<void>;
  /** Rejects with confirmation_required for the last admin, unless the argument is true. */
  deleteAccount: (isCompanyDeletionConfirmed: boolean) => Promise<void>;
  /** Stops syncing and leaves the stored session as it is. */
  closeSession: () => Promise<unknown>;
};

const SIGNED_OUT: SignedOutState = { status: 'signed_out', reason: null, email: null };

export function createSessionManager(
  deviceServices: DeviceServices,
  apiUrl: string,
): SessionManager {
  const { tokenStore } = deviceServices;
  const state = createObservable<AuthState>({ status: 'loading' });
  const anonymousHttp = createHttpClient(apiUrl);
  const userStorage = createUserStorage(deviceServices);
  let handle: SessionHandle | undefined;
  let isDeletingAccount = false;
  /** True from a deletion that got no response until the server accepts the tokens again. */
  let isDeletionUnanswered = false;

  async function closeSession(): Promise<Credentials | undefined> {
    const closingHandle = handle;
    handle = undefined;
    return closingHandle?.close();
  }

  async function endSession(nextState: SignedOutState): Promise<Credentials | undefined> {
    const credentials = await closeSession();
    if (!credentials) return undefined;
    await removeCredentials(tokenStore);
    state.set(nextState);
    return credentials;
  }

  function publishMember(member: SignedInMember): void {
    if (handle) state.set({ status: 'signed_in', session: { ...handle.session, member } });
  }

  async function finishDeletion(userId: string): Promise<void> {
    isDeletionUnanswered = false;
    await endSession({ ...SIGNED_OUT, reason: 'account_deleted' });
    await userStorage.erase(userId);
  }

  function handleExpiry({ user_id, email }: SignedInMember): void {
    // A deletion revokes the tokens, which the WebSocket can report before the response arrives.
    if (isDeletingAccount) return;
    if (isDeletionUnanswered) void finishDeletion(user_id);
    else void endSession({ ...SIGNED_OUT, reason: 'expired', email });
  }

  async function startSession(credentials: Credentials): Promise<void> {
    const { member } = credentials;
    const database = await userStorage.open(member.user_id);
    await closeSession();
    isDeletionUnanswered = false;
    handle = openSession({
      deviceServices,
      apiUrl,
      database,
      credentials,
      onMemberChange: publishMember,
      onExpired: () => handleExpiry(member),
    });
    handle.session.api.http.interceptors.response.use((response) => {
      isDeletionUnanswered = false;
      return response;
    });
    publishMember(member);
  }

  return {
    state,
    anonymousHttp,
    closeSession,
    async restoreSession() {
      const credentials = await loadCredentials(tokenStore);
      if (credentials) await startSession(credentials);
      else state.set(SIGNED_OUT);
    },
    async signIn(credentials) {
      await saveCredentials(tokenStore, credentials);
      await startSession(credentials);
    },
    async signOut() {
      const credentials = await endSession(SIGNED_OUT);
      // Signing out works offline: the device has already forgotten the token.
      if (credentials) logOut(anonymousHttp, credentials.refresh_token).catch(() => {});
    },
    async deleteAccount(isCompanyDeletionConfirmed) {
      if (!handle) throw new Error('deleteAccount requires a signed-in member.');
      const { api, member } = handle.session;
      isDeletingAccount = true;
      try {
        await requestAccountDeletion(api.http, isCompanyDeletionConfirmed);
      } catch (error) {
        if (hasErrorCode(error, 'network', 'timeout')) isDeletionUnanswered = true;
        throw error;
      } finally {
        isDeletingAccount = false;
      }
      await finishDeletion(member.user_id);
    },
  };
}
