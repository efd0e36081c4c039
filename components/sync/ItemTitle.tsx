import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors, spacing, type Tone } from '@/constants/theme';

type Props = { icon: IconName; tone: Tone; title: string; detail: string };

export function ItemTitle({ icon, tone, title, detail }: Props) {
  return (
    <Row gap={spacing.md}>
      <IconDisc icon={icon} tone={tone} />
      <View style={layoutStyles.fill}>
        <AppText variant="subheading">{title}</AppText>
        {!!detail && (
          <AppText variant="detail" color={colors.secondaryText}>
            {detail}
          </AppText>
        )}
      </View>
    </Row>
  );
}
