import type { ResultColumn } from '../../../engine/protocol/statements';
import { escapeHtml } from '../../../engine/render/html/escaping';
import { createCellMarkup } from './snippets';

type ListColumn = Pick<ResultColumn, 'name' | 'type'>;

/** Values of these types need no label. */
const UNLABELLED_TYPES: ListColumn['type'][] = [
  'varchar',
  'text',
  'url',
  'file',
  'image',
  'fsimage',
];

/** A template section cannot do this, because it also omits 0 and false. */
const EMPTY_DETAIL_CSS = `/* Hides a label that has no value. */
article p:has(> span:empty) {
  display: none;
}
`;

const ROW_LIST_CSS = `article {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.75rem;
  padding: 1rem 0;
}

article + article {
  border-top: 1px solid #8884;
}

article > img {
  width: 4rem;
  height: 4rem;
  border-radius: 0.5rem;
  object-fit: cover;
}

article > div {
  flex: 1 1 9rem;
  overflow-wrap: anywhere;
}

article > b {
  margin-left: auto;
}

h2 {
  margin: 0;
  font-size: 1.1rem;
}

p {
  margin: 0.25rem 0 0;
  font-size: 0.9rem;
  opacity: 0.75;
}

${EMPTY_DETAIL_CSS}`;

/** Returns ROW_LIST_CSS, or `currentCss` with the one rule that the list's HTML depends on. */
export function buildRowListCss(currentCss: string): string {
  if (currentCss.trim() === '') {
    return ROW_LIST_CSS;
  }
  return currentCss.includes(EMPTY_DETAIL_CSS)
    ? currentCss
    : `${currentCss.trimEnd()}\n\n${EMPTY_DETAIL_CSS}`;
}

/** Returns a template that lists rows by their first image, text and currency columns, with the others as details. */
export function buildRowListHtml(columns: ListColumn[]): string {
  const image = columns.find(
    ({ type }) => type === 'image' || type === 'fsimage',
  );
  const heading = columns.find(
    ({ type }) => type === 'varchar' || type === 'text',
  );
  const price = columns.find(({ type }) => type === 'currency');
  const details = columns.filter(
    column => ![image, heading, price].includes(column),
  );
  const lines = [
    '{{#rows}}',
    '<article>',
    image && `  ${createCellMarkup(image)}`,
    '  <div>',
    heading && `    <h2>{{${heading.name}}}</h2>`,
    ...details.map(column => `    <p>${buildDetailMarkup(column)}</p>`),
    '  </div>',
    price && `  <b>{{${price.name}}}</b>`,
    '</article>',
    '{{/rows}}',
  ];
  return `${lines.filter(Boolean).join('\n')}\n`;
}

function buildDetailMarkup(column: ListColumn): string {
  return UNLABELLED_TYPES.includes(column.type)
    ? createCellMarkup(column)
    : `${escapeHtml(column.name)}: <span>${createCellMarkup(column)}</span>`;
}
