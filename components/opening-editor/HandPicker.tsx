import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OpeningThumbnail } from '@/components/drawing/OpeningThumbnail';
import { Field } from '@/components/ui/Field';
import { RadioCard } from '@/components/ui/RadioCard';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/constants/theme';
import type { Hand } from '@/domain/drawing/drawableOpening';
import { buildSketch } from '@/domain/opening-form/previewOpening';
import type { SectionStyle } from '@/domain/opening-form/sectionStyle';
import type { OpeningForm } from '@/hooks/opening/useOpeningForm';

type Props = {
  form: OpeningForm;
  section: SectionStyle;
  error?: string;
  onChange: (hand: Hand) => void;
};

const HANDS: readonly Hand[] = ['left', 'right'];

/** Shows the section with each hand, since "left-hand" means different things to different firms. */
export function HandPicker({ form, section, error, onChange }: Props) {
  const { t } = useTranslation();
  const view = t(`drawing.view.${form.values.view_side}`);
  const label = t(section.leaf_count > 1 ? 'opening.style.activeLeaf' : 'opening.style.hand', {
    view,
  });
  return (
    <Field label={label} error={error}>
      <Row role="radiogroup" aria-label={label} gap={spacing.md}>
        {HANDS.map((hinge) => (
          <RadioCard
            key={hinge}
            label={t(`opening.style.hinges.${hinge}`)}
            picture={
              <View style={styles.picture}>
                <OpeningThumbnail
                  opening={buildSketch(form.values, [{ ...section, hinge }])}
                  width={104}
                  height={96}
                />
              </View>
            }
            isSelected={section.hinge === hinge}
            disabled={form.isReadOnly}
            onPress={() => onChange(hinge)}
            style={[styles.option, !!error && styles.invalid]}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignSelf: 'stretch' },
  picture: { alignItems: 'center' },
  invalid: { borderColor: colors.error },
});
