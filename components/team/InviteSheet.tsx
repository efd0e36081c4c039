import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import type { Invite } from '@/services/api/teamApi';

import { InviteDetails } from './InviteDetails';
import { NewInviteForm } from './NewInviteForm';

/** Without `initialInvite`, the sheet first generates an invite and then shows it. */
type Props = { initialInvite?: Invite; onClose: () => void };

export function InviteSheet({ initialInvite, onClose }: Props) {
  const { t } = useTranslation();
  const [invite, setInvite] = useState(initialInvite);
  return (
    <Sheet
      visible
      title={t(invite ? 'team.invite.title' : 'team.invite.newTitle')}
      onClose={onClose}
    >
      {invite ? (
        <InviteDetails invite={invite} onRevoked={onClose} />
      ) : (
        <NewInviteForm onCreated={setInvite} />
      )}
    </Sheet>
  );
}
