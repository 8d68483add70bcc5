import { html } from './html';

it('escapes interpolated text but not nested markup', () => {
  const cell = html`<td>${'<b>"A" & B</b>'}</td>`;

  expect(html`${[cell]}`.markup).toBe('<td>&#60;b&#62;&#34;A&#34; &#38; B&#60;/b&#62;</td>');
});
