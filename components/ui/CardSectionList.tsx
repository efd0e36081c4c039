import type { ReactElement, ReactNode } from 'react';
import {
  type ScrollViewProps,
  SectionList,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { FormScrollView } from './FormScrollView';
import { layoutStyles } from './layoutStyles';

type Group<Row> = { key: string; rows: readonly Row[] };

type Props<Row, ListGroup extends Group<Row>> = {
  groups: readonly (ListGroup & Group<Row>)[];
  getRowKey: (row: Row) => string;
  renderGroupHeader: (group: ListGroup) => ReactElement;
  renderRow: (row: Row) => ReactElement;
  header: ReactNode;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** Keeps a focused input in `header` clear of the keyboard. */
  isForm?: boolean;
};

/** The least mean height of a list cell. A group's header and its thin footer are cells too. */
const MEAN_CELL_HEIGHT = 36;

const FORM_PROPS = {
  renderScrollComponent: (scrollProps: ScrollViewProps) => <FormScrollView {...scrollProps} />,
  // On Android, clipping detaches an off-screen input and so takes its focus.
  removeClippedSubviews: false,
};

/** Shows each group as one card while virtualizing its rows, since a group can have thousands. */
export function CardSectionList<Row, ListGroup extends Group<Row>>({
  groups,
  getRowKey,
  renderGroupHeader,
  renderRow,
  header,
  footer,
  emptyState,
  isForm,
}: Props<Row, ListGroup>) {
  const { height } = useWindowDimensions();
  return (
    <SectionList
      sections={groups.map((group) => ({ key: group.key, data: group.rows, group }))}
      keyExtractor={getRowKey}
      renderSectionHeader={({ section }) => (
        <View style={[styles.slice, styles.top]}>{renderGroupHeader(section.group)}</View>
      )}
      renderItem={({ item }) => (
        <View style={styles.slice}>
          <View style={styles.row}>{renderRow(item)}</View>
        </View>
      )}
      renderSectionFooter={() => <View style={[styles.slice, styles.bottom]} />}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      initialNumToRender={Math.ceil(height / MEAN_CELL_HEIGHT)}
      // Also applies to a sheet rendered in `header`, whose taps this list would otherwise capture.
      keyboardShouldPersistTaps="handled"
      {...(isForm && FORM_PROPS)}
      contentContainerStyle={[layoutStyles.wideContent, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: spacing.md },
  slice: {
    paddingHorizontal: spacing.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  top: {
    marginTop: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  row: { borderTopWidth: 1, borderTopColor: colors.fill },
  bottom: {
    height: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
