import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { RadioCard } from '@/components/ui/RadioCard';
import { ROLES } from '@/domain/team/members';
import type { Role } from '@/types/records';

type Props = { value: Role; onChange: (role: Role) => void; disabled?: boolean };

export function RolePicker({ value, onChange, disabled }: Props) {
  const { t } = useTranslation();
  return (
    <Field label={t('team.role')}>
      {ROLES.map((role) => (
        <RadioCard
          key={role}
          label={t(`common.role.${role}`)}
          detail={t(`team.roleDescription.${role}`)}
          isSelected={role === value}
          disabled={disabled}
          onPress={() => onChange(role)}
        />
      ))}
    </Field>
  );
}
