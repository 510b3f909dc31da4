import { groups, max, sum } from 'd3-array';
import { roundNumber } from '../../numbers/index.ts';
import { NONE_RECORDED, renderHeading, renderParagraph, stackBlocks } from './blocks.ts';
import { markup } from './markup.ts';
import { BORDER_WIDTH, CELL_PADDING, TEXT_STYLES, type Block } from './metrics.ts';
import { compactLineBreaks, estimateTextHeight } from './textMetrics.ts';

export interface Column<Item> {
  title: string;
  /** Printed once, above the adjacent columns that share it. */
  groupTitle?: string;
  /** The width relative to the other columns. */
  relativeWidth: number;
  isBold?: boolean;
  isCentered?: boolean;
  /** `textWidth` is the width at which the cell wraps. */
  formatCell: (item: Item, textWidth: number) => string;
}

interface TableDefinition<Item> {
  title: string;
  caption?: string;
  items: readonly Item[];
  columns: Column<Item>[];
  getNote?: (item: Item) => string | null | undefined;
}

/** Measured rows, and a function that renders any run of them under a heading and a header row. */
export interface Table {
  rows: Block[];
  renderRows: (rows: Block[], isContinued?: boolean) => Block;
}

interface Cell {
  text: string;
  textWidth: number;
  isBold?: boolean;
  isCentered?: boolean;
  columnSpan?: number;
}

function renderCells(tagName: 'td' | 'th', cells: Cell[]): Block {
  const elements = cells.map(({ text, isBold, isCentered, columnSpan = 1 }) => {
    const className = [isBold && 'strong', isCentered && 'centered'].filter(Boolean).join(' ');
    return markup`<${tagName} class="${className}" colspan="${columnSpan}">${text}</${tagName}>`;
  });
  const textHeight = max(cells, ({ text, textWidth, isBold }) =>
    estimateTextHeight(text, textWidth, isBold ? TEXT_STYLES.strong : TEXT_STYLES.body),
  );
  return {
    content: markup`<tr>${elements}</tr>`,
    height: (textHeight ?? 0) + 2 * CELL_PADDING.vertical,
  };
}

function renderRowGroup(tagName: 'thead' | 'tbody', rows: (Block | null)[]): Block {
  const { content, height } = stackBlocks(rows);
  return { content: markup`<${tagName}>${content}</${tagName}>`, height: height + BORDER_WIDTH };
}

function renderHeader(
  columns: (Omit<Column<never>, 'formatCell'> & { textWidth: number })[],
): Block {
  const groupCells = groups(columns, (column) => column.groupTitle ?? '').map(
    ([text, members]) => ({
      text,
      textWidth: sum(members, (column) => column.textWidth),
      isCentered: true,
      columnSpan: members.length,
    }),
  );
  const cells = columns.map((column) => ({ ...column, text: column.title, isBold: true }));
  return renderRowGroup('thead', [
    groupCells.length > 1 ? renderCells('th', groupCells) : null,
    renderCells('th', cells),
  ]);
}

export function createTable<Item>(definition: TableDefinition<Item>, width: number): Table {
  const { title, caption, items, getNote } = definition;
  const totalRelativeWidth = sum(definition.columns, (column) => column.relativeWidth);
  const columns = definition.columns.map((column) => {
    const fraction = column.relativeWidth / totalRelativeWidth;
    return { ...column, fraction, textWidth: Math.floor(fraction * width) - CELL_PADDING.right };
  });
  const columnElements = columns.map(
    ({ fraction }) => markup`<col style="width:${roundNumber(fraction * 100, 2)}%">`,
  );
  const header = renderHeader(columns);

  function renderItem(item: Item): Block {
    const cells = columns.map(({ formatCell, textWidth, isBold, isCentered }) => ({
      text: formatCell(item, textWidth),
      textWidth,
      isBold,
      isCentered,
    }));
    const note = getNote?.(item);
    return renderRowGroup('tbody', [renderCells('td', cells), note ? renderNote(note) : null]);
  }

  function renderNote(note: string): Block {
    const text = `Note: ${compactLineBreaks(note)}`;
    return renderCells('td', [
      { text, textWidth: width - CELL_PADDING.right, columnSpan: columns.length },
    ]);
  }

  function renderRows(rows: Block[], isContinued = false): Block {
    if (items.length === 0)
      return stackBlocks([renderHeading(title), renderParagraph(NONE_RECORDED, width)]);

    const { content, height } = stackBlocks([header, ...rows]);
    return stackBlocks([
      renderHeading(isContinued ? `${title} (continued)` : title, caption),
      { content: markup`<table><colgroup>${columnElements}</colgroup>${content}</table>`, height },
    ]);
  }

  return { rows: items.map(renderItem), renderRows };
}

export function renderTable({ rows, renderRows }: Table): Block {
  return renderRows(rows);
}
