import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { spacing } from '@/constants/theme';
import { hasMullionProfile } from '@/domain/opening/seriesCapabilities';
import type { SampleSeries } from '@/domain/series/sampleOpening';
import { BLANK_TEST_SECTION } from '@/domain/series/testInput';
import type { TestForm } from '@/hooks/catalog/useTestForm';

import { TestSectionRow } from './TestSectionRow';

type Props = { form: TestForm; series: SampleSeries };

export function TestInputCard({ form: { control, setFocus }, series }: Props) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'sections' });
  const sizeProps = {
    control,
    unit: t('common.mm'),
    isMeasurement: true,
    style: layoutStyles.fill,
  };
  return (
    <Card>
      <Row isTopAligned gap={spacing.md}>
        <FormTextField
          {...sizeProps}
          name="width_mm"
          label={t('catalog.calculator.width')}
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('height_mm')}
        />
        <FormTextField
          {...sizeProps}
          name="height_mm"
          label={t('catalog.calculator.height')}
          returnKeyType="done"
        />
      </Row>
      {fields.map(({ id }, index) => (
        <TestSectionRow
          key={id}
          control={control}
          series={series}
          index={index}
          hasWidth={fields.length > 1}
        />
      ))}
      {(hasMullionProfile(series) || fields.length > 1) && (
        <ChipRow>
          <Chip
            icon="add"
            label={t('catalog.calculator.addSection')}
            disabled={fields.length >= FIELD_LIMITS.OpeningData.sections.maxItems}
            onPress={() => append(BLANK_TEST_SECTION, { shouldFocus: false })}
          />
          {fields.length > 1 && (
            <Chip
              icon="remove"
              label={t('catalog.calculator.removeSection')}
              onPress={() => remove(fields.length - 1)}
            />
          )}
        </ChipRow>
      )}
    </Card>
  );
}
