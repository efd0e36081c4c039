import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  /** The current values, shown while collapsed. */
  summary?: string;
  /** Expands the card. It stays expanded while the user corrects the error. */
  hasError?: boolean;
  isInitiallyExpanded?: boolean;
  children: ReactNode;
};

export function CollapsibleCard({
  title,
  summary,
  hasError = false,
  isInitiallyExpanded = false,
  children,
}: Props) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.titles}>
          <AppText variant="subheading">{title}</AppText>
          {!isExpanded && !!summary && (
            <AppText variant="caption" color={colors.secondaryText} numberOfLines={2}>
              {summary}
            </AppText>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.orangeText} />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1, gap: 2 },
  content: { gap: spacing.md, paddingBottom: spacing.sm },
});
