import { html } from './html';

test('escapes markup in interpolated text', () => {
  expect(html`<b>${`<i a="1" b='2'>&`}</b>`.markup).toBe(
    '<b>&lt;i a=&quot;1&quot; b=&#39;2&#39;&gt;&amp;</b>',
  );
});

test('embeds nested templates without escaping them twice', () => {
  const items = ['a&b', 0].map((item) => html`<i>${item}</i>`);
  expect(html`<b>${items}</b>`.markup).toBe('<b><i>a&amp;b</i><i>0</i></b>');
});

test('omits false, null and undefined', () => {
  expect(html`<b>${[false, null, undefined]}</b>`.markup).toBe('<b></b>');
});
