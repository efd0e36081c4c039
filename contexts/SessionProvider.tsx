import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { createQueryClient } from '@/services/database/queryCache';
import type { DeviceServices } from '@/services/device/deviceServices';
import { createSessionManager } from '@/services/session/sessionManager';

import { AuthContext } from './AuthContext';
import { DeviceServicesContext } from './DeviceServicesContext';
import { SessionContext } from './SessionContext';

type Props = { deviceServices: DeviceServices; apiUrl: string; children: ReactNode };

/** Must be inside an ErrorBoundary, which receives a failure to open the device's storage. */
export function SessionProvider({ deviceServices, apiUrl, children }: Props) {
  const { showBoundary } = useErrorBoundary();
  const [manager] = useState(() => createSessionManager(deviceServices, apiUrl));
  const [signedOutQueryClient] = useState(createQueryClient);
  const state = useSyncExternalStore(manager.state.subscribe, manager.state.get);
  const auth = useMemo(() => ({ ...manager, state }), [manager, state]);
  const session = state.status === 'signed_in' ? state.session : null;

  useEffect(() => {
    const restoration = manager.restoreSession().catch(showBoundary);
    return () => void restoration.then(manager.closeSession);
  }, [manager, showBoundary]);

  return (
    <DeviceServicesContext value={deviceServices}>
      <AuthContext value={auth}>
        <SessionContext value={session}>
          <QueryClientProvider
            key={session?.member.user_id}
            client={session?.queryClient ?? signedOutQueryClient}
          >
            {children}
          </QueryClientProvider>
        </SessionContext>
      </AuthContext>
    </DeviceServicesContext>
  );
}
