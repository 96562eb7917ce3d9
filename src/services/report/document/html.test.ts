import { html } from './html';

test('escapes markup in text', () => {
  expect(html`<p>${'<img src=x> &lt;'}</p>`.source).toBe('<p>&#60;img src=x&#62; &#38;lt;</p>');
});

test('escapes both kinds of quote in an attribute', () => {
  expect(html`<p title="${`"'`}"></p>`.source).toBe('<p title="&#34;&#39;"></p>');
});

test('embeds nested markup without escaping it again', () => {
  const items = ['a&b', 'c'].map((text) => html`<b>${text}</b>`);

  expect(html`<p>${items}</p>`.source).toBe('<p><b>a&#38;b</b><b>c</b></p>');
});

test('omits false but keeps zero', () => {
  expect(html`<p>${false}${0}</p>`.source).toBe('<p>0</p>');
});
