import { html } from './html';

test('escapes text in elements and attributes', () => {
  const text = '<b>"A" & B</b>';
  expect(String(html`<p title="${text}">${text}</p>`)).toBe(
    '<p title="&lt;b&gt;&quot;A&quot; &amp; B&lt;/b&gt;">&lt;b&gt;&quot;A&quot; &amp; B&lt;/b&gt;</p>',
  );
});

test('keeps nested markup and escapes the text beside it in an array', () => {
  expect(String(html`${[html`<br />`, ['<', 0]]}`)).toBe('<br />&lt;0');
});

test('renders nothing for null, undefined and false', () => {
  expect(String(html`${null}${undefined}${false}`)).toBe('');
});
