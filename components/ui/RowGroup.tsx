import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of ListRows with dividers between them. The first child must always be rendered. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      {Children.map(
        children,
        (row, index) =>
          row && (
            <>
              {index > 0 && <Divider />}
              {row}
            </>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
});
