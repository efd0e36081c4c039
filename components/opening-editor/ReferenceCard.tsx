import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/theme';
import { isSameReference, listRoomSuggestions } from '@/domain/opening-form/references';
import type { OpeningForm } from '@/hooks/opening/useOpeningForm';

/** Reference, room and quantity. */
export function ReferenceCard({ form }: { form: OpeningForm }) {
  const { t } = useTranslation();
  const { control, values, context, stored, isReadOnly } = form;
  const rooms = isReadOnly ? [] : listRoomSuggestions(t, context.openings, values.room);
  const isReferenceRepeated = context.openings.some(
    (opening) => opening.id !== stored?.id && isSameReference(opening.ref, values.ref),
  );

  return (
    <Card style={styles.card}>
      <Row isTopAligned>
        <FormTextField
          control={control}
          name="ref"
          label={t('opening.fields.ref')}
          hint={isReferenceRepeated ? t('opening.editor.referenceRepeated') : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
          readOnly={isReadOnly}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('room')}
          style={styles.reference}
        />
        <FormTextField
          control={control}
          name="room"
          label={t('opening.fields.room')}
          readOnly={isReadOnly}
          returnKeyType="done"
          style={styles.room}
        />
        <FormTextField
          control={control}
          name="qty"
          label={t('opening.fields.qty')}
          keyboardType="number-pad"
          selectTextOnFocus
          readOnly={isReadOnly}
          returnKeyType="done"
          style={styles.quantity}
        />
      </Row>
      {rooms.length > 0 && (
        <ChipRow isScrollable>
          {rooms.map((room) => (
            <View key={room} style={styles.suggestion}>
              <Chip
                role="radio"
                label={room}
                isSelected={room === values.room}
                onPress={() => form.setValue('room', room)}
              />
            </View>
          ))}
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  reference: { flex: 3 },
  room: { flex: 5 },
  quantity: { flex: 2 },
  suggestion: { maxWidth: 180 },
});
