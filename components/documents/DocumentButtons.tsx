import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import {
  type BuildCsv,
  type BuildPdf,
  useDocumentActions,
} from '@/hooks/documents/useDocumentActions';

type Props = {
  projectId: string;
  buildPdf: BuildPdf;
  /** Adds the CSV button. */
  buildCsv?: BuildCsv;
  /** Names the document for screen readers, on a screen that offers several. */
  documentName?: string;
  disabled?: boolean;
};

export function DocumentButtons({ projectId, buildPdf, buildCsv, documentName, disabled }: Props) {
  const { t } = useTranslation();
  const { outputDocument, pendingAction } = useDocumentActions(projectId);

  function getButtonProps(action: NonNullable<typeof pendingAction>, label: string) {
    const isLoading = pendingAction === action;
    return {
      label,
      accessibilityLabel: documentName && `${label}: ${documentName}`,
      variant: 'pill',
      isLoading,
      // The system shows one print dialog or share sheet at a time.
      disabled: disabled || (pendingAction !== null && !isLoading),
    } as const;
  }

  return (
    <Row isWrapping style={styles.row}>
      {buildCsv && (
        <Button
          {...getButtonProps('shareCsv', t('documents.actions.csv'))}
          onPress={() => outputDocument({ action: 'shareCsv', build: buildCsv })}
        />
      )}
      <Button
        {...getButtonProps('print', t('common.actions.print'))}
        icon="print-outline"
        onPress={() => outputDocument({ action: 'print', build: buildPdf })}
      />
      <Button
        {...getButtonProps('sharePdf', t('common.actions.share'))}
        icon="share-outline"
        onPress={() => outputDocument({ action: 'sharePdf', build: buildPdf })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, justifyContent: 'flex-end' },
});
