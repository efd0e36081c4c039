import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { FormTextField } from '@/components/ui/FormTextField';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { SelectField } from '@/components/ui/SelectField';
import { hasTransomProfile, listCellTypes } from '@/domain/opening/seriesCapabilities';
import { formatCellType } from '@/domain/series/describeSeries';
import type { SampleSeries } from '@/domain/series/sampleOpening';
import { resolveTestCell, type TestInput, type TestOutput } from '@/domain/series/testInput';

type Props = {
  control: Control<TestInput, unknown, TestOutput>;
  series: SampleSeries;
  index: number;
  /** False for the only section, which is as wide as the frame. */
  hasWidth: boolean;
};

export function TestSectionRow({ control, series, index, hasWidth }: Props) {
  const { t } = useTranslation();
  const number = index + 1;
  const { field } = useController({ control, name: `sections.${index}.cell` });
  const cellsByLabel = new Map(
    listCellTypes(series).map((cell) => [formatCellType(t, cell), cell]),
  );
  return (
    <>
      <Divider />
      <Row isTopAligned>
        <SelectField
          label={t('catalog.calculator.section', { number })}
          options={[...cellsByLabel.keys()].map((label) => ({ value: label, label }))}
          value={formatCellType(t, resolveTestCell(series, field.value))}
          onChange={(label) => field.onChange(cellsByLabel.get(label))}
          style={layoutStyles.fill}
        />
        {hasWidth && (
          <FormTextField
            control={control}
            name={`sections.${index}.width_mm`}
            label={t('catalog.calculator.sectionWidth', { number })}
            placeholder={t('catalog.calculator.equalWidth')}
            keyboardType="number-pad"
            style={styles.width}
          />
        )}
      </Row>
      {hasTransomProfile(series) && (
        <FormTextField
          control={control}
          name={`sections.${index}.top_light_height_mm`}
          label={t('catalog.calculator.topLight', { number })}
          placeholder={t('catalog.calculator.noTopLight')}
          unit={t('common.mm')}
          keyboardType="number-pad"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  width: { width: 100 },
});
