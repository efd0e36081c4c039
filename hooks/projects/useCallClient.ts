import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useShowToast } from '@/contexts/ToastContext';

/** Opens the dialler, or shows the number on a device that has none. */
export function useCallClient(): (phone: string) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (phone) => {
    // The trunk prefix in "+44 (0)20" is not dialled after a country code.
    const number = phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
    Linking.openURL(`tel:${number}`).catch(() =>
      showToast({ message: t('projects.client.callFailed', { phone }), isError: true }),
    );
  };
}
