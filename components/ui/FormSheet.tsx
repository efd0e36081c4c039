import type { ReactNode } from 'react';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { useDiscardConfirmation } from './useDiscardConfirmation';

type Props = {
  title: string;
  submitLabel: string;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Why the last submission failed. */
  error?: string;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet with a pinned submit button, which asks before it discards input. Mount it to open it. */
export function FormSheet({
  title,
  submitLabel,
  isDirty,
  isSubmitting,
  error,
  onSubmit,
  onClose,
  children,
}: Props) {
  const { confirmDiscard, discardDialog } = useDiscardConfirmation();

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={requestClose}
      footer={
        <>
          {!!error && <Banner tone="error" message={error} />}
          <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
          {discardDialog}
        </>
      }
    >
      {children}
    </Sheet>
  );
}
