import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Row } from './Row';

type Props = { title: string; trailing?: ReactNode };

export function SectionHeading({ title, trailing }: Props) {
  return (
    <Row>
      <AppText variant="subheading" role="heading" numberOfLines={2} style={layoutStyles.fill}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}
