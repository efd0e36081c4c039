import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/theme';
import { formatAngles } from '@/domain/drawing/cutShape';
import type { ProfileFields, ProfileFormValues } from '@/domain/series/ruleForms';

type Props = { control: Control<ProfileFormValues, unknown, ProfileFields> };

/** The preset values, which a phone shows only after scrolling, on one pinned line. */
export function ProfileSummary({ control }: Props) {
  const { t } = useTranslation();
  const [quantity, angle_deg, endAngle, length] = useWatch({
    control,
    name: ['qty_formula', 'angle_deg', 'end_angle_deg', 'stock_length_mm'],
  });
  const parts = [
    `${t('catalog.rule.quantity')} ${quantity}`,
    formatAngles({ angle_deg, end_angle_deg: endAngle ?? angle_deg }),
    t('catalog.profile.bar', { length }),
  ];
  return (
    <AppText variant="label" color={colors.secondaryText} numberOfLines={1} isCentered>
      {parts.join(' · ')}
    </AppText>
  );
}
