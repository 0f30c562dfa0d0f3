import type { Column } from '../../../api/tablesApi';

export const STARTER_CSS = `article {
  margin: 12px;
  padding: 12px 16px;
  border: 1px solid #d9dde6;
  border-radius: 10px;
  font-family: system-ui, sans-serif;
}
h2 { margin: 0 0 8px; font-size: 1.1rem; }
p { margin: 4px 0; }
small { color: #555d70; }
img { max-width: 100%; }
`;

/** Returns a template with one card per row, headed by the first varchar column. */
export function buildStarterHtml(
  columns: Pick<Column, 'name' | 'type'>[],
): string {
  const headingColumn = columns.find(({ type }) => type === 'varchar');
  const elements = [
    ...(headingColumn ? [`<h2>{{${headingColumn.name}}}</h2>`] : []),
    ...columns.filter(column => column !== headingColumn).map(buildElement),
  ];
  return [
    '{{#rows}}',
    '<article>',
    ...elements.map(element => `  ${element}`),
    '</article>',
    '{{/rows}}',
    '',
  ].join('\n');
}

/** Column names contain no markup characters, so they need no escaping. */
function buildElement({ name, type }: Pick<Column, 'name' | 'type'>): string {
  return type === 'image' || type === 'fsimage'
    ? `{{#${name}}}<img src="{{${name}}}" alt="">{{/${name}}}`
    : `<p><small>${name}</small> {{${name}}}</p>`;
}
