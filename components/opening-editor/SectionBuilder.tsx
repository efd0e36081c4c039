import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { NestedReorderableList, reorderItems } from 'react-native-reorderable-list';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { spacing } from '@/constants/theme';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { formatSumError } from '@/domain/opening-form/formSchema';
import type { SectionValues } from '@/domain/opening-form/formValues';
import {
  addSection,
  createSection,
  getSectionSum,
  type SectionSum,
  splitEqually,
} from '@/domain/opening-form/sectionList';
import { getDefaultStyle } from '@/domain/opening-form/sectionStyle';
import type { OpeningForm } from '@/hooks/opening/useOpeningForm';

import { SectionRow } from './SectionRow';
import { SectionSheet } from './SectionSheet';

type Props = { form: OpeningForm; onChange: (sections: SectionValues[]) => void };

const MAX_SECTION_COUNT = FIELD_LIMITS.OpeningData.sections.maxItems;

export function SectionBuilder({ form, onChange }: Props) {
  const { t } = useTranslation();
  const { createId } = useDeviceServices();
  const { values, series, isReadOnly } = form;
  const { sections } = values;
  const [openSectionId, setOpenSectionId] = useState<string | null>(null);
  const widthInputs = useRef(new Map<string, TextInput | null>());
  const sum = getSectionSum(values);

  function updateSection(section: SectionValues): void {
    onChange(sections.map((other) => (other.id === section.id ? section : other)));
  }

  function appendSection(): void {
    if (!series) return;
    onChange(addSection(values, createSection(createId(), getDefaultStyle(series, values.type))));
  }

  function renderSection({ item, index }: { item: SectionValues; index: number }) {
    const nextId = sections[index + 1]?.id;
    return (
      <SectionRow
        form={form}
        section={item}
        index={index}
        inputRef={(input) => void widthInputs.current.set(item.id, input)}
        onChange={updateSection}
        onOpen={() => setOpenSectionId(item.id)}
        onNext={nextId ? () => widthInputs.current.get(nextId)?.focus() : undefined}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <SectionHeading
        title={t('opening.sections.title')}
        trailing={sum && <SumBadge sum={sum} />}
      />
      <NestedReorderableList
        data={sections}
        keyExtractor={(section) => section.id}
        renderItem={renderSection}
        onReorder={({ from, to }) => onChange(reorderItems(sections, from, to))}
        dragEnabled={!isReadOnly}
        scrollEnabled={false}
        initialNumToRender={MAX_SECTION_COUNT}
        keyboardShouldPersistTaps="handled"
      />
      {sum && !sum.isValid && (
        <Banner tone="error" message={formatSumError(t, sum.sum_mm, sum.width_mm)} />
      )}
      {!isReadOnly && (
        <ChipRow>
          <Chip
            icon="add"
            label={t('opening.sections.add')}
            disabled={!series || sections.length >= MAX_SECTION_COUNT}
            onPress={appendSection}
          />
          <Chip
            label={t('opening.sections.splitEqually')}
            disabled={!sum}
            onPress={() => onChange(splitEqually(values))}
          />
        </ChipRow>
      )}
      {openSectionId && (
        <SectionSheet
          form={form}
          sectionId={openSectionId}
          onSectionChange={updateSection}
          onSectionsChange={onChange}
          onClose={() => setOpenSectionId(null)}
        />
      )}
    </Card>
  );
}

function SumBadge({ sum: { sum_mm, width_mm, isValid } }: { sum: SectionSum }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={isValid ? 'success' : 'error'}
      icon={isValid ? 'checkmark' : 'alert-circle-outline'}
      label={t('opening.sections.sum', { sum: sum_mm, width: width_mm })}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
