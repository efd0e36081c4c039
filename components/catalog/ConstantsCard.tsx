import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CollapsibleCard } from '@/components/ui/CollapsibleCard';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { colors } from '@/constants/theme';
import { formatConstants, parseConstants } from '@/domain/series/constantRows';
import type { SeriesFormState } from '@/hooks/catalog/useSeriesForm';

// The iOS numeric keypads have no minus sign.
const SIGNED_DECIMAL_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

type Props = { state: SeriesFormState; isInitiallyExpanded: boolean };

export function ConstantsCard({ state, isInitiallyExpanded }: Props) {
  const { t } = useTranslation();
  const { form, values, constantArray } = state;
  const { control } = form;
  const { errors } = useFormState({ control });
  const { fields, append, remove } = constantArray;
  return (
    <CollapsibleCard
      title={t('catalog.constants.title')}
      summary={formatConstants(parseConstants(values.constants)) || t('catalog.constants.summary')}
      hasError={!!errors.constants}
      isInitiallyExpanded={isInitiallyExpanded}
    >
      {/* A template's notes explain its constants. */}
      {fields.length > 0 && values.notes !== '' && (
        <AppText variant="caption" color={colors.secondaryText}>
          {values.notes}
        </AppText>
      )}
      {fields.map(({ id }, index) => (
        <Row key={id} isTopAligned>
          <FormTextField
            control={control}
            name={`constants.${index}.name`}
            label={t('catalog.constants.name', { number: index + 1 })}
            placeholder={t('catalog.constants.namePlaceholder')}
            isLabelHidden
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus(`constants.${index}.value`)}
            style={layoutStyles.fill}
          />
          <FormTextField
            control={control}
            name={`constants.${index}.value`}
            label={t('catalog.constants.value', { number: index + 1 })}
            placeholder={t('catalog.constants.valuePlaceholder')}
            isLabelHidden
            selectTextOnFocus
            keyboardType={SIGNED_DECIMAL_KEYBOARD}
            style={styles.value}
          />
          <IconButton
            icon="trash-outline"
            color={colors.secondaryText}
            label={t('catalog.constants.remove', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      <Button
        variant="text"
        icon="add"
        label={t('catalog.constants.add')}
        disabled={fields.length >= FIELD_LIMITS.SeriesData.constants.maxProperties}
        onPress={() => append({ name: '', value: '' })}
      />
    </CollapsibleCard>
  );
}

const styles = StyleSheet.create({
  value: { width: 76 },
});
