import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { SIGNATURE_CANVAS, SIGNATURE_VIEW_BOX } from '@/domain/survey/signaturePath';

/** Fills its parent, keeping the aspect ratio of the signature. */
export function SignatureImage({ svgPath }: { svgPath: string }) {
  return (
    <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX}>
      <Path
        d={svgPath}
        fill="none"
        stroke={colors.navy}
        strokeWidth={SIGNATURE_CANVAS.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
