import { Fragment, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { MediaCapture } from '@/components/media/MediaCapture';
import { MediaCard } from '@/components/media/MediaCard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';
import { Screen } from '@/components/ui/Screen';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { spacing } from '@/constants/theme';
import { useDraftStorage } from '@/hooks/opening/useDraftStorage';
import type { EditorStart } from '@/hooks/opening/useEditorStart';
import { useOpeningEditor } from '@/hooks/opening/useOpeningEditor';
import { useSaveOpening } from '@/hooks/opening/useSaveOpening';

import { CalculationErrors } from './CalculationErrors';
import { DetailsCard } from './DetailsCard';
import { EditorHeader } from './EditorHeader';
import { EditorNotices } from './EditorNotices';
import { EditorPanes } from './EditorPanes';
import { LayoutCard } from './LayoutCard';
import { LiveDrawing } from './LiveDrawing';
import { MeasurementsCard } from './MeasurementsCard';
import { ProductCard } from './ProductCard';
import { ReferenceCard } from './ReferenceCard';
import { useCheckResetConfirmation } from './useCheckResetConfirmation';
import { useEnlargedDrawing } from './useEnlargedDrawing';

type Props = {
  start: EditorStart;
  onClose: () => void;
  onOpenDrawing: (openingId: string) => void;
  onRecalculate: (openingId: string) => void;
};

export function OpeningEditorView({ start, onClose, onOpenDrawing, onRecalculate }: Props) {
  const { t } = useTranslation();
  const editor = useOpeningEditor(start);
  const { form, media } = editor;
  const { openingId } = editor.draft;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { enlargeDrawing, drawingModal } = useEnlargedDrawing(editor, onOpenDrawing);
  const { confirmCheckReset, checkResetDialog } = useCheckResetConfirmation();
  const { saveAndClose, saveAndStartNext, isWriting } = useSaveOpening(editor, {
    confirmCheckReset,
    onClose: closeAfterSave,
  });
  const discardDraft = useDraftStorage(editor, isWriting);
  const guard = useUnsavedChangesGuard(editor.hasChanges || media.isCapturing, discardDraft);
  const { isSubmitting } = form.formState;

  // Width takes the focus once the next opening has rendered. Until then it holds the saved value.
  const nextOpeningId = openingId === start.draft.openingId ? null : openingId;
  const focusWidth = useEffectEvent(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    form.setFocus('width_mm');
  });
  useEffect(() => {
    if (nextOpeningId) focusWidth();
  }, [nextOpeningId]);

  function closeAfterSave(): void {
    guard.allowLeaving();
    onClose();
  }

  function scrollToCard(y: number): void {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: y - spacing.lg });
  }

  return (
    <Screen
      hasFooter={!form.isReadOnly}
      header={<EditorHeader editor={editor} onClose={onClose} />}
    >
      <MediaCapture media={media} />
      <EditorPanes
        scrollRef={scrollRef}
        renderDrawing={(height) => (
          <LiveDrawing preview={form.preview} height={height} onPress={enlargeDrawing} />
        )}
      >
        <EditorNotices
          key={openingId}
          editor={editor}
          onRecalculate={() => onRecalculate(openingId)}
        />
        {/* Not keyed: the keyboard and the expanded fields stay for the next opening. */}
        <MeasurementsCard form={form} />
        <CalculationErrors errors={form.calculationErrors} />
        <Fragment key={`cards-${openingId}`}>
          <ReferenceCard form={form} />
          <ProductCard form={form} />
          <LayoutCard form={form} onScrollRequest={scrollToCard} />
          <MediaCard media={media} isReadOnly={form.isReadOnly} />
          <DetailsCard form={form} />
        </Fragment>
      </EditorPanes>
      {!form.isReadOnly && (
        <Footer>
          <ButtonRow>
            <Button
              variant="outline"
              label={t('opening.editor.saveAndNext')}
              onPress={() => !isSubmitting && saveAndStartNext()}
            />
            <Button
              label={t('common.actions.save')}
              isLoading={isSubmitting}
              onPress={saveAndClose}
            />
          </ButtonRow>
        </Footer>
      )}
      {drawingModal}
      {checkResetDialog}
      {guard.discardDialog}
    </Screen>
  );
}
