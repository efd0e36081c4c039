import { colors } from '@/constants/theme';
import { SIGNATURE_CANVAS, SIGNATURE_VIEW_BOX } from '@/domain/survey/signaturePath';
import { formatSignedBy, type Survey } from '@/domain/survey/survey';
import { sumBy } from '@/utils/sumBy';

import { buildPdfDocument, renderFacts } from './buildPdfDocument';
import type { DocumentContext, PdfDocument } from './documentContext';
import { html, type Html } from './html';
import { renderSurveyedOpening, type ReportMedia } from './renderSurveyedOpening';

const STYLES = html`<style>
  .opening {
    margin-top: 12px;
    border-top: 1px solid ${colors.inputBorder};
  }
  .opening h2 {
    margin: 8px 0 0;
  }
  .details {
    display: flex;
    align-items: flex-start;
    gap: 20px;
  }
  .details .drawing {
    flex: none;
    margin-top: 6px;
  }
  .photos {
    display: flex;
    gap: 8px;
    margin-top: 8px;
  }
  .photos img {
    max-width: calc((100% - 16px) / 3);
    height: 166px;
    object-fit: contain;
  }
  .signature {
    margin-top: 16px;
    border-top: 1.5px solid;
  }
  .signature svg {
    display: block;
    margin-bottom: 4px;
    border-bottom: 1px solid;
  }
</style>`;

function renderOutdatedNotice({ t }: DocumentContext): Html {
  return html`<p class="notice"><b>${t('survey.signature.outdated')}</b></p>`;
}

/** An unsigned report keeps the empty line, to be signed on paper. */
function renderSignature(context: DocumentContext, survey: Survey): Html {
  const { t, language } = context;
  const { signature, isSignatureOutdated, openings } = survey;
  // The client did not confirm the present openings, so an outdated signature has no statement.
  const statement = isSignatureOutdated
    ? renderOutdatedNotice(context)
    : html`<p>${t('survey.signature.statement', { count: openings.length })}</p>`;
  return html`<section class="signature unbroken">
    <h2>${t('survey.signature.title')}</h2>
    ${statement}
    <svg width="250" height="150" viewBox="${SIGNATURE_VIEW_BOX}">
      <path
        d="${signature?.svg_path}"
        fill="none"
        stroke="${colors.navy}"
        stroke-width="${SIGNATURE_CANVAS.strokeWidth}"
        stroke-linecap="round"
        stroke-linejoin="round"
      />
    </svg>
    <p>${signature ? formatSignedBy(t, language, signature) : t('survey.report.signatureLine')}</p>
  </section>`;
}

export function buildSurveyReport(
  context: DocumentContext,
  survey: Survey,
  mediaByOpeningId: ReadonlyMap<string, ReportMedia>,
): PdfDocument {
  const { t } = context;
  const { openings, isSignatureOutdated } = survey;
  return buildPdfDocument(context, {
    title: t('survey.report.title'),
    styles: STYLES,
    body: [
      renderFacts([
        [t('survey.report.openings'), openings.length],
        [t('survey.report.units'), sumBy(openings, ({ opening }) => opening.qty)],
      ]),
      isSignatureOutdated && renderOutdatedNotice(context),
      openings.map((item) =>
        renderSurveyedOpening(context, item, mediaByOpeningId.get(item.opening.id)),
      ),
      renderSignature(context, survey),
    ],
  });
}
