import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/contexts/ToastContext';
import { WriteForbiddenError } from '@/services/database/storeErrors';

/** Returns the onError callback of a local write. */
export function useShowSaveError(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (error) => {
    // The member's role can change while a form is open.
    const state = error instanceof WriteForbiddenError ? 'notAllowed' : 'saveFailed';
    showToast({ message: t(`common.states.${state}`), isError: true });
  };
}
