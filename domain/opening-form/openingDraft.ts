import { type MediaChanges, NO_MEDIA_CHANGES } from '@/domain/media/mediaChanges';

import type { FormDependencies } from './changeProduct';
import { type OpeningFormValues, toFormValues } from './formValues';
import { createCopyValues, createNewValues } from './initialValues';

/** The editor's content. `openingId` may name an opening that has never been saved. */
export type OpeningDraft = {
  openingId: string;
  projectId: string;
  /** The values that editing started from. */
  initialValues: OpeningFormValues;
  values: OpeningFormValues;
  mediaChanges: MediaChanges;
};

export type EditorTarget = { projectId: string; openingId?: string; sourceOpeningId?: string };

/** Returns null if `openingId` names no opening, or if a new opening has no series to start from. */
export function createDraft(
  target: EditorTarget,
  dependencies: FormDependencies,
): OpeningDraft | null {
  const values = getInitialValues(target, dependencies);
  if (!values) return null;
  return {
    openingId: target.openingId ?? dependencies.createId(),
    projectId: target.projectId,
    initialValues: values,
    values,
    mediaChanges: NO_MEDIA_CHANGES,
  };
}

function getInitialValues(
  { openingId, sourceOpeningId }: EditorTarget,
  dependencies: FormDependencies,
): OpeningFormValues | null {
  const opening = dependencies.context.openings.find(
    ({ id }) => id === (openingId ?? sourceOpeningId),
  );
  if (openingId) return opening ? toFormValues(opening) : null;
  return opening ? createCopyValues(opening, dependencies) : createNewValues(dependencies);
}
