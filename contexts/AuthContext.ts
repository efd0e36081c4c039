import { createContext, useContext } from 'react';

import type { AuthState, SessionManager } from '@/services/session/sessionManager';

type Auth = Pick<SessionManager, 'anonymousHttp' | 'signIn' | 'signOut' | 'deleteAccount'> & {
  state: AuthState;
};

export const AuthContext = createContext<Auth | null>(null);

export function useAuth(): Auth {
  const auth = useContext(AuthContext);
  if (!auth) throw new Error('useAuth requires a SessionProvider.');
  return auth;
}
