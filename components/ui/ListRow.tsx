import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Replaces the icon, such as an avatar or a thumbnail. */
  leading?: ReactNode;
  /** Defaults to a chevron on a row that can be pressed. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
};

export function ListRow({ title, detail, icon, leading, trailing, isDestructive, onPress }: Props) {
  const chevron = onPress && <Icon name="chevron-forward" size={18} color={colors.secondaryText} />;
  const content = (
    <>
      {leading}
      {icon && <IconDisc icon={icon} tone={isDestructive ? 'error' : 'brand'} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? colors.error : colors.navy}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="caption" color={colors.secondaryText}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
});
