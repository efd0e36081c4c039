import { type DocumentContext, formatFileName, type PdfDocument } from './documentContext';
import { html, type Html, type HtmlValue } from './html';
import { PAGE_MARGIN_MM, PAGE_STYLES } from './pageStyles';

type Fact = [label: string, value: string | number | null];

/** `styles` is a <style> element with the document's own rules. */
type Content = { title: string; body: HtmlValue; styles?: Html };

/** Wraps `body` in the A4 layout, below the company, client, site, project and date. */
export function buildPdfDocument(context: DocumentContext, content: Content): PdfDocument {
  const { title, body, styles } = content;
  const markup = html`<!doctype html>
    <html lang="${context.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${PAGE_STYLES}${styles}
      </head>
      <body>
        ${renderHeader(context, title)}${body}
      </body>
    </html>`;
  return {
    html: markup.toString(),
    fileName: formatFileName(context, title, 'pdf'),
    marginMm: PAGE_MARGIN_MM,
  };
}

/** Renders labelled values in a wrapping row, leaving out the empty ones. */
export function renderFacts(facts: readonly Fact[]): Html {
  const items = facts
    .filter(([, value]) => value !== null && value !== '')
    .map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    );
  return html`<dl class="facts">${items}</dl>`;
}

function renderHeader(context: DocumentContext, title: string): Html {
  const { t, language, date, companyName, clientName, project } = context;
  const dateText = date.toLocaleDateString(language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return html`<header>
    <div class="titles">
      <h1>${title}</h1>
      <p class="company">${companyName}</p>
    </div>
    ${renderFacts([
      [t('documents.client'), clientName],
      [t('documents.project'), project.name],
      [t('documents.site'), project.site_address],
      [t('documents.date'), dateText],
    ])}
  </header>`;
}
