import { CodedError, ErrorCode } from '../../src/domain/errors';

const READ_STATEMENT = /^\s*(SELECT\b|EXPLAIN\b|PRAGMA\b[^=]*$)/i;
const BINDABLE_TYPES = ['string', 'number', 'boolean'];

function isWrite({ sql }) {
  return !READ_STATEMENT.test(sql);
}

function assertBindable(value, index) {
  if (value !== null && !BINDABLE_TYPES.includes(typeof value)) {
    throw new Error(`params[${index}] has unsupported type ${typeof value}`);
  }
}

/**
 * The `database` adapter on sql.js. `data` is the initial database file, and
 * `onCommit(data)` receives the file after each committed write.
 */
export function createSqlDatabase(SQL, { data, onCommit } = {}) {
  const connection = new SQL.Database(data);
  let isWriteFailing = false;

  function runStatement({ sql, params = [] }) {
    params.forEach(assertBindable);
    if (isWriteFailing && isWrite({ sql })) {
      throw new Error('database or disk is full');
    }
    const statement = connection.prepare(sql, params);
    try {
      // nitro-sqlite silently ignores the text after the first statement.
      if (sql.slice(statement.getSQL().length).trim() !== '') {
        throw new Error(`sql contains more than one statement: ${sql}`);
      }
      const rows = [];
      // `getAsObject` would decode the column names again for each row.
      const columnNames = statement.getColumnNames();
      while (statement.step()) {
        const values = statement.get();
        rows.push(
          Object.fromEntries(
            columnNames.map((name, index) => [name, values[index]]),
          ),
        );
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  function runTransaction(statements) {
    connection.run('BEGIN');
    try {
      statements.forEach(runStatement);
      connection.run('COMMIT');
    } catch (error) {
      connection.run('ROLLBACK');
      throw error;
    }
  }

  function exportData() {
    // export() reopens the connection, which resets this pragma.
    const [pragma] = runStatement({ sql: 'PRAGMA foreign_keys' });
    const exportedData = connection.export();
    connection.run(`PRAGMA foreign_keys = ${pragma.foreign_keys}`);
    return exportedData;
  }

  async function runOperation(statements, operation) {
    try {
      const result = operation();
      if (onCommit && statements.some(isWrite)) {
        onCommit(exportData());
      }
      return result;
    } catch (error) {
      throw new CodedError(ErrorCode.STORAGE_FAILED, error.message);
    }
  }

  return {
    execute: (sql, params) =>
      runOperation([{ sql }], () => runStatement({ sql, params })),
    executeBatch: statements =>
      runOperation(statements, () => runTransaction(statements)),
    setWriteFailure(isFailing) {
      isWriteFailing = isFailing;
    },
  };
}
