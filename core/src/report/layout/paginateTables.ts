import { sum } from 'd3-array';
import { stackBlocks } from './blocks.ts';
import type { Block } from './metrics.ts';
import type { Table } from './table.ts';

// A table starts on the next page unless this many of its rows fit.
const MIN_LEADING_ROW_COUNT = 3;

/**
 * Returns one block for each page. WebKit repeats no table header and neither print engine
 * numbers pages, so tables are split here, between rows.
 */
export function paginateTables(tables: Table[], pageHeight: number): Block[] {
  const pages: Block[] = [];
  let pageBlocks: Block[] = [];
  const getFreeHeight = (): number => pageHeight - sum(pageBlocks, (block) => block.height);
  const finishPage = (): void => {
    if (pageBlocks.length > 0) pages.push(stackBlocks(pageBlocks));
    pageBlocks = [];
  };

  for (const { rows, renderRows } of tables) {
    if (renderRows(rows.slice(0, MIN_LEADING_ROW_COUNT)).height > getFreeHeight()) finishPage();

    const headerHeight = renderRows([]).height;
    let startIndex = 0;
    let chunkHeight = headerHeight;
    for (const [index, row] of rows.entries()) {
      if (index > startIndex && chunkHeight + row.height > getFreeHeight()) {
        pageBlocks.push(renderRows(rows.slice(startIndex, index), startIndex > 0));
        finishPage();
        startIndex = index;
        chunkHeight = headerHeight;
      }
      chunkHeight += row.height;
    }
    pageBlocks.push(renderRows(rows.slice(startIndex), startIndex > 0));
  }
  finishPage();
  return pages;
}
