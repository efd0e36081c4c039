import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/contexts/ToastContext';

/** Returns the onError callback of a local write. */
export function useShowSaveError(): () => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return () => showToast({ message: t('common.states.saveFailed'), isError: true });
}
