import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { Touchable } from '@/components/ui/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';
import type { SectionValues } from '@/domain/opening-form/formValues';
import { formatStyle } from '@/domain/opening-form/sectionStyle';
import type { OpeningForm } from '@/hooks/opening/useOpeningForm';

type Props = {
  form: OpeningForm;
  section: SectionValues;
  index: number;
  inputRef: Ref<TextInput>;
  onChange: (section: SectionValues) => void;
  onOpen: () => void;
  /** Absent on the last section. */
  onNext?: () => void;
};

const DRAG_DELAY_MS = 250;

/** A tap opens the section's sheet, and a long press drags the row. */
export function SectionRow({ form, section, index, inputRef, onChange, onOpen, onNext }: Props) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const number = index + 1;
  const style = formatStyle(t, section);
  const errors = form.formState.errors.sections?.[index];
  const styleError = (errors?.hinge ?? errors?.top_light_height_mm)?.message;

  return (
    <Row isTopAligned style={styles.row}>
      <Touchable
        aria-label={t('opening.sections.edit', { number, style })}
        onPress={onOpen}
        onLongPress={startDrag}
        delayLongPress={DRAG_DELAY_MS}
        style={styles.summary}
      >
        {!form.isReadOnly && <Icon name="reorder-two" size={22} color={colors.secondaryText} />}
        <View style={layoutStyles.shrink}>
          <AppText variant="bodyStrong">{style}</AppText>
          {section.top_light_height_mm !== '' && (
            <AppText variant="caption" color={colors.secondaryText}>
              {t('opening.sections.topLight', { height: section.top_light_height_mm })}
            </AppText>
          )}
          {!!styleError && (
            <AppText variant="caption" color={colors.error} role="alert">
              {styleError}
            </AppText>
          )}
        </View>
        <Icon name="chevron-down" size={16} color={colors.secondaryText} />
      </Touchable>
      <TextField
        ref={inputRef}
        label={t('opening.sections.width', { number })}
        isLabelHidden
        isMeasurement
        unit={t('common.mm')}
        error={errors?.width_mm?.message}
        readOnly={form.isReadOnly}
        value={section.width_mm}
        onChangeText={(width_mm) => onChange({ ...section, width_mm })}
        returnKeyType={onNext ? 'next' : 'done'}
        submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={onNext}
        style={styles.width}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, paddingRight: 1, backgroundColor: colors.card },
  summary: {
    flex: 3,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  width: { flex: 2 },
});
