import type { Table } from '../../../api/tablesApi';

export function hasCustomView({ customHtml, customJs }: Table): boolean {
  return `${customHtml}${customJs}`.trim() !== '';
}
