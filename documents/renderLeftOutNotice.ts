import type { TFunction } from 'i18next';

import { hasCalculationError } from '@/domain/material-lists/hasCalculationError';
import { formatOpeningTitle } from '@/domain/opening/formatOpening';
import type { Opening } from '@/types/records';

import { html, type HtmlValue } from './html';

/** Names those of `openings` that have a calculation error, and so no pieces or panes. */
export function renderLeftOutNotice(t: TFunction, openings: readonly Opening[]): HtmlValue {
  const titles = openings.filter(hasCalculationError).map(formatOpeningTitle);
  if (titles.length === 0) return null;
  return html`<p class="notice"><b>${t('documents.leftOut')}</b> ${titles.join('; ')}</p>`;
}
