import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/constants/theme';
import { GAP_FIELDS } from '@/domain/opening-form/formValues';

import { MeasurementInput, type MeasurementProps } from './MeasurementInput';

/** No iOS number pad has a minus key. Android's "numeric" keypad is signed. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function GapFields(props: MeasurementProps) {
  const { t } = useTranslation();
  const { form } = props;
  const inputProps = {
    ...props,
    keyboardType: SIGNED_KEYBOARD,
    autoCorrect: false,
    placeholder: '0',
  } as const;

  function copyLeftGap(): void {
    for (const field of GAP_FIELDS) form.setValue(field, form.values.gap_left_mm);
  }

  return (
    <>
      <Divider />
      <Row isTopAligned gap={spacing.md}>
        <MeasurementInput {...inputProps} name="gap_left_mm" />
        <MeasurementInput {...inputProps} name="gap_right_mm" />
      </Row>
      <Row isTopAligned gap={spacing.md}>
        <MeasurementInput {...inputProps} name="gap_top_mm" />
        <MeasurementInput {...inputProps} name="gap_bottom_mm" />
      </Row>
      <Row gap={spacing.md}>
        <AppText variant="caption" color={colors.secondaryText} style={layoutStyles.fill}>
          {t('opening.gaps.hint')}
        </AppText>
        {!form.isReadOnly && (
          <Button
            variant="text"
            icon="copy-outline"
            label={t('opening.gaps.copyLeft')}
            disabled={form.values.gap_left_mm === ''}
            onPress={copyLeftGap}
            style={layoutStyles.fill}
          />
        )}
      </Row>
    </>
  );
}
