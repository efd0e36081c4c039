import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '@/contexts/AuthContext';
import { useSession } from '@/contexts/SessionContext';
import { isLastAdmin } from '@/domain/team/members';
import { useMembers } from '@/hooks/team/useMembers';
import { hasErrorCode } from '@/services/api/apiError';
import { formatApiError } from '@/services/api/formatApiError';

type Result = {
  /** True for the last admin. */
  deletesCompany: boolean;
  deleteAccount: () => void;
  isDeleting: boolean;
  error: string | null;
};

export function useAccountDeletion(): Result {
  const { t } = useTranslation();
  const auth = useAuth();
  const { member } = useSession();
  const members = useMembers().data ?? [];
  // The server may know of a role change that this device has not pulled.
  const [isLastAdminOnServer, setIsLastAdminOnServer] = useState(false);
  const deletesCompany = isLastAdminOnServer || isLastAdmin(members, member.user_id);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (isCompanyDeletionConfirmed: boolean) =>
      auth.deleteAccount(isCompanyDeletionConfirmed),
    onError(refusal) {
      if (hasErrorCode(refusal, 'confirmation_required')) setIsLastAdminOnServer(true);
    },
  });
  return {
    deletesCompany,
    deleteAccount: () => mutate(deletesCompany),
    isDeleting: isPending,
    error: error && formatApiError(t, error),
  };
}
