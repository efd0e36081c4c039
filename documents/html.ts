import escapeHtml from 'escape-html';

/** Markup that is safe to embed. Only the `html` tag creates it. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

export type { Html };

/** `null`, `undefined` and `false` render nothing, as in JSX. */
export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

/** A template tag that escapes every interpolated value except the results of other `html` tags. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(literals.map((literal, index) => literal + renderValue(values[index])).join(''));
}

function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (value instanceof Html) return value.toString();
  if (typeof value === 'object') return value.map(renderValue).join('');
  return escapeHtml(String(value));
}
