import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/contexts/SessionContext';
import { useRefreshInvites } from '@/hooks/team/useInvites';
import { formatApiError } from '@/services/api/formatApiError';
import { createInvite, type Invite } from '@/services/api/teamApi';
import type { Role } from '@/types/records';

import { RolePicker } from './RolePicker';

export function NewInviteForm({ onCreated }: { onCreated: (invite: Invite) => void }) {
  const { t } = useTranslation();
  const { api } = useSession();
  const refreshInvites = useRefreshInvites();
  const [role, setRole] = useState<Role>('surveyor');
  const creation = useMutation({
    mutationFn: () => createInvite(api.http, role),
    onSuccess: (invite) => onCreated(invite),
    onSettled: refreshInvites,
  });
  return (
    <>
      <RolePicker value={role} onChange={setRole} />
      {creation.error && <Banner tone="error" message={formatApiError(t, creation.error)} />}
      <Button
        label={t('team.invite.generate')}
        isLoading={creation.isPending}
        onPress={creation.mutate}
      />
    </>
  );
}
