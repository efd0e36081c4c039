import { dequal } from 'dequal';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { hasMediaChanges } from '@/domain/media/mediaChanges';
import { type OpeningFormContext, toFormValues } from '@/domain/opening-form/formValues';
import { createDraft, type OpeningDraft } from '@/domain/opening-form/openingDraft';
import { type OpeningMedia, useOpeningMedia } from '@/hooks/media/useOpeningMedia';
import { saveOpeningDraft } from '@/services/database/repositories/openingDrafts';
import type { Opening } from '@/types/records';

import type { EditorStart } from './useEditorStart';
import { type OpeningForm, useOpeningForm } from './useOpeningForm';

export type OpeningEditor = {
  form: OpeningForm;
  media: OpeningMedia;
  draft: OpeningDraft;
  hasChanges: boolean;
  /** True if the saved version has changed since editing started. */
  hasNewerVersion: boolean;
  /** Replaces the form's values with the saved version's, and keeps unsaved media. */
  loadNewerVersion: () => void;
  /** Starts the opening that follows `saved`. */
  startNextOpening: (saved: Opening) => void;
};

/** Joins the form and the media of the opening being edited, and moves on to the next opening. */
export function useOpeningEditor({ context, draft: firstDraft }: EditorStart): OpeningEditor {
  const { t } = useTranslation();
  const { createId } = useDeviceServices();
  const { store } = useSession();
  const [{ openingId, projectId, initialValues }, setStartDraft] = useState(firstDraft);
  const [mediaChanges, setMediaChanges] = useState(firstDraft.mediaChanges);
  const stored = context.openings.find(({ id }) => id === openingId) ?? null;
  const form = useOpeningForm(firstDraft.values, context, stored);

  const { values } = form;
  const draft = useMemo(
    () => ({ openingId, projectId, initialValues, values, mediaChanges }),
    [openingId, projectId, initialValues, values, mediaChanges],
  );
  const media = useOpeningMedia({
    openingId,
    changes: mediaChanges,
    onChange: setMediaChanges,
    storeChanges: (changes) =>
      store.transaction((tx) => saveOpeningDraft(tx, { ...draft, mediaChanges: changes })),
  });
  const hasChangedValues = !dequal(values, initialValues);
  const storedValues = stored && toFormValues(stored);
  const hasNewerVersion =
    storedValues !== null && !dequal(storedValues, initialValues) && !dequal(storedValues, values);

  function startDraft(nextDraft: OpeningDraft | null): void {
    if (!nextDraft) return;
    setStartDraft(nextDraft);
    form.reset(nextDraft.values, { keepFieldsRef: true });
  }

  function loadNewerVersion(): void {
    startDraft(createDraft({ projectId, openingId }, { t, context, createId }));
  }

  function startNextOpening(saved: Opening): void {
    const nextDraft = createDraft(
      { projectId },
      { t, context: appendOpening(context, saved), createId },
    );
    startDraft(nextDraft);
    if (nextDraft) setMediaChanges(nextDraft.mediaChanges);
  }

  // With nothing typed there is nothing to lose, and outdated sizes must not stay on screen.
  const isOutdated = hasNewerVersion && !hasChangedValues;
  const onOutdated = useEffectEvent(loadNewerVersion);
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- form.reset cannot run in render.
    if (isOutdated) onOutdated();
  }, [isOutdated]);

  return {
    form,
    media,
    draft,
    hasChanges: hasChangedValues || hasMediaChanges(mediaChanges),
    hasNewerVersion: hasNewerVersion && hasChangedValues,
    loadNewerVersion,
    startNextOpening,
  };
}

/** The context query has not refetched yet when a save returns. */
function appendOpening(context: OpeningFormContext, opening: Opening): OpeningFormContext {
  const otherOpenings = context.openings.filter(({ id }) => id !== opening.id);
  return { ...context, openings: [...otherOpenings, opening] };
}
