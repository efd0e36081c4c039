import type { TFunction } from 'i18next';

import { describeHand } from '@/domain/drawing/describeOpening';
import { formatSize } from '@/domain/opening/formatOpening';
import { getFrameSize } from '@/domain/opening/getFrameSize';
import { formatColor } from '@/domain/variant/variantColor';
import type { Opening, Variant } from '@/types/records';

import { renderFacts } from './buildPdfDocument';
import type { Html } from './html';

export function renderOpeningFacts(t: TFunction, opening: Opening, variant: Variant | null): Html {
  const frameSize = formatSize(getFrameSize(opening));
  const measuredSize = formatSize(opening);
  return renderFacts([
    [t('documents.columns.frameSize'), frameSize],
    [t('documents.columns.measuredSize'), measuredSize === frameSize ? null : measuredSize],
    [t('documents.columns.qty'), opening.qty],
    [t('documents.columns.type'), t(`common.openingType.${opening.type}`)],
    [t('documents.columns.series'), opening.series_name],
    [t('documents.columns.color'), variant && formatColor(t, variant)],
    [t('documents.columns.glazing'), opening.glazing],
    [t('documents.columns.hand'), describeHand(t, opening)],
    [t('documents.columns.notes'), opening.notes],
  ]);
}
