import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Row';

/** The large title of a home tab, with its main action as `children`. */
export function TabTitle({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row isWrapping style={styles.row}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, justifyContent: 'space-between', alignContent: 'center' },
});
