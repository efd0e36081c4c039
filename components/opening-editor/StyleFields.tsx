import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { canBuildTopLight, listLeafCounts } from '@/domain/opening/seriesCapabilities';
import type { SectionValues } from '@/domain/opening-form/formValues';
import {
  changeStyle,
  isHandRequired,
  listHingeTypes,
  listKinds,
  type SectionStyle,
} from '@/domain/opening-form/sectionStyle';
import type { OpeningForm } from '@/hooks/opening/useOpeningForm';

import { HandPicker } from './HandPicker';

type Props = {
  form: OpeningForm;
  section: SectionValues;
  onChange: (section: SectionValues) => void;
};

const SWING_DIRECTIONS = ['inward', 'outward'] as const;

/** How one section opens. It offers only what the series builds, and hides what has no choice. */
export function StyleFields({ form, section, onChange }: Props) {
  const { t } = useTranslation();
  const { series, values, isReadOnly } = form;
  const index = values.sections.findIndex(({ id }) => id === section.id);
  const errors = form.formState.errors.sections?.[index];
  const choices = isReadOnly ? null : series;
  const isHinged = section.kind === 'hinged';
  const hasTopLightField =
    section.top_light_height_mm !== '' || (choices !== null && canBuildTopLight(choices));

  function updateStyle(changes: Partial<SectionStyle>): void {
    const style = series ? changeStyle(section, changes, series, values.type) : changes;
    onChange({ ...section, ...style });
  }

  return (
    <>
      <StyleChoice
        label={t('opening.style.kind')}
        values={choices ? listKinds(choices, values.type) : []}
        value={section.kind}
        formatValue={(kind) => t(`common.sectionKind.${kind}`)}
        onChange={(kind) => updateStyle({ kind })}
      />
      <StyleChoice
        label={t('opening.style.leafCount')}
        values={choices ? listLeafCounts(choices, section.kind) : []}
        value={section.leaf_count}
        formatValue={String}
        onChange={(leaf_count) => updateStyle({ leaf_count })}
      />
      <StyleChoice
        label={t('opening.style.hingeType')}
        values={choices && isHinged ? listHingeTypes(choices) : []}
        value={section.hinge_type}
        formatValue={(hingeType) => t(`common.hingeType.${hingeType}`)}
        onChange={(hinge_type) => updateStyle({ hinge_type })}
      />
      {isHandRequired(section) && (
        <HandPicker
          form={form}
          section={section}
          error={errors?.hinge?.message}
          onChange={(hinge) => onChange({ ...section, hinge })}
        />
      )}
      {isHinged && (
        <SegmentedControl
          label={t('opening.style.swingDirection')}
          options={SWING_DIRECTIONS.map((value) => ({
            value,
            label: t(`opening.style.swing.${value}`),
          }))}
          value={section.swing_direction}
          onChange={(swing_direction) => onChange({ ...section, swing_direction })}
          disabled={isReadOnly}
        />
      )}
      {hasTopLightField && (
        <TextField
          label={t('opening.style.topLight')}
          hint={t('opening.style.topLightHint')}
          error={errors?.top_light_height_mm?.message}
          isMeasurement
          unit={t('common.mm')}
          returnKeyType="done"
          readOnly={isReadOnly}
          value={section.top_light_height_mm}
          onChangeText={(top_light_height_mm) => onChange({ ...section, top_light_height_mm })}
        />
      )}
    </>
  );
}

type ChoiceProps<Value> = {
  label: string;
  values: readonly Value[];
  value: Value | null;
  formatValue: (value: Value) => string;
  onChange: (value: Value) => void;
};

function StyleChoice<Value extends string | number>({
  values,
  formatValue,
  ...controlProps
}: ChoiceProps<Value>) {
  if (values.every((value) => value === controlProps.value)) return null;
  const options = values.map((value) => ({ value, label: formatValue(value) }));
  return <SegmentedControl {...controlProps} options={options} />;
}
