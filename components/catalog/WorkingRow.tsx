import { StyleSheet, View } from 'react-native';

import { CutShape } from '@/components/drawing/CutShape';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors, spacing } from '@/constants/theme';
import type { WorkingLine } from '@/domain/series/listWorkingLines';

/** A piece or pane in the test calculator: its size, and how each figure was reached. */
export function WorkingRow({ line }: { line: WorkingLine }) {
  return (
    <View accessible style={styles.row}>
      <Row>
        <AppText variant="label" style={layoutStyles.fill}>
          {line.title}
        </AppText>
        {line.angles && <CutShape piece={line.angles} isLabelHidden />}
        {line.result && (
          <AppText variant="measurement">
            {line.result.size} <AppText variant="label">× {line.result.qty}</AppText>
          </AppText>
        )}
      </Row>
      {line.workings.map((working, index) => (
        <AppText key={index} variant="detail" color={colors.secondaryText}>
          {working}
        </AppText>
      ))}
      {!!line.error && (
        <AppText variant="label" color={colors.error}>
          {line.error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.sm },
});
