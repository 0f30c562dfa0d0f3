export type ExampleClient = 'fetch' | 'curl';

interface ExampleValues {
  serverUrl: string;
  secret: string;
  /** Table names contain no quotes, so they need no escaping. */
  tableName: string;
}

/** Returns code that reads the first rows of `tableName` through the Recordset API. */
export function buildRecordsetExample(
  client: ExampleClient,
  { serverUrl, secret, tableName }: ExampleValues,
): string {
  if (client === 'curl') {
    return `curl '${serverUrl}/recordset' \\
  -H 'Authorization: Bearer ${secret}' \\
  -H 'Content-Type: application/json' \\
  -d '{"operation": "read", "table": "${tableName}"}'`;
  }
  return `const response = await fetch('${serverUrl}/recordset', {
  method: 'POST',
  headers: {
    Authorization: 'Bearer ${secret}',
    'Content-Type': 'application/json',
  },
  body: JSON.stringify({
    operation: 'read',
    table: '${tableName}',
  }),
});
const { rows } = await response.json();`;
}
