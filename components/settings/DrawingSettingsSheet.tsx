import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { RadioCard } from '@/components/ui/RadioCard';
import { Row } from '@/components/ui/Row';
import { useCompanyUpdate } from '@/hooks/settings/useCompanyUpdate';
import type { Company } from '@/types/records';

import { ExampleWindow } from './ExampleWindow';

type Props = { company: Company; onClose: () => void };

const TRIANGLE_CONVENTIONS = ['handle', 'hinge'] as const;
const VIEW_SIDES = ['internal', 'external'] as const;

export function DrawingSettingsSheet({ company, onClose }: Props) {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<Partial<Company>>({});
  const { triangle_points_to, default_view_side } = { ...company, ...changes };
  const update = useCompanyUpdate(company, onClose);

  return (
    <FormSheet
      title={t('settings.company.drawings')}
      isDirty={Object.keys(changes).length > 0}
      save={update}
      onSubmit={() => update.mutate(changes)}
      onClose={onClose}
    >
      <Field label={t('settings.company.triangleLabel')} hint={t('settings.company.triangleHint')}>
        <Row role="radiogroup" style={styles.options}>
          {TRIANGLE_CONVENTIONS.map((convention) => (
            <RadioCard
              key={convention}
              label={t(`settings.company.triangle.${convention}`)}
              detail={t(`settings.company.triangleRegion.${convention}`)}
              picture={<ExampleWindow trianglePointsTo={convention} viewSide="internal" />}
              isSelected={convention === triangle_points_to}
              onPress={() => setChanges({ ...changes, triangle_points_to: convention })}
              style={layoutStyles.fill}
            />
          ))}
        </Row>
      </Field>
      <Field label={t('settings.company.viewSideLabel')} hint={t('settings.company.viewSideHint')}>
        <Row role="radiogroup" style={styles.options}>
          {VIEW_SIDES.map((side) => (
            <RadioCard
              key={side}
              label={t(`settings.company.viewSide.${side}`)}
              picture={<ExampleWindow trianglePointsTo={triangle_points_to} viewSide={side} />}
              isSelected={side === default_view_side}
              onPress={() => setChanges({ ...changes, default_view_side: side })}
              style={layoutStyles.fill}
            />
          ))}
        </Row>
      </Field>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'stretch' },
});
