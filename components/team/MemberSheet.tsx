import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirmation } from '@/components/ui/useConfirmation';
import { useMemberActions } from '@/hooks/team/useMemberActions';
import type { Member } from '@/types/records';

import { RolePicker } from './RolePicker';

type Props = { member: Member; isCurrentUser: boolean; isLastAdmin: boolean; onClose: () => void };

export function MemberSheet({ member, isCurrentUser, isLastAdmin, onClose }: Props) {
  const { t } = useTranslation();
  const [role, setRole] = useState(member.role);
  const { saveRole, remove, isSavingRole, isRemoving, error } = useMemberActions(member, onClose);
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('team.member.removeTitle', { name: member.display_name }),
      message: t('team.member.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      icon: 'person-remove-outline',
      isDestructive: true,
    });
    if (isConfirmed) remove();
  }

  const footer = (
    <>
      {!!error && <Banner tone="error" message={error} />}
      <Button
        label={t('team.member.changeRole')}
        disabled={role === member.role}
        isLoading={isSavingRole}
        onPress={() => saveRole(role)}
      />
      {!isCurrentUser && (
        <Button
          variant="dangerText"
          icon="person-remove-outline"
          label={t('team.member.remove')}
          isLoading={isRemoving}
          onPress={confirmRemoval}
        />
      )}
    </>
  );

  return (
    <Sheet visible title={member.display_name} onClose={onClose} footer={!isLastAdmin && footer}>
      {isLastAdmin && <Banner tone="info" message={t('account.errors.last_admin')} />}
      <RolePicker value={role} onChange={setRole} disabled={isLastAdmin} />
      {isCurrentUser && role !== 'admin' && (
        <Banner tone="warning" message={t('team.member.ownRoleWarning')} />
      )}
      {confirmationDialog}
    </Sheet>
  );
}
