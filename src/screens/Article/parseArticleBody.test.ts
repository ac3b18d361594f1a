import { parseArticleBody } from './parseArticleBody';

test.each([
  ['blank lines', 'Intro\n\n## Title\n\n- One\n- Two\n\nEnd'],
  ['CRLF and trailing spaces', 'Intro \r\n \r\n## Title\r\n\r\n- One\r\n- Two\r\n\r\nEnd\r\n'],
  ['no blank lines', 'Intro\n## Title\n- One\n- Two\nEnd'],
])('parses blocks separated by %s', (_description, body) => {
  expect(parseArticleBody(body)).toEqual([
    { type: 'paragraph', spans: [{ text: 'Intro' }] },
    { type: 'heading', spans: [{ text: 'Title' }] },
    { type: 'listItem', spans: [{ text: 'One' }] },
    { type: 'listItem', spans: [{ text: 'Two' }] },
    { type: 'paragraph', spans: [{ text: 'End' }] },
  ]);
});

test('parses the links within a paragraph', () => {
  const [block] = parseArticleBody(
    'See [A](https://example.com/a_(b)) (or [B](http://example.org)).',
  );

  expect(block?.spans).toEqual([
    { text: 'See ' },
    { text: 'A', url: 'https://example.com/a_(b)' },
    { text: ' (or ' },
    { text: 'B', url: 'http://example.org' },
    { text: ').' },
  ]);
});

test.each(['javascript:alert(1)', 'pipkin://settings', 'tel:0', '//example.com', 'https://'])(
  'keeps only the label of a link to %s',
  (url) => {
    expect(parseArticleBody(`[Label](${url})`)[0]?.spans).toEqual([{ text: 'Label' }]);
  },
);
