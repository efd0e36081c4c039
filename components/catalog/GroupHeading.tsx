import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';

/** The title inside a card of a CardSectionList. */
export function GroupHeading({ title }: { title: string }) {
  return (
    <AppText variant="label" role="heading" color={colors.orangeText} style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
