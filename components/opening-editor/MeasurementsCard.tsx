import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/theme';
import {
  FIELD_GROUP_NAMES,
  type FieldGroup,
  filterFieldGroups,
} from '@/domain/opening-form/fieldGroups';
import { keepEqualSplit } from '@/domain/opening-form/sectionList';
import type { OpeningForm } from '@/hooks/opening/useOpeningForm';

import { DiagonalFields } from './DiagonalFields';
import { FrameSummary } from './FrameSummary';
import { GapFields } from './GapFields';
import { MeasurementInput } from './MeasurementInput';
import { OutOfSquareWarning } from './OutOfSquareWarning';

type Props = { form: OpeningForm };

export function MeasurementsCard({ form }: Props) {
  const { t } = useTranslation();
  const { values, preview } = form;
  const { expandedGroups, toggleGroup } = useExpandedGroups(form);
  const inputProps = { form, expandedGroups };
  const isWidthFocused = values.width_mm === '' && form.context.openings.length > 0;

  function updateSections(width_mm: string): void {
    form.setValue('sections', keepEqualSplit(values, { ...values, width_mm }));
  }

  return (
    <Card>
      <Row isTopAligned gap={spacing.md}>
        <MeasurementInput
          {...inputProps}
          name="width_mm"
          autoFocus={isWidthFocused}
          onChangeText={updateSections}
        />
        <MeasurementInput {...inputProps} name="height_mm" />
      </Row>
      {expandedGroups.includes('readings') && (
        <>
          <Row isTopAligned gap={spacing.md}>
            <MeasurementInput {...inputProps} name="width2_mm" />
            <MeasurementInput {...inputProps} name="height2_mm" />
          </Row>
          <Row isTopAligned gap={spacing.md}>
            <MeasurementInput {...inputProps} name="width3_mm" />
            <MeasurementInput {...inputProps} name="height3_mm" />
          </Row>
        </>
      )}
      {expandedGroups.includes('diagonals') && <DiagonalFields {...inputProps} />}
      <OutOfSquareWarning values={values} />
      {expandedGroups.includes('gaps') && <GapFields {...inputProps} />}
      {preview.measurements && <FrameSummary measurements={preview.measurements} />}
      <ChipRow>
        {FIELD_GROUP_NAMES.map((group) => (
          <Chip
            key={group}
            role="checkbox"
            label={t(`opening.groups.${group}`)}
            isSelected={expandedGroups.includes(group)}
            onPress={() => toggleGroup(group)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

/** Readings and diagonals start expanded if they hold values, and any group expands on an error. */
function useExpandedGroups({ values, formState }: OpeningForm) {
  const [expandedGroups, setExpandedGroups] = useState<FieldGroup[]>(() =>
    filterFieldGroups((field) => values[field] !== '').filter((group) => group !== 'gaps'),
  );
  const hiddenInvalidGroups = filterFieldGroups((field) => field in formState.errors).filter(
    (group) => !expandedGroups.includes(group),
  );
  if (hiddenInvalidGroups.length > 0)
    setExpandedGroups([...expandedGroups, ...hiddenInvalidGroups]);

  function toggleGroup(group: FieldGroup): void {
    const otherGroups = expandedGroups.filter((other) => other !== group);
    setExpandedGroups(expandedGroups.includes(group) ? otherGroups : [...otherGroups, group]);
  }

  return { expandedGroups, toggleGroup };
}
