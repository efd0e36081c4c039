import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import {
  ASSEMBLY_SIDES,
  type ProfileFields,
  type ProfileFormValues,
} from '@/domain/series/ruleForms';

type Props = { control: Control<ProfileFormValues, unknown, ProfileFields> };

const ANGLE_OPTIONS = [
  { value: 45, label: '45°' },
  { value: 90, label: '90°' },
] as const;

/** A profile's angles, bar length and assembly side. */
export function ProfileCutFields({ control }: Props) {
  const { t } = useTranslation();
  const angle = useController({ control, name: 'angle_deg' }).field;
  const endAngle = useController({ control, name: 'end_angle_deg' }).field;
  const side = useController({ control, name: 'side' }).field;
  return (
    <>
      <Row isTopAligned gap={spacing.md}>
        <SegmentedControl
          label={t('catalog.profile.angle')}
          options={ANGLE_OPTIONS}
          value={angle.value}
          onChange={angle.onChange}
          style={styles.angle}
        />
        <SegmentedControl
          label={t('catalog.profile.endAngle')}
          options={[{ value: 'same', label: t('catalog.profile.sameAngle') }, ...ANGLE_OPTIONS]}
          value={endAngle.value ?? 'same'}
          onChange={(value) => endAngle.onChange(value === 'same' ? null : value)}
          style={styles.endAngle}
        />
      </Row>
      <FormTextField
        control={control}
        name="stock_length_mm"
        label={t('catalog.profile.stockLength')}
        unit={t('common.mm')}
        isMeasurement
        returnKeyType="done"
      />
      <SegmentedControl
        label={t('catalog.profile.side')}
        options={ASSEMBLY_SIDES.map((value) => ({ value, label: t(`common.side.${value}`) }))}
        value={side.value}
        onChange={side.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  angle: { flex: 1 },
  endAngle: { flex: 2 },
});
