import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ColorLabel } from '@/components/ui/ColorLabel';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';
import type { PlanGroup } from '@/types/records';

type Props = { group: PlanGroup; countText?: string; details?: string };

/** Heads the card of one profile in one colour. */
export function MaterialHeading({ group, countText, details }: Props) {
  return (
    <View>
      <Row isTopAligned>
        <AppText role="heading" style={layoutStyles.fill}>
          <AppText variant="subheading">{group.code}</AppText>
          {!!countText && ` · ${countText}`}
        </AppText>
        <ColorLabel variant={group} />
      </Row>
      {!!details && (
        <AppText variant="caption" color={colors.secondaryText}>
          {details}
        </AppText>
      )}
    </View>
  );
}
