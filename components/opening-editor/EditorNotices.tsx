import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecalculateBanner } from '@/components/catalog/RecalculateBanner';
import { Banner } from '@/components/ui/Banner';
import type { OpeningEditor } from '@/hooks/opening/useOpeningEditor';

type Props = { editor: OpeningEditor; onRecalculate: () => void };

/** The banners about the opening as a whole. */
export function EditorNotices({ editor, onRecalculate }: Props) {
  const { t } = useTranslation();
  const { stored, isReadOnly } = editor.form;
  const [isDraftRestored] = useState(editor.hasChanges);
  const [wasStored] = useState(stored !== null);
  return (
    <>
      {isReadOnly && (
        <Banner tone="neutral" icon="lock-closed-outline" message={t('opening.editor.readOnly')} />
      )}
      {isDraftRestored && (
        <Banner tone="info" icon="time-outline" message={t('opening.draft.restored')} />
      )}
      {wasStored && !stored && <Banner tone="warning" message={t('opening.editor.deleted')} />}
      {editor.hasNewerVersion && (
        <Banner
          tone="warning"
          message={t('opening.editor.newerVersion')}
          action={{ label: t('opening.editor.loadNewerVersion'), onPress: editor.loadNewerVersion }}
        />
      )}
      {stored && <RecalculateBanner openings={[stored]} onPress={onRecalculate} />}
    </>
  );
}
