import type { TFunction } from 'i18next';

import { getFrameSize } from '@/domain/opening/getFrameSize';
import type { Opening } from '@/types/records';
import { groupBy } from '@/utils/groupBy';

import {
  type DrawableOpening,
  type DrawableSection,
  getHand,
  isDrawable,
  type TriangleConvention,
} from './drawableOpening';

/** States the view side and the triangle convention, as every dimensioned drawing must. */
export function formatCaption(
  t: TFunction,
  opening: DrawableOpening,
  trianglePointsTo: TriangleConvention,
): string {
  if (!isDrawable(opening)) return t('drawing.notDrawable');
  const view = capitalize(t(`drawing.view.${opening.view_side}`));
  return `${view} · ${t(`drawing.trianglePointsTo.${trianglePointsTo}`)}`;
}

/** Returns, for example, "Hinges left, opens in, seen from inside; internal mounting". */
export function describeHand(
  t: TFunction,
  opening: DrawableOpening & Pick<Opening, 'mount_side'>,
): string {
  const hasSeveralSections = opening.sections.length > 1;
  const hingedSections = opening.sections.flatMap((section, index) =>
    section.kind === 'hinged' && opening.type !== 'blind'
      ? { number: index + 1, description: describeHinging(t, opening, section) }
      : [],
  );
  const hands = [...groupBy(hingedSections, (section) => section.description)].map(
    ([description, sections]) =>
      hasSeveralSections
        ? prefixSectionNumbers(
            t,
            sections.map(({ number }) => number),
            description,
          )
        : description,
  );
  const view = t(`drawing.view.${opening.view_side}`);
  const handsAndView = [...hands, view].join(hasSeveralSections ? '; ' : ', ');
  return capitalize(`${handsAndView}; ${t(`drawing.mounting.${opening.mount_side}`)}`);
}

/** Returns the drawing's text alternative for screen readers. */
export function describeDrawing(t: TFunction, opening: DrawableOpening): string {
  const { width_mm, height_mm } = getFrameSize(opening);
  const overview = t('drawing.summary', {
    type: t(`common.openingType.${opening.type}`),
    width: width_mm,
    height: height_mm,
    view: t(`drawing.view.${opening.view_side}`),
  });
  const sections = (opening.type === 'blind' ? [] : opening.sections).map((section, index) => {
    const description = describeSection(t, opening, section);
    return opening.sections.length > 1
      ? prefixSectionNumbers(t, [index + 1], description)
      : description;
  });
  return [overview, ...sections].map((sentence) => `${capitalize(sentence)}.`).join(' ');
}

function prefixSectionNumbers(t: TFunction, numbers: number[], description: string): string {
  return t('drawing.section', { count: numbers.length, numbers: numbers.join(', '), description });
}

function describeSection(t: TFunction, opening: DrawableOpening, section: DrawableSection): string {
  const { kind, leaf_count = 1, top_light_height_mm } = section;
  const parts = [
    t(`common.sectionKind.${kind}`).toLowerCase(),
    kind !== 'fixed' && leaf_count > 1 && t('drawing.leafCount', { leafCount: leaf_count }),
    kind === 'hinged' && describeHinging(t, opening, section),
    top_light_height_mm && t('drawing.topLight', { height: top_light_height_mm }),
  ];
  return parts.filter(Boolean).join(', ');
}

function describeHinging(t: TFunction, opening: DrawableOpening, section: DrawableSection): string {
  const parts = [
    section.hinge_type === 'tilt_turn' && t('common.hingeType.tilt_turn').toLowerCase(),
    describeHinges(t, opening, section),
    section.swing_direction && t(`drawing.swing.${section.swing_direction}`),
  ];
  return parts.filter(Boolean).join(', ');
}

function describeHinges(t: TFunction, opening: DrawableOpening, section: DrawableSection): string {
  if (section.hinge_type === 'top_hung') return t('drawing.hinges.top');
  const hand = getHand(opening, section);
  if (hand === null) return t('drawing.hinges.notChosen');
  const hasSeveralLeaves = (section.leaf_count ?? 1) > 1;
  return hasSeveralLeaves ? t(`drawing.activeLeaf.${hand}`) : t(`drawing.hinges.${hand}`);
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
