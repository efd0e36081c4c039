import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Footer } from '@/components/ui/Footer';
import { FormTextField } from '@/components/ui/FormTextField';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { useShowToast } from '@/contexts/ToastContext';
import { buildSignatureSchema } from '@/domain/survey/signatureForm';
import type { Point } from '@/domain/survey/signaturePath';
import type { Survey } from '@/domain/survey/survey';
import { useSignSurvey } from '@/hooks/survey/useSignSurvey';

import { SignaturePad } from './SignaturePad';
import { SignedOpeningList } from './SignedOpeningList';

type Props = { survey: Survey; onSigned: () => void };

export function SignatureForm({ survey: latestSurvey, onSigned }: Props) {
  // The client signs what is on screen, so a change that arrives by sync is not taken in.
  const [survey] = useState(latestSurvey);
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(buildSignatureSchema(t)),
    defaultValues: { signer_name: survey.signature?.signer_name ?? '', strokes: [] },
  });
  const { field: strokes, fieldState } = useController({ control, name: 'strokes' });
  const { allowLeaving, discardDialog } = useUnsavedChangesGuard(formState.isDirty);
  const signSurvey = useSignSurvey(survey, () => {
    showToast({ message: t('survey.signature.saved') });
    allowLeaving();
    onSigned();
  });

  // Several touch events can arrive between two renders, so these read the form's own value.
  function startStroke(point: Point): void {
    strokes.onChange([...getValues('strokes'), [point]]);
  }

  function extendStroke(point: Point): void {
    const current = getValues('strokes');
    strokes.onChange([...current.slice(0, -1), [...(current.at(-1) ?? []), point]]);
  }

  return (
    <>
      <SignedOpeningList openings={survey.openings}>
        <Card>
          <AppText variant="bodyStrong">
            {t('survey.signature.statement', { count: survey.openings.length })}
          </AppText>
          <FormTextField
            control={control}
            name="signer_name"
            label={t('survey.signature.signerName')}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
          <Field label={t('survey.signature.pad')} error={fieldState.error?.message}>
            <SignaturePad
              strokes={strokes.value}
              hasError={fieldState.invalid}
              onStrokeStart={startStroke}
              onStrokeMove={extendStroke}
            />
          </Field>
        </Card>
      </SignedOpeningList>
      <Footer>
        <ButtonRow>
          <Button
            variant="outline"
            label={t('survey.signature.clear')}
            disabled={strokes.value.length === 0}
            onPress={() => strokes.onChange([])}
          />
          <Button
            label={t('survey.signature.save')}
            isLoading={signSurvey.isPending}
            onPress={handleSubmit((values) => signSurvey.mutate(values))}
          />
        </ButtonRow>
      </Footer>
      {discardDialog}
    </>
  );
}
