import { type ReactNode, useState } from 'react';

import { type Confirmation, ConfirmDialog } from './ConfirmDialog';

type PendingRequest = { confirmation: Confirmation; resolve: (isConfirmed: boolean) => void };

type Result = {
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** Render this in the screen, or inside the sheet that asks. */
  confirmationDialog: ReactNode;
};

export function useConfirmation(): Result {
  const [request, setRequest] = useState<PendingRequest | null>(null);

  function settleRequest(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return {
    requestConfirmation: (confirmation) =>
      new Promise((resolve) => setRequest({ confirmation, resolve })),
    confirmationDialog: request && (
      <ConfirmDialog
        {...request.confirmation}
        onConfirm={() => settleRequest(true)}
        onCancel={() => settleRequest(false)}
      />
    ),
  };
}
