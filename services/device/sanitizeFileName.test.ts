import { sanitizeFileName } from './sanitizeFileName';

test.each([
  ['Cutting list - Baño 2.pdf', 'Cutting list - Baño 2.pdf'],
  ['Survey - 12/14 "Quay": 50%?.csv', 'Survey - 12 14 Quay 50.csv'],
  ['../../tokens.pdf', 'tokens.pdf'],
  ['Line\nbreak\0.pdf', 'Line break.pdf'],
])('turns %j into %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

test('shortens a long name between code points and keeps its extension', () => {
  expect(sanitizeFileName(`${'🪟'.repeat(200)}.pdf`)).toBe(`${'🪟'.repeat(60)}.pdf`);
});
