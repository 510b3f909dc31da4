import { describe, expect, it } from 'vitest';
import { markup, serializeMarkup } from '../layout/markup.ts';
import { paginateTables } from '../layout/paginateTables.ts';
import { createTable } from '../layout/table.ts';
import { compactLineBreaks, estimateTextHeight, truncateText } from '../layout/textMetrics.ts';

const STYLE = { fontSize: 10, lineHeight: 1 };

describe('markup', () => {
  it('escapes text and attribute values', () => {
    expect(serializeMarkup(markup`<p title="${'"\''}">${'<b> & </b>'}</p>`)).toBe(
      '<p title="&quot;&#39;">&lt;b&gt; &amp; &lt;/b&gt;</p>',
    );
  });

  it('escapes nested values once, and omits empty ones', () => {
    expect(serializeMarkup(markup`${[markup`<i>${'&'}</i>`, '<', 0, null, false]}`)).toBe(
      '<i>&amp;</i>&lt;0',
    );
  });
});

it.each([
  ['aaaa aaaa', 1],
  ['aaaa aaaa aaaa', 2],
  ['a\na\na', 3],
  ['a'.repeat(21), 3],
  ['吐'.repeat(11), 3],
])('estimates that %j wraps to %d lines', (text, expectedLineCount) => {
  expect(estimateTextHeight(text, 60, STYLE)).toBe(expectedLineCount);
});

it('truncates text between code points', () => {
  expect(truncateText('🙂🙂🙂🙂', 50, STYLE)).toBe('🙂🙂…');
});

it.each([
  ['a\r\n\r\n  \nb', 'a\nb'],
  [[...'abcdefghijk'].join('\n'), 'a / b / c / d / e / f / g / h / i / j / k'],
])('compacts the line breaks of %j', (text, expectedText) => {
  expect(compactLineBreaks(text)).toBe(expectedText);
});

describe('paginateTables', () => {
  // A heading, a header row and six rows.
  const PAGE_HEIGHT = 26 + 19 + 6 * 19;

  function listPageTexts(itemsByTitle) {
    const columns = [{ title: 'Header', relativeWidth: 1, formatCell: String }];
    const tables = Object.entries(itemsByTitle).map(([title, items]) =>
      createTable({ title, items, columns }, 600),
    );
    return paginateTables(tables, PAGE_HEIGHT).map(({ content }) =>
      serializeMarkup(content)
        .replace(/(<[^>]+>)+/g, ' ')
        .trim(),
    );
  }

  it('repeats the heading and the header row on the next page', () => {
    expect(listPageTexts({ A: [1, 2, 3, 4, 5, 6, 7], B: [1] })).toEqual([
      'A Header 1 2 3 4 5 6',
      'A (continued) Header 7 B Header 1',
    ]);
  });

  it('starts a table on the next page when fewer than three of its rows fit', () => {
    expect(listPageTexts({ A: [1], B: [1, 2, 3] })).toEqual(['A Header 1', 'B Header 1 2 3']);
  });
});
