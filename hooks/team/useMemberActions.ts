import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import { formatApiError } from '@/services/api/formatApiError';
import { changeRole, removeMember } from '@/services/api/teamApi';
import type { Member, Role } from '@/types/records';

type Result = {
  saveRole: (role: Role) => void;
  remove: () => void;
  isSavingRole: boolean;
  isRemoving: boolean;
  error: string | null;
};

/** The server makes each change, and the pull that follows brings it to this device. */
export function useMemberActions({ id, display_name: name }: Member, onDone: () => void): Result {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const showToast = useShowToast();

  function finishAction(message: string): void {
    void sync.syncNow();
    onDone();
    showToast({ message });
  }

  const roleChange = useMutation({
    mutationFn: (role: Role) => changeRole(api.http, id, role),
    onSuccess: (_result, role) =>
      finishAction(t('team.member.roleChanged', { name, role: t(`common.role.${role}`) })),
  });
  const removal = useMutation({
    mutationFn: () => removeMember(api.http, id),
    onSuccess: () => finishAction(t('team.member.removed', { name })),
  });
  const { error } = roleChange.submittedAt > removal.submittedAt ? roleChange : removal;

  return {
    saveRole: roleChange.mutate,
    remove: removal.mutate,
    isSavingRole: roleChange.isPending,
    isRemoving: removal.isPending,
    error: error && formatApiError(t, error),
  };
}
