import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Role } from '@/types/records';

import { ROLE_TONES } from './roleTones';

export function RoleBadge({ role }: { role: Role }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.role.${role}`)} tone={ROLE_TONES[role]} />;
}
