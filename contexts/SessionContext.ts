import { createContext, useContext } from 'react';

import type { RecordStore } from '@/services/database/recordStore';
import type { Role } from '@/types/records';

export type Session = {
  member: { user_id: string; company_id: string; role: Role; display_name: string };
  store: RecordStore;
};

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a signed-in member.');
  return session;
}
