export function buildSelectAllSql(tableName: string): string {
  return `SELECT * FROM "${tableName}"`;
}
