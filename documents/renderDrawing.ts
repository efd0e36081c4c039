import type { TFunction } from 'i18next';

import { colors } from '@/constants/theme';
import { buildDrawing, type DrawingOptions, formatViewBox } from '@/domain/drawing/buildDrawing';
import { formatCaption } from '@/domain/drawing/describeOpening';
import type { DrawableOpening } from '@/domain/drawing/drawableOpening';
import { getLabelAttributes, type Label } from '@/domain/drawing/labels';
import { LAYER_STYLES, type LayerPath } from '@/domain/drawing/shapes';

import { html, type Html } from './html';

/** Renders the dimensioned drawing and its caption. `options.size` is in CSS pixels. */
export function renderDrawing(
  t: TFunction,
  opening: DrawableOpening,
  options: DrawingOptions,
): Html {
  const { viewBox, paths, labels } = buildDrawing(opening, options);
  const { width, height } = options.size;
  const fittedHeight = Math.min(height, (width * viewBox.height) / viewBox.width);
  return html`<figure class="drawing" style="width: ${width}px">
    <svg
      width="${width}"
      height="${Math.ceil(fittedHeight)}"
      viewBox="${formatViewBox(viewBox)}"
      fill="${colors.navy}"
      text-anchor="middle"
      stroke-linejoin="round"
    >
      ${paths.map(renderPath)}${labels.map(renderLabel)}
    </svg>
    <figcaption>${formatCaption(t, opening, options.trianglePointsTo)}</figcaption>
  </figure>`;
}

function renderPath({ layer, pathData }: LayerPath): Html {
  const style = LAYER_STYLES[layer];
  return html`<path
    d="${pathData}"
    fill="${style.fill}"
    stroke="${style.stroke}"
    stroke-width="${style.strokeWidth}"
    stroke-dasharray="${'strokeDasharray' in style ? style.strokeDasharray : 'none'}"
  />`;
}

function renderLabel(label: Label): Html {
  const { x, y, fontSize, fontWeight, transform } = getLabelAttributes(label);
  return html`<text
    x="${x}"
    y="${y}"
    font-size="${fontSize}"
    font-weight="${fontWeight}"
    transform="${transform}"
    >${label.text}</text
  >`;
}
