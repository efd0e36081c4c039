import type { TFunction } from 'i18next';

import { formatOpeningTitle } from '@/domain/opening/formatOpening';
import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import { findOutOfSquare, hasFittingGap } from '@/domain/survey/checkSurvey';
import { formatFinding } from '@/domain/survey/formatFinding';
import type { Opening } from '@/types/records';
import { chunk } from '@/utils/chunk';

import { renderFacts } from './buildPdfDocument';
import type { DocumentContext } from './documentContext';
import { html, type Html, type HtmlValue } from './html';
import { renderDrawing } from './renderDrawing';
import { renderOpeningFacts } from './renderOpeningFacts';

/** Photos are inlined, because iOS does not load local files into a printed page. */
export type ReportMedia = {
  photoDataUris: string[];
  missingPhotoCount: number;
  voiceNoteCount: number;
};

const NO_MEDIA: ReportMedia = { photoDataUris: [], missingPhotoCount: 0, voiceNoteCount: 0 };
const DRAWING_SIZE = { width: 300, height: 210 };
const PHOTOS_PER_ROW = 3;

function formatReadings(firstReading: number, additionalReadings: number[]): string | null {
  return additionalReadings.length > 0 ? [firstReading, ...additionalReadings].join(' / ') : null;
}

function formatDiagonals(t: TFunction, opening: Opening): string {
  const readings = [opening.diag1_mm, opening.diag2_mm].filter((mm) => mm !== null).join(' / ');
  const finding = findOutOfSquare(opening);
  return finding ? `${readings}\n${formatFinding(t, finding)}` : readings;
}

function renderSiteFacts(t: TFunction, opening: Opening, voiceNoteCount: number): Html {
  const { width_mm, height_mm, additional_width_readings_mm, additional_height_readings_mm } =
    opening;
  return renderFacts([
    [t('survey.report.widthReadings'), formatReadings(width_mm, additional_width_readings_mm)],
    [t('survey.report.heightReadings'), formatReadings(height_mm, additional_height_readings_mm)],
    [
      t('survey.report.gaps'),
      hasFittingGap(opening) ? t('survey.report.gapValues', opening) : t('survey.report.noGap'),
    ],
    [t('survey.report.diagonals'), formatDiagonals(t, opening)],
    [t('survey.report.voiceNotes'), voiceNoteCount || null],
  ]);
}

function renderPhotoRow(dataUris: readonly string[]): HtmlValue {
  return html`<div class="photos unbroken">
    ${dataUris.map((dataUri) => html`<img src="${dataUri}" alt="" />`)}
  </div>`;
}

/** The first row of photos stays on the page of its opening. */
export function renderSurveyedOpening(
  { t, trianglePointsTo }: DocumentContext,
  { opening, variant }: OpeningWithVariant,
  { photoDataUris, missingPhotoCount, voiceNoteCount }: ReportMedia = NO_MEDIA,
): Html {
  const [firstPhotoRow, ...otherPhotoRows] = chunk(photoDataUris, PHOTOS_PER_ROW).map(
    renderPhotoRow,
  );
  const missingPhotoNote =
    missingPhotoCount > 0 &&
    html`<p class="muted">${t('survey.report.missingPhotos', { count: missingPhotoCount })}</p>`;
  return html`<section class="opening unbroken">
      <h2>${formatOpeningTitle(opening)}</h2>
      <div class="details">
        ${renderDrawing(t, opening, { size: DRAWING_SIZE, trianglePointsTo })}
        <div>
          ${renderOpeningFacts(t, opening, variant)}${renderSiteFacts(t, opening, voiceNoteCount)}
        </div>
      </div>
      ${missingPhotoNote}${firstPhotoRow}
    </section>
    ${otherPhotoRows}`;
}
