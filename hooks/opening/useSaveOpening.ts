import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import { hasCalculationError } from '@/domain/material-lists/hasCalculationError';
import type { OpeningInput } from '@/domain/opening-form/formSchema';
import { useShowSaveError } from '@/hooks/useShowSaveError';
import {
  type CheckReset,
  getCheckReset,
  saveOpening,
} from '@/services/database/repositories/openings';
import type { Opening } from '@/types/records';

import type { OpeningEditor } from './useOpeningEditor';

type Callbacks = {
  confirmCheckReset: (checkReset: CheckReset) => Promise<boolean>;
  onClose: () => void;
};

type Result = {
  saveAndClose: () => void;
  saveAndStartNext: () => void;
  /** True from the write until the editor has closed or moved on. */
  isWriting: boolean;
};

export function useSaveOpening(editor: OpeningEditor, callbacks: Callbacks): Result {
  const { t } = useTranslation();
  const { store } = useSession();
  const { createId, haptics } = useDeviceServices();
  const showToast = useShowToast();
  const showSaveError = useShowSaveError();
  const [writtenOpeningId, setWrittenOpeningId] = useState<string | null>(null);
  const { form, media, draft } = editor;

  /** Returns null if the user cancels, or has to choose a series first. */
  async function saveInput(input: OpeningInput): Promise<Opening | null> {
    const edit = { id: draft.openingId, project_id: draft.projectId, input, series: form.series };
    const mediaChanges = await media.finishCapture();
    const checkReset = await getCheckReset(store, edit, createId);
    if (checkReset && !(await callbacks.confirmCheckReset(checkReset))) return null;

    setWrittenOpeningId(edit.id);
    const opening = await saveOpening(store, edit, mediaChanges, createId);
    if (!opening) showToast({ message: t('opening.product.seriesRequired'), isError: true });
    return opening;
  }

  function announceSave(opening: Opening): void {
    const isError = hasCalculationError(opening);
    const message = t(isError ? 'opening.editor.savedWithError' : 'opening.editor.saved', {
      reference: opening.ref,
    });
    haptics.trigger(isError ? 'warning' : 'success');
    showToast({ message, isError });
  }

  function submitForm(onSaved: (opening: Opening) => void): void {
    async function handleValidInput(input: OpeningInput): Promise<void> {
      const opening = await saveInput(input).catch(showSaveError);
      if (!opening) return setWrittenOpeningId(null);
      announceSave(opening);
      onSaved(opening);
    }
    void form.handleSubmit(handleValidInput, () => haptics.trigger('error'))();
  }

  return {
    isWriting: writtenOpeningId === draft.openingId,
    saveAndClose: () => submitForm(callbacks.onClose),
    saveAndStartNext: () => submitForm(editor.startNextOpening),
  };
}
