export function createPlaceholders(values) {
  return values.map(() => '?').join(', ');
}

/**
 * Maps records to the rows of a table whose primary key is `id`. Column names
 * equal field names, and `jsonColumns` hold their field as JSON text.
 */
export function createTableMapper({ tableName, columns, jsonColumns = [] }) {
  const allColumns = [...columns, ...jsonColumns];
  const assignments = allColumns.map(
    column => `${column} = excluded.${column}`,
  );
  const upsertSql = `INSERT INTO ${tableName} (${allColumns.join(', ')})
    VALUES (${createPlaceholders(allColumns)})
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;

  function createUpsert(record) {
    const params = [
      ...columns.map(column => record[column]),
      ...jsonColumns.map(column =>
        record[column] === null ? null : JSON.stringify(record[column]),
      ),
    ];
    return { sql: upsertSql, params };
  }

  function parseRow(row) {
    const record = { ...row };
    for (const column of jsonColumns) {
      if (column in row) {
        record[column] = JSON.parse(row[column]);
      }
    }
    return record;
  }

  return { createUpsert, parseRow };
}
