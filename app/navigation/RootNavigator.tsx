import { SyncNoticePrompt } from '@/components/sync/SyncNoticePrompt';
import { LoadingState } from '@/components/ui/LoadingState';
import { useAuth } from '@/contexts/AuthContext';

import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

export function RootNavigator() {
  switch (useAuth().state.status) {
    case 'loading':
      return <LoadingState />;
    case 'signed_out':
      return <AuthNavigator />;
    case 'signed_in':
      return (
        <>
          <MainNavigator />
          <SyncNoticePrompt />
        </>
      );
  }
}
