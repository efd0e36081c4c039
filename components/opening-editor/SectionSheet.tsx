import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import type { SectionValues } from '@/domain/opening-form/formValues';
import { removeSection } from '@/domain/opening-form/sectionList';
import { formatStyle } from '@/domain/opening-form/sectionStyle';
import type { OpeningForm } from '@/hooks/opening/useOpeningForm';

import { StyleFields } from './StyleFields';

type Props = {
  form: OpeningForm;
  sectionId: string;
  onSectionChange: (section: SectionValues) => void;
  onSectionsChange: (sections: SectionValues[]) => void;
  onClose: () => void;
};

/** One section's style and position. Changes apply to the form at once. */
export function SectionSheet({
  form,
  sectionId,
  onSectionChange,
  onSectionsChange,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { sections } = form.values;
  const index = sections.findIndex(({ id }) => id === sectionId);
  const section = sections[index];
  if (!section) return null;

  function removeAndClose(): void {
    onClose();
    onSectionsChange(removeSection(form.values, sectionId));
  }

  return (
    <Sheet
      visible
      title={t('opening.sections.sheetTitle', { number: index + 1, total: sections.length })}
      onClose={onClose}
      footer={<Button label={t('common.actions.done')} onPress={onClose} />}
    >
      {form.isReadOnly ? (
        <AppText variant="bodyStrong">{formatStyle(t, section)}</AppText>
      ) : (
        <Row>
          <View style={layoutStyles.fill}>
            <ChipRow>
              <Chip
                icon="arrow-back"
                label={t('opening.sections.moveLeft')}
                disabled={index === 0}
                onPress={() => onSectionsChange(reorderItems(sections, index, index - 1))}
              />
              <Chip
                icon="arrow-forward"
                label={t('opening.sections.moveRight')}
                disabled={index === sections.length - 1}
                onPress={() => onSectionsChange(reorderItems(sections, index, index + 1))}
              />
            </ChipRow>
          </View>
          <IconButton
            icon="trash-outline"
            tone="error"
            label={t('common.actions.remove')}
            disabled={sections.length === 1}
            onPress={removeAndClose}
          />
        </Row>
      )}
      <StyleFields form={form} section={section} onChange={onSectionChange} />
    </Sheet>
  );
}
