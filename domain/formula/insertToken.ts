export type Selection = { start: number; end: number };

const BINARY_OPERATOR_PATTERN = /^[+−×÷]$/;
const WORD_CHARACTER_PATTERN = /\w/;

/** Replaces `selection` with `token`, spaced so that two names never fuse into one. */
export function insertToken(
  formula: string,
  selection: Selection,
  token: string,
): { formula: string; cursorIndex: number } {
  const before = formula.slice(0, selection.start);
  const after = formula.slice(selection.end);
  if (BINARY_OPERATOR_PATTERN.test(token)) {
    const head = `${before.trimEnd()} ${token} `.trimStart();
    return { formula: head + after, cursorIndex: head.length };
  }
  const head = joinWords(before, token);
  return { formula: joinWords(head, after), cursorIndex: head.length };
}

function joinWords(left: string, right: string): string {
  const wouldFuse = [left.slice(-1), right.charAt(0)].every((character) =>
    WORD_CHARACTER_PATTERN.test(character),
  );
  return wouldFuse ? `${left} ${right}` : left + right;
}
