export interface TextSpan {
  text: string;
  /** An http or https URL, if the span is a link. */
  url?: string;
}

export interface ArticleBlock {
  type: 'paragraph' | 'heading' | 'listItem';
  spans: TextSpan[];
}

// The URL may contain one level of parentheses, as Wikipedia's do.
const LINK_PATTERN = /\[([^[\]]+)\]\(((?:[^()\s]|\([^()\s]*\))+)\)/g;
const WEB_URL_PATTERN = /^https?:\/\/[^/]/i;

/** Parses paragraphs, `## ` headings, `- ` list items and `[label](url)` links. */
export function parseArticleBody(body: string): ArticleBlock[] {
  return (
    body
      .replace(/\r\n?/g, '\n')
      // A heading or a list item is a block even without blank lines around it.
      .replace(/^[ \t]*(## |- ).*$/gm, '\n$&\n')
      .split(/\n\s*\n/)
      .map((text) => text.trim())
      .filter(Boolean)
      .map(parseBlock)
  );
}

function parseBlock(text: string): ArticleBlock {
  if (text.startsWith('## ')) return { type: 'heading', spans: parseSpans(text.slice(3)) };
  if (text.startsWith('- ')) return { type: 'listItem', spans: parseSpans(text.slice(2)) };
  return { type: 'paragraph', spans: parseSpans(text) };
}

/** A link with any other scheme than http or https becomes its label as plain text. */
function parseSpans(text: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const match of text.matchAll(LINK_PATTERN)) {
    const [markup, label = '', url = ''] = match;
    spans.push({ text: text.slice(offset, match.index) });
    spans.push(WEB_URL_PATTERN.test(url) ? { text: label, url } : { text: label });
    offset = match.index + markup.length;
  }
  spans.push({ text: text.slice(offset) });
  return spans.filter((span) => span.text !== '');
}
