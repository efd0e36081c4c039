import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { useDiscardConfirmation } from './useDiscardConfirmation';

type Props = {
  title: string;
  isDirty: boolean;
  /** The state of the mutation that `onSubmit` starts. */
  save: { isPending: boolean; isError: boolean };
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** A sheet with a pinned Save button, which asks before it discards input. Mount it to open it. */
export function FormSheet({ title, isDirty, save, onSubmit, onClose, children }: Props) {
  const { t } = useTranslation();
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
          {save.isError && <Banner tone="error" message={t('common.states.saveFailed')} />}
          <Button label={t('common.actions.save')} isLoading={save.isPending} onPress={onSubmit} />
          {discardDialog}
        </>
      }
    >
      {children}
    </Sheet>
  );
}
