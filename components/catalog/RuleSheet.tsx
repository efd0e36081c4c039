import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { useDiscardConfirmation } from '@/components/ui/useDiscardConfirmation';

type Props = {
  title: string;
  /** Pinned above the buttons. */
  summary?: ReactNode;
  hasUnsavedChanges: boolean;
  onSubmit: () => void;
  onSubmitAndNext?: () => void;
  /** Absent for a rule that is not in the series yet. */
  onRemove?: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** The sheet around the form of a profile or a pane rule. */
export function RuleSheet({
  title,
  summary,
  hasUnsavedChanges,
  onSubmit,
  onSubmitAndNext,
  onRemove,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const { confirmDiscard, discardDialog } = useDiscardConfirmation();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      {summary}
      <ButtonRow>
        {onRemove && (
          <Button
            variant="dangerText"
            icon="trash-outline"
            label={t('common.actions.remove')}
            onPress={onRemove}
          />
        )}
        {onSubmitAndNext && (
          <Button
            variant="outline"
            label={t('catalog.rule.addAndNext')}
            onPress={onSubmitAndNext}
          />
        )}
        <Button
          label={t(onRemove ? 'common.actions.done' : 'common.actions.add')}
          onPress={onSubmit}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet visible title={title} onClose={requestClose} footer={footer}>
      {children}
      {discardDialog}
    </Sheet>
  );
}
