import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { formatOpeningTitle } from '@/domain/opening/formatOpening';
import type { OpeningEditor } from '@/hooks/opening/useOpeningEditor';

type Props = { editor: OpeningEditor; onClose: () => void };

export function EditorHeader({ editor: { form, media }, onClose }: Props) {
  const { t } = useTranslation();
  const { values, series, stored, isReadOnly } = form;
  const subtitle = [t(`common.openingType.${values.type}`), series?.name ?? stored?.series_name];
  return (
    <ScreenHeader
      title={values.ref.trim() ? formatOpeningTitle(values) : t('opening.editor.title')}
      subtitle={subtitle.filter(Boolean).join(' · ')}
      isForm={!isReadOnly}
      onBack={onClose}
      trailing={
        !isReadOnly && (
          <>
            <IconButton
              icon="camera-outline"
              tone="brand"
              label={t('media.takePhoto')}
              onPress={media.openCamera}
            />
            <IconButton
              icon={media.isRecording ? 'mic' : 'mic-outline'}
              tone={media.isRecording ? 'error' : 'brand'}
              label={t('media.recordVoiceNote')}
              disabled={media.isRecording}
              onPress={media.toggleRecording}
            />
          </>
        )
      }
    />
  );
}
