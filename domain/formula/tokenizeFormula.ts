export type Token = {
  type: 'number' | 'name' | 'operator' | 'open' | 'close' | 'invalid';
  /** The token as it was typed. */
  text: string;
  /** The form that the parser reads: upper case, ASCII operators and a decimal point. */
  normalizedText: string;
};

const OPERATORS = new Map([
  ['+', '+'],
  ['-', '-'],
  ['−', '-'],
  ['–', '-'],
  ['*', '*'],
  ['×', '*'],
  ['/', '/'],
  ['÷', '/'],
]);

// A name may hold accented letters, so that an error quotes the whole word.
const TOKEN_PATTERN = /([.,]?\d[\d.,]*)|([A-Za-z_À-ÖØ-öø-ÿ][\wÀ-ÖØ-öø-ÿ]*)|\S/gu;

export function tokenizeFormula(formula: string): Token[] {
  return Array.from(formula.matchAll(TOKEN_PATTERN), ([text, number, name]): Token => {
    if (number) return { type: 'number', text, normalizedText: text.replace(',', '.') };
    if (name) return { type: 'name', text, normalizedText: text.toUpperCase() };
    const operator = OPERATORS.get(text);
    if (operator) return { type: 'operator', text, normalizedText: operator };
    if (text === '(') return { type: 'open', text, normalizedText: text };
    return { type: text === ')' ? 'close' : 'invalid', text, normalizedText: text };
  });
}

export function startsOperand(token: Token): boolean {
  return token.type === 'number' || token.type === 'name' || token.type === 'open';
}

export function endsOperand(token: Token | undefined): boolean {
  return token?.type === 'number' || token?.type === 'name' || token?.type === 'close';
}
